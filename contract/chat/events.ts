import type { UserSummary } from '../accounts';
import type { Message, ReadState } from './records';
import type { MessageRemoval } from './routes';

/** A client repeats `typing` at this interval for as long as its user types. */
export const TYPING_INTERVAL_MS = 3000;

export function getConversationTopic(conversationId: string): string {
  return `conversation:${conversationId}`;
}

/**
 * Events on `conversation:<id>`. A client pushes `message:new` with a NewMessage, which is
 * answered with the stored Message, and `typing` with an empty payload.
 */
export interface ConversationEvents {
  'message:new': Message;
  /** Replaces `message:new` for a message that the subscriber may not see. */
  'message:skip': { sequence: number };
  /** The message was pinned or unpinned. */
  'message:pin': Message;
  /** The message's reactions changed, or it was restored. */
  'message:update': Message;
  'message:remove': MessageRemoval;
  /** Sent in direct conversations only. */
  'message:read': { userId: string; readSequence: number };
  typing: Pick<UserSummary, 'id' | 'displayName'>;
  /** The subscriber's role, or the set of authors whom they may see, may have changed. */
  'access:changed': Record<string, never>;
}

/** Events on `user:<id>`. */
export interface ChatUserEvents {
  /** The recipient's list of direct conversations, or its unread count, changed. */
  'conversations:changed': Record<string, never>;
  /** The recipient read a conversation, on any device. */
  'conversation:read': ReadState & { conversationId: string };
  'conversation:muted': { conversationId: string; muted: boolean };
}
