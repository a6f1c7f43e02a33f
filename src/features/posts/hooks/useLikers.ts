import type { Person } from '@afterglow/contract/people';
import { postRoutes } from '@afterglow/contract/posts';
import { peopleKeys } from '#features/people';
import { callApi } from '#shared/api';
import { usePagedQuery, type PagedQueryResult } from '#shared/query';

export function useLikers(postId: string): PagedQueryResult<Person> {
  return usePagedQuery({
    // Under this prefix, a follow updates the row's button.
    queryKey: [...peopleKeys.lists, 'likers', postId],
    staleTime: 0,
    fetchPage: (cursor, signal) =>
      callApi(postRoutes.listLikers, { params: { id: postId }, query: { cursor } }, { signal }),
  });
}
