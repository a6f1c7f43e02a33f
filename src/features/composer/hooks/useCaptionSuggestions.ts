import { discoverRoutes, type SearchResults } from '@afterglow/contract/discover';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { callApi } from '#shared/api';
import { useDebouncedValue } from '#shared/components';
import { composerKeys } from './composerKeys';

/** `query` starts with `#` for tags or `@` for people. */
export function useCaptionSuggestions(
  query: string | null,
): Pick<SearchResults, 'people' | 'tags'> {
  const searchText = useDebouncedValue(query);
  const { data: results } = useQuery({
    queryKey: composerKeys.suggestions(searchText),
    queryFn: searchText
      ? ({ signal }) => callApi(discoverRoutes.search, { query: { q: searchText } }, { signal })
      : skipToken,
    placeholderData: keepPreviousData,
  });
  return {
    people: results && query?.startsWith('@') ? results.people : [],
    tags: results && query?.startsWith('#') ? results.tags : [],
  };
}
