import type { PeopleUserEvents } from '@afterglow/contract/people';
import type { PostUserEvents } from '@afterglow/contract/posts';
import { useUserChannel } from '#shared/socket';
import { invalidateStories } from '../services/storyCache';

export function StoriesRuntime(): null {
  useUserChannel<PostUserEvents & PeopleUserEvents>({
    events: {
      'post:changed': ({ kind }) => kind === 'story' && invalidateStories(),
      'relationships:changed': invalidateStories,
    },
    onJoin: invalidateStories,
  });
  return null;
}
