export type ChatParams = {
  Conversations: undefined;
  NewMessage: undefined;
  DirectChat: { userId: string; storyId?: string };
  ChatPhoto: { url: string; authorName: string; createdAt: string };
};
