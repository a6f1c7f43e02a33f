import type { ServerContext } from '../../../context';
import { recordHostSeen, renewLeases } from '../presence.queries';
import { Room } from './room';
import type { LiveChannel, LiveSubscription } from './types';

/** The rooms in which this server has subscribers, and their heartbeats. */
export class RoomRegistry {
  private readonly roomsBySessionId = new Map<string, Room>();
  private readonly roomsBySubscription = new Map<LiveSubscription, Room>();
  private readonly hostSubscriptions = new Set<LiveSubscription>();

  constructor(
    private readonly context: ServerContext,
    private readonly channel: LiveChannel,
  ) {}

  findRoom(sessionId: string): Room | undefined {
    return this.roomsBySessionId.get(sessionId);
  }

  listRooms(): Room[] {
    return [...this.roomsBySessionId.values()];
  }

  async addSubscription(subscription: LiveSubscription): Promise<Room> {
    const { context, channel } = this;
    const { resourceId: sessionId, userId, state } = subscription;
    const room = this.findRoom(sessionId) ?? new Room(context, channel, sessionId);
    this.roomsBySessionId.set(sessionId, room);
    this.roomsBySubscription.set(subscription, room);
    await this.writePresence(room, userId, 1);

    if (state.isHost) {
      this.hostSubscriptions.add(subscription);
      await recordHostSeen(context.db, sessionId, context.clock.now());
    }
    return room;
  }

  async removeSubscription(subscription: LiveSubscription): Promise<void> {
    const room = this.roomsBySubscription.get(subscription);
    this.roomsBySubscription.delete(subscription);
    this.hostSubscriptions.delete(subscription);
    if (room && this.isRegistered(room)) await this.writePresence(room, subscription.userId, -1);
  }

  async sendHeartbeats(): Promise<void> {
    const { db, clock } = this.context;
    const now = clock.now();
    for (const subscription of this.hostSubscriptions) this.pingHost(subscription, now);

    const rooms = this.listRooms().filter(room => room.presence.isLeaseStored);
    if (rooms.length === 0) return;
    const leases = await renewLeases(
      db,
      rooms.map(room => room.presence.lease.id),
      now,
    );
    const viewerCountByLeaseId = new Map(leases.map(lease => [lease.id, lease.viewerCount]));
    for (const room of rooms) {
      const viewerCount = viewerCountByLeaseId.get(room.presence.lease.id);
      if (viewerCount === undefined) this.discardRoom(room);
      else room.sendViewerCount(viewerCount);
    }
  }

  // Only a pong proves the host is there: the socket of a phone that lost its network stays open.
  private pingHost(subscription: LiveSubscription, sentAt: Date): void {
    const { db, logger } = this.context;
    subscription.ping(() => {
      recordHostSeen(db, subscription.resourceId, sentAt).catch((error: unknown) =>
        logger.warn('Host heartbeat failed', { error }),
      );
    });
  }

  private async writePresence(room: Room, userId: string, delta: 1 | -1): Promise<void> {
    const write = room.presence.changeSocketCount(userId, delta);
    if (room.presence.isEmpty) this.roomsBySessionId.delete(room.sessionId);
    try {
      await write;
    } catch (error) {
      this.discardRoom(room);
      throw error;
    }
  }

  /** For a room whose stored presence is wrong. Its lease expires, and rejoins create a new one. */
  private discardRoom(room: Room): void {
    if (!this.isRegistered(room)) return;
    this.roomsBySessionId.delete(room.sessionId);
    this.channel.forceRejoin(room.sessionId);
  }

  private isRegistered(room: Room): boolean {
    return this.findRoom(room.sessionId) === room;
  }
}
