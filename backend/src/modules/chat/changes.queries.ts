import { MAX_PIN_COUNT, type MessageReaction } from '@afterglow/contract/chat';
import { emptySql, sql, type Queryable, type Sql, type Transaction } from '../../db';

export type MessageStatus = 'visible' | 'hidden' | 'deleted';

export interface LockedMessage {
  id: string;
  conversationId: string;
  sequence: number;
  authorId: string;
  mediaId: string | null;
  status: MessageStatus;
  pinned: boolean;
}

/** Locks the message's conversation, which serializes every change to its messages. */
export async function lockMessage(
  transaction: Transaction,
  messageId: string,
): Promise<LockedMessage | null> {
  await transaction.execute(sql`
    SELECT FROM conversations WHERE id = (SELECT conversation_id FROM messages WHERE id = ${messageId})
    FOR NO KEY UPDATE`);
  return transaction.queryOptional<LockedMessage>(sql`
    SELECT id, conversation_id, sequence, author_id, media_id, status, pinned
    FROM messages WHERE id = ${messageId}`);
}

/** Gives the message the next revision. `assignments` can refer to it as `next.revision`. */
async function reviseMessage(
  transaction: Transaction,
  message: Pick<LockedMessage, 'id' | 'conversationId'>,
  assignments: Sql,
): Promise<void> {
  await transaction.execute(sql`
    WITH next AS (
      UPDATE conversations SET revision = revision + 1 WHERE id = ${message.conversationId}
      RETURNING revision)
    UPDATE messages SET revision = next.revision ${assignments} FROM next WHERE id = ${message.id}`);
}

export function updatePinned(
  transaction: Transaction,
  message: Pick<LockedMessage, 'id' | 'conversationId'>,
  pinned: boolean,
): Promise<void> {
  return reviseMessage(
    transaction,
    message,
    sql`, pinned = ${pinned}, pin_revision = next.revision`,
  );
}

/** Lists the pins to remove before one more is added. */
export function listOldestPins(
  db: Queryable,
  conversationId: string,
): Promise<Pick<LockedMessage, 'id' | 'conversationId'>[]> {
  return db.queryRows(sql`
    SELECT id, conversation_id FROM messages WHERE conversation_id = ${conversationId} AND pinned
    ORDER BY pin_revision DESC OFFSET ${MAX_PIN_COUNT - 1}`);
}

export async function updateStatus(
  transaction: Transaction,
  message: LockedMessage,
  status: MessageStatus,
): Promise<void> {
  await reviseMessage(transaction, message, sql`, status = ${status}, pinned = false`);
}

export async function eraseContent(transaction: Transaction, messageId: string): Promise<void> {
  await transaction.execute(sql`
    WITH reactions AS (DELETE FROM message_reactions WHERE message_id = ${messageId})
    UPDATE messages SET body = '', media_id = NULL, reply_to_id = NULL, story_id = NULL
    WHERE id = ${messageId}`);
}

export interface ReactionChange {
  userId: string;
  emoji: MessageReaction;
  isAdded: boolean;
}

/** Returns false when the reaction was already in the requested state. */
export async function updateReaction(
  transaction: Transaction,
  message: LockedMessage,
  { userId, emoji, isAdded }: ReactionChange,
  now: Date,
): Promise<boolean> {
  const rowCount = await transaction.execute(
    isAdded
      ? sql`
        INSERT INTO message_reactions (message_id, emoji, user_id, created_at)
        VALUES (${message.id}, ${emoji}, ${userId}, ${now}) ON CONFLICT DO NOTHING`
      : sql`
        DELETE FROM message_reactions
        WHERE message_id = ${message.id} AND emoji = ${emoji} AND user_id = ${userId}`,
  );
  if (rowCount > 0) await reviseMessage(transaction, message, emptySql);
  return rowCount > 0;
}
