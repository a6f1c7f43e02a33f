import { useEffect, useState } from 'react';
import { getAccountStorage } from '#shared/session';

const STORAGE_KEY = 'recentSearches';
const MAX_RECENT_SEARCHES = 8;

export interface RecentSearchList {
  searches: string[];
  addSearch: (text: string) => void;
  removeSearch: (text: string) => void;
  clearSearches: () => void;
}

/** Stored on the device only, one search a line. */
export function useRecentSearches(): RecentSearchList {
  const [searches, setSearches] = useState<string[]>([]);

  useEffect(() => {
    void getAccountStorage()
      .getItem(STORAGE_KEY)
      .then(storedText => setSearches(storedText ? storedText.split('\n') : []));
  }, []);

  function saveSearches(nextSearches: string[]): void {
    setSearches(nextSearches);
    void getAccountStorage().setItem(STORAGE_KEY, nextSearches.join('\n'));
  }

  function omitSearch(text: string): string[] {
    return searches.filter(search => search.toLowerCase() !== text.toLowerCase());
  }

  return {
    searches,
    addSearch: text => saveSearches([text, ...omitSearch(text)].slice(0, MAX_RECENT_SEARCHES)),
    removeSearch: text => saveSearches(omitSearch(text)),
    clearSearches: () => saveSearches([]),
  };
}
