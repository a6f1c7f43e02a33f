import type { LiveConnection } from '@afterglow/contract/live';
import type { ServerContext } from '../../context';
import type { Sql, Transaction } from '../../db';
import { AppError } from '../../errors';
import { defineJob, enqueueJob } from '../../jobs';
import { createStreaming, type Streaming, type StreamRole } from '../../streaming';
import type { ParticipantKey } from './access.queries';
import { requireLiveAccess } from './access.service';
import {
  createStreamRoomStore,
  deleteObserversExcept,
  findStreamAccess,
  listAudioParticipants,
  upsertObserver,
} from './media.queries';
import { admitParticipant } from './participants.queries';
import { getLive } from './sessions.service';

interface MediaSyncTarget {
  sessionId: string;
  /** Omitted when the session has ended. */
  userId?: string;
}

export const syncMediaJob = defineJob<MediaSyncTarget>('live.syncMedia');

const streamingByContext = new WeakMap<ServerContext, Streaming>();

/** Returns the server's one Streaming instance. */
export function getStreaming(context: ServerContext): Streaming {
  const { settings, clock, logger, db } = context;
  const streaming =
    streamingByContext.get(context) ??
    createStreaming({ settings, clock, logger, rooms: createStreamRoomStore(db) });
  streamingByContext.set(context, streaming);
  return streaming;
}

/** Synchronizes the relay with the stored access. It is idempotent. */
export async function syncMedia(
  context: ServerContext,
  { sessionId: roomId, userId }: MediaSyncTarget,
): Promise<void> {
  const streaming = getStreaming(context);
  if (!userId) return streaming.closeRoom(roomId);

  const access = await findStreamAccess(context.db, { roomId, userId, role: 'viewer' });
  if (!access) return streaming.removeUser(roomId, userId);
  if (access.seat === null) return streaming.removePublisher(roomId, userId);
  return streaming.setPublisherMuted(roomId, userId, Boolean(access.isMuted));
}

/** Syncs when `transaction` commits. The job repeats it, in case this process exits first. */
export async function scheduleMediaSync(
  context: ServerContext,
  transaction: Transaction,
  target: MediaSyncTarget,
): Promise<void> {
  await enqueueJob(transaction, syncMediaJob, target);
  await transaction.runAfterCommit(() => syncMedia(context, target));
}

/** Makes the relay withhold the sound of speakers across a block. */
export async function syncBlockedSpeakers(
  context: ServerContext,
  userIds?: string[],
): Promise<void> {
  for (const { sessionId, userId } of await listAudioParticipants(context.db, userIds)) {
    await getStreaming(context).syncBlockedUsers(sessionId, userId);
  }
}

async function createConnection(
  context: ServerContext,
  { sessionId, userId }: ParticipantKey,
  role: StreamRole,
): Promise<LiveConnection> {
  const [session, stream] = await Promise.all([
    getLive(context, context.db, sessionId),
    getStreaming(context).issueGrant({ roomId: sessionId, userId, role }),
  ]);
  return { session, stream };
}

export async function connectViewer(
  context: ServerContext,
  viewer: ParticipantKey,
): Promise<LiveConnection> {
  await requireLiveAccess(context.db, viewer);
  await admitParticipant(context.db, viewer, context.clock.now());
  return createConnection(context, viewer, 'viewer');
}

export async function connectPublisher(
  context: ServerContext,
  publisher: ParticipantKey,
): Promise<LiveConnection> {
  const { sessionId: roomId, userId } = publisher;
  await requireLiveAccess(context.db, publisher);
  const access = await findStreamAccess(context.db, { roomId, userId, role: 'publisher' });
  if (!access) throw new AppError('not_on_stage');
  return createConnection(context, publisher, 'publisher');
}

/** Lets staff play any running session. An observer is neither counted nor listed. */
export async function connectObserver(
  context: ServerContext,
  sessionId: string,
  observerId: string,
): Promise<LiveConnection> {
  if (!(await upsertObserver(context.db, sessionId, observerId))) throw new AppError('live_ended');
  return createConnection(context, { sessionId, userId: observerId }, 'viewer');
}

/** Cuts the media and voids the tokens of each observer whose id `selectAllowedIds` does not return. */
export function disconnectObserversExcept(
  context: ServerContext,
  selectAllowedIds: Sql,
): Promise<void> {
  return context.db.runTransaction(async transaction => {
    for (const { sessionId, id } of await deleteObserversExcept(transaction, selectAllowedIds)) {
      await scheduleMediaSync(context, transaction, { sessionId, userId: id });
    }
  });
}
