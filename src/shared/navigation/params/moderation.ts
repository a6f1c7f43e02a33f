export type ModerationParams = {
  Report: {
    targetType: 'post' | 'comment' | 'message' | 'user' | 'hub' | 'session' | 'aiMessage';
    targetId: string;
    authorId?: string;
  };
};
