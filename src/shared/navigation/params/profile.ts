export type ProfileParams = {
  UserProfile: { userId: string } | { handle: string };
  EditProfile: undefined;
};
