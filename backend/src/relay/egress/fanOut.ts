import { setImmediate } from 'node:timers/promises';
import type { MediaPacket } from '../ingress/inboundStream';
import type { Viewer } from './viewer';

const SENDS_PER_SLICE = 100;
const MAX_BATCH_DELAY_MS = 10;
// Over a second of video. A relay that falls further behind drops packets instead of adding delay.
const MAX_QUEUE_LENGTH = 400;

interface QueuedPacket {
  packet: MediaPacket;
  publisherId: string;
}

/**
 * Sends a room's packets to its viewers in slices of about a millisecond. Inbound packets are
 * timestamped between slices; otherwise publishers would mistake fan-out time for congestion.
 */
export class FanOut {
  private queue: QueuedPacket[] = [];
  private isDraining = false;
  private batchTimer: NodeJS.Timeout | undefined;

  constructor(private readonly viewers: ReadonlySet<Viewer>) {}

  enqueuePacket(packet: MediaPacket, publisherId: string): void {
    if (this.queue.length < MAX_QUEUE_LENGTH) this.queue.push({ packet, publisherId });
    // A frame is useless before its last packet, and sending it in one batch keeps each viewer's
    // state in the CPU cache.
    if (packet.source.isVideo && packet.template.marker) this.flushQueue();
    else this.batchTimer ??= setTimeout(() => this.flushQueue(), MAX_BATCH_DELAY_MS);
  }

  private flushQueue(): void {
    clearTimeout(this.batchTimer);
    this.batchTimer = undefined;
    if (!this.isDraining) void this.drainQueue();
  }

  private async drainQueue(): Promise<void> {
    this.isDraining = true;
    let sendCount = 0;
    while (this.queue.length > 0) {
      const batch = this.queue;
      this.queue = [];
      for (const viewer of this.viewers) {
        for (const { packet, publisherId } of batch) viewer.forwardPacket(packet, publisherId);
        sendCount += batch.length;
        if (sendCount >= SENDS_PER_SLICE) {
          sendCount = 0;
          await setImmediate();
        }
      }
    }
    this.isDraining = false;
  }
}
