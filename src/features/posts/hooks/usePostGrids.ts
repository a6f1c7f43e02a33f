import { postRoutes, type ListedPostKind, type Post } from '@afterglow/contract/posts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '#shared/api';
import { usePagedQuery, type PagedQueryResult } from '#shared/query';
import { useCurrentUser } from '#shared/session';
import { postKeys } from '../services/postCache';

// A multiple of the column count, so that a page ends on a full row.
const limit = 24;

export function useUserPosts(userId: string, kind?: ListedPostKind): PagedQueryResult<Post> {
  const isOwnProfile = useCurrentUser().id === userId;
  return usePagedQuery({
    queryKey: postKeys.userGrid(userId, kind),
    isPersisted: isOwnProfile && !kind,
    fetchPage: (cursor, signal) =>
      callApi(
        postRoutes.listUserPosts,
        { params: { id: userId }, query: { kind, cursor, limit } },
        { signal },
      ),
  });
}

export function useTagPosts(tag: string): PagedQueryResult<Post> {
  return usePagedQuery({
    queryKey: postKeys.tagGrid(tag),
    fetchPage: (cursor, signal) =>
      callApi(postRoutes.listTagPosts, { params: { tag }, query: { cursor, limit } }, { signal }),
  });
}

export function useTagPostCount(tag: string): UseQueryResult<number> {
  return useQuery({
    queryKey: postKeys.tag(tag),
    queryFn: ({ signal }) => callApi(postRoutes.getTag, { params: { tag } }, { signal }),
    select: ({ postCount }) => postCount,
  });
}
