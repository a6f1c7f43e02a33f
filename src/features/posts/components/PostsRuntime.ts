import type { PeopleUserEvents } from '@afterglow/contract/people';
import type { PostUserEvents } from '@afterglow/contract/posts';
import { queryClient } from '#shared/query';
import { useUserChannel } from '#shared/socket';
import { postKeys } from '../services/postCache';

function invalidateGrids(): void {
  void queryClient.invalidateQueries({ queryKey: postKeys.grids });
}

export function PostsRuntime(): null {
  useUserChannel<PostUserEvents & PeopleUserEvents>({
    events: {
      'post:changed': ({ postId }) => {
        void queryClient.invalidateQueries({ queryKey: postKeys.detail(postId) });
        invalidateGrids();
      },
      'relationships:changed': invalidateGrids,
    },
    onJoin: invalidateGrids,
  });
  return null;
}
