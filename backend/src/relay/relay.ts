import { LoadMonitor } from './loadMonitor';
import type { MediaEndpoint } from './mediaEndpoint';
import type { CommandHandlers, CommandInput, CommandResults, OpenSessionResult } from './protocol';
import { type OpenedSession, Room } from './room';
import { InvalidOfferError, type Offer, parseOffer } from './sdp/offer';

const TICK_INTERVAL_MS = 50;

/** The rooms of one relay process. Servers authorize every command before they send it. */
export class Relay implements CommandHandlers {
  private readonly roomsById = new Map<string, Room>();
  private readonly loadMonitor = new LoadMonitor();

  constructor(
    private readonly endpoint: MediaEndpoint,
    private readonly maxViewerCount: number,
  ) {
    setInterval(() => this.runTimers(), TICK_INTERVAL_MS).unref();
  }

  openSession(input: CommandInput<'openSession'>): OpenSessionResult {
    const { roomId, userId, role } = input;
    const room = this.roomsById.get(roomId) ?? new Room(this.endpoint);
    this.roomsById.set(roomId, room);

    return this.answerOffer(room, input.offer, offer => {
      if (role === 'publisher') {
        const isNewRoom = room.listSessions().length === 0;
        return isNewRoom && this.loadMonitor.isOverloaded
          ? undefined
          : room.addPublisher(input, offer);
      }
      // A speaker must hear the room even when it is full.
      if (!this.isFull() || room.findPublisher(userId)) return room.addViewer(input, offer);
      // A viewer who reconnects after a network change takes over their previous session's slot.
      const [previous] = room.listViewersOf(userId);
      if (!previous) return undefined;
      previous.close();
      return room.addViewer(input, offer);
    });
  }

  /** Returns undefined if the room does not exist. Edges are exempt from the viewer limit. */
  openEdgeSession(roomId: string, sdp: string): OpenSessionResult | undefined {
    const room = this.roomsById.get(roomId);
    return room && this.answerOffer(room, sdp, offer => room.addEdge(offer));
  }

  closeSession({
    roomId,
    sessionId,
  }: CommandInput<'closeSession'>): CommandResults['closeSession'] {
    const room = this.roomsById.get(roomId);
    const session = room?.listSessions().find(({ id }) => id === sessionId);
    session?.close();
    return { wasReplaced: room?.wasReplaced(sessionId) ?? false };
  }

  setMuted({ roomId, userId, isMuted }: CommandInput<'setMuted'>): void {
    const publisher = this.roomsById.get(roomId)?.findPublisher(userId);
    if (publisher) publisher.isMuted = isMuted;
  }

  setBlockedUsers({ roomId, userId, blockedUserIds }: CommandInput<'setBlockedUsers'>): void {
    for (const viewer of this.roomsById.get(roomId)?.listViewersOf(userId) ?? []) {
      viewer.blockedUserIds = new Set(blockedUserIds);
    }
  }

  removePublisher({ roomId, userId }: CommandInput<'removePublisher'>): void {
    this.roomsById.get(roomId)?.findPublisher(userId)?.close();
  }

  removeUser({ roomId, userId }: CommandInput<'removeUser'>): void {
    this.removePublisher({ roomId, userId });
    for (const viewer of this.roomsById.get(roomId)?.listViewersOf(userId) ?? []) viewer.close();
  }

  closeRoom({ roomId }: CommandInput<'closeRoom'>): void {
    for (const session of this.roomsById.get(roomId)?.listSessions() ?? []) session.close();
    this.roomsById.delete(roomId);
  }

  closeAllRooms(): void {
    for (const roomId of this.roomsById.keys()) this.closeRoom({ roomId });
  }

  listPublishers({
    roomId,
    activeWithinMs,
  }: CommandInput<'listPublishers'>): CommandResults['listPublishers'] {
    const publishers = [...(this.roomsById.get(roomId)?.publishersBySeat.values() ?? [])];
    const sinceMs = performance.now() - activeWithinMs;
    return {
      userIds: publishers
        .filter(publisher => publisher.hasSentSince(sinceMs))
        .map(({ userId }) => userId),
    };
  }

  getLoad(): CommandResults['getLoad'] {
    const sessions = [...this.roomsById.values()].flatMap(room => room.listSessions());
    return {
      sessionCount: sessions.length,
      isOverloaded: this.loadMonitor.isOverloaded,
      pid: process.pid,
    };
  }

  private isFull(): boolean {
    const viewerCount = [...this.roomsById.values()].reduce(
      (count, room) => count + room.viewers.size,
      0,
    );
    return viewerCount >= this.maxViewerCount || this.loadMonitor.isOverloaded;
  }

  /** `addSession` returns undefined to refuse the session for lack of capacity. */
  private answerOffer(
    room: Room,
    sdp: string,
    addSession: (offer: Offer) => OpenedSession | undefined,
  ): OpenSessionResult {
    try {
      const session = addSession(parseOffer(sdp));
      const { videoSourceId } = room;
      return session
        ? { outcome: 'opened', ...session, videoSourceId }
        : { outcome: 'room_full', videoSourceId };
    } catch (error) {
      if (!(error instanceof InvalidOfferError)) throw error;
      return { outcome: 'invalid_offer', reason: error.message };
    }
  }

  private runTimers(): void {
    const nowMs = performance.now();
    for (const [roomId, room] of this.roomsById) {
      const sessions = room.listSessions();
      if (sessions.length === 0) this.roomsById.delete(roomId);
      for (const session of sessions) session.runTimers(nowMs);
    }
  }
}
