import { isDeepStrictEqual } from 'node:util';
import type { Stage } from '@afterglow/contract/live';
import type { ServerContext } from '../../../context';
import { listParticipations } from '../participants.queries';
import { getStage, hideBlockedUsers } from '../stage.service';
import { BatchQueue } from './batchQueue';
import { RoomFeed } from './roomFeed';
import { RoomPresence } from './roomPresence';
import type { LiveChannel } from './types';

/** The part of a running session that is connected to this server. */
export class Room {
  readonly feed: RoomFeed;
  readonly presence: RoomPresence;
  private readonly refreshQueue = new BatchQueue(userIds => this.sendChanges(userIds));
  private sentStage: Stage | null = null;
  private sentViewerCount: number | null = null;

  constructor(
    private readonly context: ServerContext,
    private readonly channel: LiveChannel,
    readonly sessionId: string,
  ) {
    this.feed = new RoomFeed(channel, sessionId);
    this.presence = new RoomPresence(context, sessionId);
  }

  /** Reads the stored state instead of trusting an event, as the bus has no global order. */
  refreshParticipant(userId: string): Promise<void> {
    return this.refreshQueue.add(userId);
  }

  /** A join reply can carry values that were never broadcast, so the next ones are always sent. */
  clearSentState(): void {
    this.sentStage = null;
    this.sentViewerCount = null;
  }

  sendViewerCount(viewerCount: number): void {
    if (viewerCount === this.sentViewerCount) return;
    this.sentViewerCount = viewerCount;
    this.channel.broadcast(this.sessionId, 'live:viewers', { viewerCount });
  }

  private async sendChanges(userIds: string[]): Promise<void> {
    const { context, channel, sessionId } = this;
    const [stage, rows] = await Promise.all([
      getStage(context, sessionId),
      listParticipations(context.db, sessionId, userIds),
    ]);
    const participationByUserId = new Map(rows.map(row => [row.userId, row.participation]));
    const hasStageChanged = !isDeepStrictEqual(stage, this.sentStage);
    this.sentStage = stage;

    channel.broadcastEach(sessionId, 'live:stage', ({ userId, state }) =>
      hasStageChanged || participationByUserId.has(userId)
        ? hideBlockedUsers(stage, state.blockedUserIds)
        : null,
    );
    channel.broadcastEach(
      sessionId,
      'live:participation',
      ({ userId }) => participationByUserId.get(userId) ?? null,
    );
  }
}
