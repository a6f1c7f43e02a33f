export type ChatParams = {
  Conversations: undefined;
  DirectChat: { userId: string; storyId?: string };
};
