export type PeopleParams = {
  FollowList: { userId: string; list: 'followers' | 'following' };
  FollowRequests: undefined;
  BlockedUsers: undefined;
};
