import { MAX_PAGE_SIZE, type Page } from '@afterglow/contract/core';
import {
  postRoutes,
  type Story,
  type StoryRailEntry,
  type StoryViewer,
} from '@afterglow/contract/posts';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '#shared/api';
import { usePagedQuery, type PagedQueryResult } from '#shared/query';
import { storyKeys } from '../services/storyCache';

const RAIL_REFETCH_INTERVAL_MS = 60_000;
// An older list could start playing a story that has since expired or been deleted.
const AUTHOR_STORIES_CACHE_TIME_MS = 15_000;

/** Returns all unexpired stories of the author, oldest first. */
async function fetchAuthorStories(authorId: string, signal: AbortSignal): Promise<Story[]> {
  const stories: Story[] = [];
  let cursor: string | undefined;
  do {
    const input = { params: { id: authorId }, query: { cursor, limit: MAX_PAGE_SIZE } };
    const page: Page<Story> = await callApi(postRoutes.listUserStories, input, { signal });
    stories.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return stories.reverse();
}

export function useAuthorStories(authorId: string | undefined): UseQueryResult<Story[]> {
  return useQuery({
    queryKey: storyKeys.byAuthor(authorId ?? ''),
    queryFn: authorId ? ({ signal }) => fetchAuthorStories(authorId, signal) : skipToken,
    staleTime: 0,
    gcTime: AUTHOR_STORIES_CACHE_TIME_MS,
  });
}

/** The ring for the user's avatar, or undefined when they have no story. */
export function useStoryRing(userId: string): 'accent' | 'muted' | undefined {
  const { data: stories = [] } = useAuthorStories(userId);
  if (stories.length === 0) return undefined;
  return stories.every(story => story.isSeen) ? 'muted' : 'accent';
}

export function useStory(storyId: string): UseQueryResult<Story> {
  return useQuery({
    queryKey: storyKeys.detail(storyId),
    queryFn: ({ signal }) => callApi(postRoutes.getStory, { params: { id: storyId } }, { signal }),
    gcTime: 0,
  });
}

export function useStoryRail(): PagedQueryResult<StoryRailEntry> {
  return usePagedQuery({
    queryKey: storyKeys.rail,
    isPersisted: true,
    // While the screen is hidden, the rail only goes stale, and it is fetched on return.
    enabled: useIsFocused(),
    refetchInterval: RAIL_REFETCH_INTERVAL_MS,
    fetchPage: (cursor, signal) =>
      callApi(postRoutes.getStoryRail, { query: { cursor } }, { signal }),
  });
}

export function useStoryArchive(): PagedQueryResult<Story> {
  return usePagedQuery({
    queryKey: storyKeys.archive,
    staleTime: 0,
    fetchPage: (cursor, signal) =>
      callApi(postRoutes.listArchivedStories, { query: { cursor } }, { signal }),
  });
}

export function useStoryViewers(storyId: string): PagedQueryResult<StoryViewer> {
  return usePagedQuery({
    queryKey: storyKeys.viewers(storyId),
    staleTime: 0,
    fetchPage: (cursor, signal) =>
      callApi(
        postRoutes.listStoryViewers,
        { params: { id: storyId }, query: { cursor } },
        { signal },
      ),
  });
}
