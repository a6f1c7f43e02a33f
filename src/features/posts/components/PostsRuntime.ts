import type { PeopleUserEvents } from '@afterglow/contract/people';
import type { PostUserEvents } from '@afterglow/contract/posts';
import { queryClient } from '#shared/query';
import { useUserChannel } from '#shared/socket';
import { postKeys } from '../services/postCache';

// For you is left alone, because a refetch would reorder it under the reader.
function invalidateChronologicalLists(): void {
  void queryClient.invalidateQueries({ queryKey: postKeys.feed('following') });
  void queryClient.invalidateQueries({ queryKey: postKeys.grids });
}

export function PostsRuntime(): null {
  useUserChannel<PostUserEvents & PeopleUserEvents>({
    events: {
      'post:changed': ({ postId, kind }) => {
        void queryClient.invalidateQueries({ queryKey: postKeys.detail(postId) });
        if (kind !== 'story') invalidateChronologicalLists();
      },
      'relationships:changed': invalidateChronologicalLists,
    },
  });
  return null;
}
