import { normalizeIdentifier, type UserSummary } from '@afterglow/contract/accounts';
import type { Conversation, DirectConversationSummary, ReadState } from '@afterglow/contract/chat';
import type { Page, PageQuery } from '@afterglow/contract/core';
import type { ServerContext } from '../../context';
import { buildPage, isUniqueViolation, mapPage, type Queryable } from '../../db';
import { AppError } from '../../errors';
import { publishUserEvent, toUserSummary } from '../accounts';
import { getAccess, toConversationVersion, type ConversationAccess } from './access';
import { conversationSignalEvent } from './chat.events';
import { findPeer, insertDirectConversation } from './conversations.queries';
import { advanceReadSequence, listMentionCandidates, updateMemberMuted } from './members.queries';
import { toMessagePreview } from './messagePreview';
import {
  findConversationDetails,
  getReadState,
  listDirectSummaries,
  toConversationSummary,
} from './summaries.queries';

export function publishConversationsChanged(
  context: ServerContext,
  db: Queryable,
  userIds: string[],
): Promise<void> {
  return publishUserEvent(context, db, { userIds, event: 'conversations:changed', payload: {} });
}

export async function getConversation(
  context: ServerContext,
  userId: string,
  conversationId: string,
): Promise<Conversation> {
  const access = await getAccess(context.db, conversationId, userId);
  const details = await findConversationDetails(context.db, access);
  if (!details) throw new AppError('not_found');
  const { kind, role, muted, canSend, readSequence } = access;
  return {
    id: conversationId,
    kind,
    role,
    muted,
    canSend,
    readSequence,
    ...toConversationVersion(access),
    ...details,
    peer: access.peer && toUserSummary(context, access.peer),
    pins: details.pins.map(pin => toMessagePreview(context, pin)),
  };
}

/** An existing conversation opens for reading even when the peer's `dmPolicy` refuses the user. */
export async function openDirectConversation(
  context: ServerContext,
  userId: string,
  peerId: string,
): Promise<Conversation> {
  if (peerId === userId) throw new AppError('cannot_message_self');
  const peer = await findPeer(context.db, userId, peerId);
  if (!peer) throw new AppError('not_found');
  if (peer.conversationId) return getConversation(context, userId, peer.conversationId);
  if (!peer.canSend) throw new AppError('dm_not_allowed');

  try {
    const id = await insertDirectConversation(context.db, [userId, peerId], context.clock.now());
    return await getConversation(context, userId, id);
  } catch (error) {
    if (!isUniqueViolation(error, 'conversation_members_peer_unique')) throw error;
    return openDirectConversation(context, userId, peerId);
  }
}

export async function listDirectConversations(
  context: ServerContext,
  userId: string,
  query: PageQuery & { q: string },
): Promise<Page<DirectConversationSummary>> {
  const rows = await listDirectSummaries(context.db, userId, query);
  const page = buildPage(rows, query.limit, row => [row.lastMessageAt, row.id]);
  return mapPage(page, row => ({
    ...toConversationSummary(context, row),
    peer: toUserSummary(context, row.peer),
  }));
}

export async function setConversationMuted(
  context: ServerContext,
  userId: string,
  conversationId: string,
  muted: boolean,
): Promise<void> {
  const { db } = context;
  const access = await getAccess(db, conversationId, userId);
  await updateMemberMuted(db, access, muted);
  if (access.peer) await publishConversationsChanged(context, db, [userId]);
  const payload = { conversationId, muted };
  await publishUserEvent(context, db, { userIds: [userId], event: 'conversation:muted', payload });
}

export async function publishReadState(
  context: ServerContext,
  db: Queryable,
  { conversationId, userId, peer }: ConversationAccess,
  readState: ReadState,
): Promise<void> {
  await publishUserEvent(context, db, {
    userIds: [userId],
    event: 'conversation:read',
    payload: { conversationId, ...readState },
  });
  if (peer) {
    await publishConversationsChanged(context, db, [userId]);
    await context.bus.publish(db, conversationSignalEvent, {
      conversationId,
      senderId: userId,
      event: 'message:read',
      payload: { userId, readSequence: readState.readSequence },
    });
  }
}

export async function markConversationRead(
  context: ServerContext,
  userId: string,
  conversationId: string,
  sequence: number,
): Promise<ReadState> {
  const { db } = context;
  const access = await getAccess(db, conversationId, userId);
  const hasAdvanced = await advanceReadSequence(
    db,
    access,
    Math.min(sequence, access.lastSequence),
  );
  const readState = await getReadState(db, access);
  if (hasAdvanced) await publishReadState(context, db, access, readState);
  return readState;
}

export async function suggestMentions(
  context: ServerContext,
  userId: string,
  conversationId: string,
  text: string,
): Promise<Page<UserSummary>> {
  const access = await getAccess(context.db, conversationId, userId);
  const prefix = normalizeIdentifier(text).replace(/^@/, '');
  const rows = await listMentionCandidates(context.db, access, prefix);
  return { items: rows.map(row => toUserSummary(context, row)), nextCursor: null };
}
