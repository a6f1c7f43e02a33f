export type ModerationParams = {
  Report: {
    targetType: 'post' | 'comment' | 'message' | 'user' | 'session';
    targetId: string;
    authorId?: string;
  };
};
