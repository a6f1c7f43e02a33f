export function getModerationTopic(userId: string): string {
  return `moderation:${userId}`;
}

/** Events on `moderation:<userId>`. Every connected member gets them, so they carry only ids. */
export interface ModerationEvents {
  /** Staff hid the post or, when `commentId` is present, that comment on it. */
  'content:hidden': { postId: string; commentId?: string };
  'message:hidden': { messageId: string };
  /** The account was suspended or deleted. The event does not say which. */
  'user:hidden': { userId: string };
  /** Sent to one member, who may have lost access to cached content. See POST /content/check. */
  'access:changed': Record<string, never>;
}
