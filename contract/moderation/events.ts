export function getModerationTopic(userId: string): string {
  return `moderation:${userId}`;
}

/** Events on `moderation:<userId>`. Every connected member gets them, so they carry only ids. */
export interface ModerationEvents {
  /** Staff hid the post or, when `commentId` is present, that comment on it. */
  'content:hidden': { postId: string; commentId?: string };
}
