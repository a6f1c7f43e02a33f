import type { AppFeature } from '#shared/feature';
import { PeopleRuntime } from './components/PeopleRuntime';
import { BlockedUsersScreen } from './screens/BlockedUsersScreen';
import { FollowListScreen } from './screens/FollowListScreen';
import { FollowRequestsScreen } from './screens/FollowRequestsScreen';
import { followHandler } from './services/followHandler';

export { FollowButton, PersonFollowButton } from './components/FollowButton';
export { FollowRequestActions } from './components/FollowRequestActions';
export { PersonRow } from './components/PersonRow';
export { useBlockUser } from './hooks/useBlocks';
export { useFollowRequests } from './hooks/useFollowRequests';
export { useProfile } from './hooks/useProfile';
export { peopleKeys } from './services/peopleCache';

export const peopleFeature: AppFeature = {
  screens: {
    FollowList: { getComponent: () => FollowListScreen },
    FollowRequests: { getComponent: () => FollowRequestsScreen },
    BlockedUsers: { getComponent: () => BlockedUsersScreen },
  },
  Runtime: PeopleRuntime,
  outboxHandlers: [followHandler],
};
