import { createHash } from 'node:crypto';
import { normalizeIdentifier } from '@afterglow/contract/accounts';
import type { Hub, HubFields, JoinedHub } from '@afterglow/contract/hubs';
import { sql, type Queryable, type Sql, type Transaction } from '../../db';
import { selectSummaryColumns, type ConversationSummaryRow } from '../chat';

export interface HubRecord
  extends HubFields, Pick<Hub, 'id' | 'ownerId' | 'memberCount' | 'createdAt'> {
  closedAt: string | null;
}

const RECORD_COLUMNS = sql`
  id, name, topic, description, rules, owner_id, member_count, closed_at, created_at`;

function computeNameKey(name: string): Buffer {
  return createHash('sha256').update(normalizeIdentifier(name).replace(/\s+/g, ' ')).digest();
}

/** Selects the columns of a Hub from the hubs row that is aliased `hub`. */
export function selectHubColumns(viewerId: string): Sql {
  const membership = sql`FROM hub_members WHERE hub_id = hub.id AND user_id = ${viewerId}`;
  return sql`
    hub.id, hub.id AS conversation_id, hub.name, hub.topic, hub.description, hub.rules,
    hub.owner_id, hub.member_count, hub.created_at,
    (SELECT role ${membership}) AS role,
    coalesce((SELECT muted ${membership}), false) AS muted,
    EXISTS (SELECT FROM hub_bans WHERE hub_id = hub.id AND user_id = ${viewerId}) AS is_banned`;
}

export function findOpenHub(db: Queryable, viewerId: string, hubId: string): Promise<Hub | null> {
  return db.queryOptional<Hub>(sql`
    SELECT ${selectHubColumns(viewerId)} FROM hubs AS hub
    WHERE hub.id = ${hubId} AND hub.closed_at IS NULL`);
}

/** Also finds a closed hub. */
export function findHub(db: Queryable, hubId: string): Promise<HubRecord | null> {
  return db.queryOptional<HubRecord>(sql`SELECT ${RECORD_COLUMNS} FROM hubs WHERE id = ${hubId}`);
}

/** The lock serializes every change to the hub's members and their roles. */
export function lockHub(transaction: Transaction, hubId: string): Promise<HubRecord | null> {
  return transaction.queryOptional<HubRecord>(sql`
    SELECT ${RECORD_COLUMNS} FROM hubs WHERE id = ${hubId} FOR NO KEY UPDATE`);
}

export function lockOwnedHubs(transaction: Transaction, ownerId: string): Promise<HubRecord[]> {
  return transaction.queryRows<HubRecord>(sql`
    SELECT ${RECORD_COLUMNS} FROM hubs WHERE owner_id = ${ownerId} ORDER BY id FOR NO KEY UPDATE`);
}

export async function insertHub(
  db: Queryable,
  hub: HubFields & { id: string; ownerId: string; createdAt: Date },
): Promise<void> {
  await db.execute(sql`
    INSERT INTO hubs (id, name, name_key, topic, description, rules, owner_id, created_at)
    VALUES (${hub.id}, ${hub.name}, ${computeNameKey(hub.name)}, ${hub.topic}, ${hub.description},
      ${hub.rules}, ${hub.ownerId}, ${hub.createdAt})`);
}

export async function updateHubFields(
  db: Queryable,
  hubId: string,
  fields: HubFields,
): Promise<void> {
  await db.execute(sql`
    UPDATE hubs SET name = ${fields.name}, name_key = ${computeNameKey(fields.name)},
      topic = ${fields.topic}, description = ${fields.description}, rules = ${fields.rules}
    WHERE id = ${hubId}`);
}

export async function updateOwner(db: Queryable, hubId: string, ownerId: string): Promise<void> {
  await db.execute(sql`UPDATE hubs SET owner_id = ${ownerId} WHERE id = ${hubId}`);
}

export async function updateClosedAt(
  db: Queryable,
  hubId: string,
  closedAt: Date | null,
): Promise<void> {
  await db.execute(sql`UPDATE hubs SET closed_at = ${closedAt} WHERE id = ${hubId}`);
}

export async function deleteHubRow(db: Queryable, hubId: string): Promise<void> {
  await db.execute(sql`DELETE FROM hubs WHERE id = ${hubId}`);
}

type JoinedHubRow = Omit<JoinedHub, 'lastMessage'> & ConversationSummaryRow;

export function listJoinedHubRows(db: Queryable, userId: string): Promise<JoinedHubRow[]> {
  return db.queryRows<JoinedHubRow>(sql`
    SELECT ${selectSummaryColumns(userId)}, hub.name, hub.topic, hub.member_count, member.joined_at
    FROM conversation_members AS member
    JOIN hubs AS hub ON hub.id = member.conversation_id
    WHERE member.user_id = ${userId} AND member.peer_id IS NULL AND hub.closed_at IS NULL`);
}
