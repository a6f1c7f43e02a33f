import { crc32 } from 'node:zlib';
import type { Settings } from '../config';
import { AppError } from '../errors';
import type { Logger } from '../logger';
import type { CommandDelivery } from './delivery';
import { Edge, type EdgeSource } from './edge';

const DEMOTION_DURATION_MS = 10_000;
const SESSION_ID_PATTERN = /^edge_(\d+)_([\da-z-]+)_([\da-f-]+)$/;

export function isEdgeSessionId(sessionId: string): boolean {
  return SESSION_ID_PATTERN.test(sessionId);
}

/** The edges that take the video viewers for whom a relay has no capacity. */
export class EdgePool {
  private readonly edges: Edge[];
  private readonly maxViewerCount: number;
  private readonly demotedUntilMsByEdge = new Map<Edge, number>();

  constructor(
    settings: Settings,
    private readonly delivery: CommandDelivery,
    private readonly logger: Logger,
  ) {
    this.edges = settings.EDGE_URLS.map(url => new Edge(url, settings.EDGE_API_PORT));
    this.maxViewerCount = settings.EDGE_MAX_VIEWERS;
  }

  /** Returns undefined if every edge is full or down. */
  async openSession(
    source: EdgeSource,
    userId: string,
    offer: string,
  ): Promise<{ sessionId: string; answer: string } | undefined> {
    for (const edge of this.orderEdges(source.roomId)) {
      if (!(await this.hasCapacity(edge))) continue;
      const { sessionSecret, answer } = await edge
        .openSession(source, userId, offer)
        .catch((error: unknown) => {
          this.logger.warn('Edge refused an offer', { edge: edge.origin, error });
          throw new AppError('service_unavailable');
        });
      return {
        sessionId: `edge_${crc32(edge.origin)}_${source.videoSourceId}_${sessionSecret}`,
        answer,
      };
    }
    return undefined;
  }

  async closeSession(roomId: string, sessionId: string): Promise<void> {
    const [, edgeId, videoSourceId = '', sessionSecret = ''] =
      SESSION_ID_PATTERN.exec(sessionId) ?? [];
    const edge = this.edges.find(({ origin }) => crc32(origin) === Number(edgeId));
    await edge?.closeSession(roomId, videoSourceId, sessionSecret);
  }

  async deliverToAll(sendCommand: (edge: Edge) => Promise<void>): Promise<void> {
    await Promise.all(this.edges.map(edge => this.delivery.deliver(() => sendCommand(edge))));
  }

  /**
   * Each room fills the edges in its own order, so that as few as possible pull it. Edges that
   * were recently full or down come last.
   */
  private orderEdges(roomId: string): Edge[] {
    const firstIndex = crc32(roomId) % this.edges.length;
    const rotatedEdges = [...this.edges.slice(firstIndex), ...this.edges.slice(0, firstIndex)];
    const nowMs = performance.now();
    const isDemoted = (edge: Edge) => nowMs < (this.demotedUntilMsByEdge.get(edge) ?? 0);
    return [...rotatedEdges.filter(edge => !isDemoted(edge)), ...rotatedEdges.filter(isDemoted)];
  }

  private async hasCapacity(edge: Edge): Promise<boolean> {
    try {
      if ((await edge.countViewers()) < this.maxViewerCount) return true;
    } catch (error) {
      this.logger.warn('Edge is unavailable', { edge: edge.origin, error });
    }
    this.demotedUntilMsByEdge.set(edge, performance.now() + DEMOTION_DURATION_MS);
    return false;
  }
}
