import {
  MAX_CHANGE_COUNT,
  type Message,
  type MessageChanges,
  type MessagePage,
  type MessageQuery,
} from '@afterglow/contract/chat';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db';
import { AppError } from '../../errors';
import { getAccess, toConversationVersion, type ConversationAccess } from './access';
import {
  findMessage,
  findSequence,
  listAdjacentMessages,
  listChangedMessages,
  type MessageRow,
} from './messages.queries';
import { canSeeMessage, toMessage, toMessageRemoval, type Viewer } from './messageViews';

interface MessageRange {
  rows: MessageRow[];
  hasOlder: boolean;
  hasNewer: boolean;
}

async function readRangeBefore(
  db: Queryable,
  access: ConversationAccess,
  sequence: number,
  limit: number,
): Promise<MessageRange> {
  const rows = await listAdjacentMessages(db, access, {
    side: 'before',
    sequence,
    limit: limit + 1,
  });
  return {
    rows: rows.slice(-limit),
    hasOlder: rows.length > limit,
    hasNewer: sequence <= access.lastSequence,
  };
}

async function readRangeAfter(
  db: Queryable,
  access: ConversationAccess,
  sequence: number,
  limit: number,
): Promise<MessageRange> {
  const rows = await listAdjacentMessages(db, access, {
    side: 'after',
    sequence,
    limit: limit + 1,
  });
  return { rows: rows.slice(0, limit), hasOlder: true, hasNewer: rows.length > limit };
}

async function readRange(
  db: Queryable,
  access: ConversationAccess,
  { after, before, around, limit }: MessageQuery,
): Promise<MessageRange> {
  const anchorId = after ?? before ?? around;
  if (!anchorId) return readRangeBefore(db, access, access.lastSequence + 1, limit);

  const sequence = await findSequence(db, access.conversationId, anchorId);
  if (sequence === null) throw new AppError('message_not_found');
  if (after) return readRangeAfter(db, access, sequence, limit);
  if (before) return readRangeBefore(db, access, sequence, limit);

  const [older, newer] = await Promise.all([
    readRangeBefore(db, access, sequence + 1, Math.ceil(limit / 2)),
    readRangeAfter(db, access, sequence, Math.floor(limit / 2)),
  ]);
  return {
    rows: [...older.rows, ...newer.rows],
    hasOlder: older.hasOlder,
    hasNewer: newer.hasNewer,
  };
}

export async function listMessages(
  context: ServerContext,
  userId: string,
  conversationId: string,
  query: MessageQuery,
): Promise<MessagePage> {
  // The version is read before the rows, so the rows reflect at least that version.
  const access = await getAccess(context.db, conversationId, userId);
  const { rows, hasOlder, hasNewer } = await readRange(context.db, access, query);
  const [hasNextPage, cursorRow] = query.after ? [hasNewer, rows.at(-1)] : [hasOlder, rows[0]];
  return {
    ...toConversationVersion(access),
    items: rows.map(row => toMessage(context, access, row)),
    nextCursor: hasNextPage && cursorRow ? cursorRow.id : null,
    hasOlder,
    hasNewer,
  };
}

export async function listMessageChanges(
  context: ServerContext,
  userId: string,
  conversationId: string,
  afterRevision: number,
): Promise<MessageChanges> {
  const access = await getAccess(context.db, conversationId, userId);
  const version = toConversationVersion(access);
  const rows = await listChangedMessages(
    context.db,
    conversationId,
    afterRevision,
    MAX_CHANGE_COUNT + 1,
  );
  if (rows.length > MAX_CHANGE_COUNT) return { ...version, changes: [], isComplete: false };

  const changes = rows
    .sort((first, second) => first.revision - second.revision)
    .map(row =>
      canSeeMessage(access, row) ? toMessage(context, access, row) : toMessageRemoval(row),
    );
  return { ...version, changes, isComplete: true };
}

/** Reads a message whose visibility to `viewer` the caller has checked. */
export async function getMessage(
  context: ServerContext,
  viewer: Viewer,
  messageId: string,
): Promise<Message> {
  const row = await findMessage(context.db, messageId);
  if (!row) throw new AppError('message_not_found');
  return toMessage(context, viewer, row);
}
