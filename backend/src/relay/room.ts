import { randomBytes } from 'node:crypto';
import { HOST_SEAT, type StreamMode } from '@afterglow/contract/streaming';
import { FanOut } from './egress/fanOut';
import { Viewer } from './egress/viewer';
import type { InboundStream } from './ingress/inboundStream';
import { Publisher, type PublisherOptions, type VideoLayer } from './ingress/publisher';
import type { MediaEndpoint } from './mediaEndpoint';
import type { Offer } from './sdp/offer';
import type { Session } from './session';

// Allows a few devices, and keeps one account from using up a relay's capacity.
const MAX_VIEWER_SESSIONS_PER_USER = 3;
const MAX_REPLACED_SESSION_COUNT = 32;

interface ViewerOptions {
  userId: string;
  mode: StreamMode;
  blockedUserIds: string[];
}

export interface OpenedSession {
  sessionId: string;
  answer: string;
}

/** The sessions of one room. Viewers stay connected while publishers come and go. */
export class Room {
  readonly viewers = new Set<Viewer>();
  readonly publishersBySeat = new Map<number, Publisher>();
  private readonly instanceId = randomBytes(6).toString('hex');
  private readonly fanOut = new FanOut(this.viewers, layer => this.selectVideo(layer));
  private replacedSessionIds: string[] = [];

  constructor(private readonly endpoint: MediaEndpoint) {}

  get videoSourceId(): string | null {
    const video = this.selectVideo('large');
    return video ? `${this.instanceId}-${video.codec.name}` : null;
  }

  listSessions(): Session[] {
    return [...this.publishersBySeat.values(), ...this.viewers];
  }

  findPublisher(userId: string): Publisher | undefined {
    return [...this.publishersBySeat.values()].find(publisher => publisher.userId === userId);
  }

  /** Oldest first. */
  listViewersOf(userId: string): Viewer[] {
    return [...this.viewers].filter(viewer => viewer.userId === userId);
  }

  addPublisher(options: PublisherOptions, offer: Offer): OpenedSession {
    const { userId, seat } = options;
    const publisher = new Publisher(options, offer, packet =>
      this.fanOut.enqueuePacket(packet, userId),
    );
    const answer = publisher.connect(this.endpoint, offer, () =>
      this.publishersBySeat.delete(seat),
    );

    const previous = this.findPublisher(userId);
    if (previous) {
      this.replacedSessionIds = [...this.replacedSessionIds, previous.id].slice(
        -MAX_REPLACED_SESSION_COUNT,
      );
      previous.close();
    }
    this.publishersBySeat.get(seat)?.close();
    this.publishersBySeat.set(seat, publisher);
    return { sessionId: publisher.id, answer };
  }

  addViewer({ userId, mode, blockedUserIds }: ViewerOptions, offer: Offer): OpenedSession {
    const viewer = new Viewer(userId, mode, offer, layer => this.selectVideo(layer));
    viewer.blockedUserIds = new Set(blockedUserIds);
    const session = this.connectViewer(viewer, offer);
    for (const excess of this.listViewersOf(userId).slice(0, -MAX_VIEWER_SESSIONS_PER_USER))
      excess.close();
    return session;
  }

  /** An edge serves many viewers, so congestion never moves it to the small video. */
  addEdge(offer: Offer): OpenedSession {
    return this.connectViewer(
      new Viewer(null, 'video', offer, () => this.selectVideo('large')),
      offer,
    );
  }

  wasReplaced(sessionId: string): boolean {
    return this.replacedSessionIds.includes(sessionId);
  }

  private connectViewer(viewer: Viewer, offer: Offer): OpenedSession {
    const answer = viewer.connect(this.endpoint, offer, () => this.viewers.delete(viewer));
    this.viewers.add(viewer);
    return { sessionId: viewer.id, answer };
  }

  private selectVideo(layer: VideoLayer): InboundStream | undefined {
    return this.publishersBySeat.get(HOST_SEAT)?.selectVideo(layer);
  }
}
