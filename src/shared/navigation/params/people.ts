export type PeopleParams = {
  FollowRequests: undefined;
  BlockedUsers: undefined;
};
