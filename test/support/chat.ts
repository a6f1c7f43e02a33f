import { randomUUID } from 'node:crypto';
import { chatRoutes } from '@afterglow/contract/chat';
import { hubRoutes } from '@afterglow/contract/hubs';
import { sql, type Database } from '../../backend/src/db';
import type { TestUser } from './testUser';

/** `members` join in order, so the first is the longest-standing. */
export async function createHub(owner: TestUser, members: TestUser[] = [], fields = {}) {
  const hub = await owner.call(hubRoutes.createHub, {
    body: { name: `Hub ${randomUUID()}`, topic: 'music', ...fields },
  });
  for (const member of members) await member.call(hubRoutes.joinHub, { params: { id: hub.id } });
  return hub;
}

export function setHubRole(owner: TestUser, hubId: string, member: TestUser, role) {
  return owner.call(hubRoutes.setHubMemberRole, {
    params: { id: hubId, userId: member.id },
    body: { role },
  });
}

export function openDirectConversation(user: TestUser, peer: TestUser) {
  return user.call(chatRoutes.openDirectConversation, { body: { userId: peer.id } });
}

export function sendText(author: TestUser, conversationId: string, body: string, fields = {}) {
  return author.call(chatRoutes.sendMessage, {
    params: { id: conversationId },
    body: { id: randomUUID(), kind: 'text', body, ...fields },
  });
}

export async function sendTexts(author: TestUser, conversationId: string, bodies: string[]) {
  const messages = [];
  for (const body of bodies) messages.push(await sendText(author, conversationId, body));
  return messages;
}

export function getConversation(user: TestUser, conversationId: string) {
  return user.call(chatRoutes.getConversation, { params: { id: conversationId } });
}

export function listMessages(user: TestUser, conversationId: string, query = {}) {
  return user.call(chatRoutes.listMessages, { params: { id: conversationId }, query });
}

export async function listMessageBodies(user: TestUser, conversationId: string, query = {}) {
  return (await listMessages(user, conversationId, query)).items.map(message => message.body);
}

/** Appends "Message <sequence>" rows by `authorIds` in turn, without notifying any subscriber. */
export async function insertMessages(
  db: Database,
  conversationId: string,
  authorIds: string[],
  messageCount: number,
) {
  await db.execute(sql`
    WITH conversation AS (
      UPDATE conversations SET last_sequence = last_sequence + ${messageCount}
      WHERE id = ${conversationId} RETURNING id, last_sequence)
    INSERT INTO messages (id, conversation_id, sequence, author_id, kind, body, created_at)
    SELECT gen_random_uuid(), id, sequence, (${authorIds}::uuid[])[1 + sequence % ${authorIds.length}],
      'text', 'Message ' || sequence, now()
    FROM conversation, generate_series(last_sequence - ${messageCount} + 1, last_sequence) AS sequence`);
}
