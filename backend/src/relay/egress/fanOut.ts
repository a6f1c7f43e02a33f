import { setImmediate } from 'node:timers/promises';
import type { MediaPacket } from '../ingress/inboundStream';
import type { SelectVideo } from './videoSender';
import type { Viewer } from './viewer';

const SENDS_PER_SLICE = 100;
// A small room has little CPU time to save, so it is not made to wait.
const BATCH_DELAY_MS_PER_VIEWER = 1;
const MAX_AUDIO_BATCH_DELAY_MS = 10;
// Longer than a frame, so that the sound and the small video leave with the large video's frames.
const MAX_VIDEO_BATCH_DELAY_MS = 40;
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
  private isFlushRequested = false;
  private batchTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly viewers: ReadonlySet<Viewer>,
    private readonly selectVideo: SelectVideo,
  ) {}

  enqueuePacket(packet: MediaPacket, publisherId: string): void {
    if (this.queue.length < MAX_QUEUE_LENGTH) this.queue.push({ packet, publisherId });
    // A frame is useless before its last packet, and sending it in one batch keeps each viewer's
    // state in the CPU cache.
    if (packet.template.marker && packet.source === this.selectVideo('large')) this.flushQueue();
    else
      this.batchTimer ??= setTimeout(
        () => this.flushQueue(),
        this.getBatchDelayMs(packet.receivedAtMs),
      );
  }

  private getBatchDelayMs(nowMs: number): number {
    const lastVideoAtMs = this.selectVideo('large')?.lastPacketAtMs ?? -Infinity;
    const isFrameExpected = nowMs - lastVideoAtMs < MAX_VIDEO_BATCH_DELAY_MS;
    const maxDelayMs = isFrameExpected ? MAX_VIDEO_BATCH_DELAY_MS : MAX_AUDIO_BATCH_DELAY_MS;
    return Math.min(maxDelayMs, this.viewers.size * BATCH_DELAY_MS_PER_VIEWER);
  }

  private flushQueue(): void {
    clearTimeout(this.batchTimer);
    this.batchTimer = undefined;
    this.isFlushRequested = true;
    if (!this.isDraining) void this.drainQueue();
  }

  private async drainQueue(): Promise<void> {
    this.isDraining = true;
    let sendCount = 0;
    while (this.isFlushRequested) {
      this.isFlushRequested = false;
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
