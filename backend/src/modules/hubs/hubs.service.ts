import type { Page } from '@afterglow/contract/core';
import { sortByActivity, type Hub, type HubFields, type JoinedHub } from '@afterglow/contract/hubs';
import type { ServerContext } from '../../context';
import { isUniqueViolation, type Queryable, type Transaction } from '../../db';
import { AppError } from '../../errors';
import { textPostedEvent } from '../accounts';
import { insertHubConversation, setConversationClosed, toConversationSummary } from '../chat';
import { lockOpenHub, requireRole } from './authorization';
import { hubClosingEvent, hubEditedEvent } from './hubs.events';
import {
  findOpenHub,
  insertHub,
  listJoinedHubRows,
  lockHub,
  updateClosedAt,
  updateHubFields,
} from './hubs.queries';
import { addMember, removeHub } from './membership.service';

export async function getHub(db: Queryable, viewerId: string, hubId: string): Promise<Hub> {
  const hub = await findOpenHub(db, viewerId, hubId);
  if (!hub) throw new AppError('not_found');
  return hub;
}

/** Runs `writeHub`, which returns the hub's id, and announces the text that it stored. */
async function saveHub(
  context: ServerContext,
  ownerId: string,
  writeHub: (transaction: Transaction) => Promise<string>,
): Promise<Hub> {
  try {
    return await context.db.runTransaction(async transaction => {
      const hub = await getHub(transaction, ownerId, await writeHub(transaction));
      await context.events.emit(transaction, textPostedEvent, {
        targetType: 'hub',
        targetId: hub.id,
        authorId: ownerId,
        text: [hub.name, hub.description, hub.rules].join('\n'),
      });
      return hub;
    });
  } catch (error) {
    throw isUniqueViolation(error, 'hubs_name_unique') ? new AppError('hub_name_taken') : error;
  }
}

export function createHub(
  context: ServerContext,
  ownerId: string,
  fields: HubFields,
): Promise<Hub> {
  return saveHub(context, ownerId, async transaction => {
    const createdAt = context.clock.now();
    const id = await insertHubConversation(transaction, createdAt);
    await insertHub(transaction, { ...fields, id, ownerId, createdAt });
    await addMember(context, transaction, id, { userId: ownerId, role: 'owner' });
    return id;
  });
}

export function updateHub(
  context: ServerContext,
  userId: string,
  hubId: string,
  changes: Partial<HubFields>,
): Promise<Hub> {
  return saveHub(context, userId, async transaction => {
    const hub = await lockOpenHub(transaction, hubId);
    await requireRole(transaction, hubId, userId, 'owner');
    await updateHubFields(transaction, hubId, { ...hub, ...changes });
    await context.bus.publish(transaction, hubEditedEvent, { hubId });
    return hubId;
  });
}

export function deleteHub(context: ServerContext, userId: string, hubId: string): Promise<void> {
  return context.db.runTransaction(async transaction => {
    await lockOpenHub(transaction, hubId);
    await requireRole(transaction, hubId, userId, 'owner');
    await removeHub(context, transaction, hubId);
  });
}

/** For staff. A closed hub keeps its name, members and messages. Returns false if nothing changed. */
export async function setHubClosed(
  context: ServerContext,
  transaction: Transaction,
  hubId: string,
  isClosed: boolean,
): Promise<boolean> {
  const hub = await lockHub(transaction, hubId);
  if (!hub || (hub.closedAt !== null) === isClosed) return false;
  if (isClosed) await context.events.emit(transaction, hubClosingEvent, { hubId });
  await updateClosedAt(transaction, hubId, isClosed ? context.clock.now() : null);
  await setConversationClosed(context, transaction, hubId, isClosed);
  return true;
}

export async function listJoinedHubs(
  context: ServerContext,
  userId: string,
): Promise<Page<JoinedHub>> {
  const rows = await listJoinedHubRows(context.db, userId);
  const hubs = rows.map(row => ({ ...row, ...toConversationSummary(context, row) }));
  return { items: sortByActivity(hubs), nextCursor: null };
}
