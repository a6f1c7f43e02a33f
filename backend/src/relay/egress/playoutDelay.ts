import { encodeExtension, NO_EXTENSION } from '../rtp/rtpTemplate';

const UNIT_MS = 10;
// libwebrtc's default. A small maximum would switch it to rendering without lip sync.
const MAX_DELAY_UNITS = 10_000 / UNIT_MS;
// A step in the delay would itself freeze the picture.
const INCREASE_MS_PER_SECOND = 200;
const DECREASE_MS_PER_SECOND = 30;
// About what a viewer's audio jitter buffer adds by itself.
const VIEWER_AUDIO_DELAY_MS = 80;

/** The minimum playout delay that the relay asks of a viewer through an RTP header extension. */
export class PlayoutDelay {
  extension = NO_EXTENSION;
  private delayMs = 0;
  private updatedAtMs = 0;

  constructor(private readonly extensionId: number | undefined) {}

  /**
   * How long the relay holds the sound back. The extension applies to video only, and a viewer
   * would need some 20 seconds to delay the sound to match. Half is enough, because its jitter
   * buffer takes the growing delay for jitter and grows by as much.
   */
  get audioDelayMs(): number {
    return this.extensionId === undefined
      ? 0
      : Math.max(0, this.delayMs - VIEWER_AUDIO_DELAY_MS) / 2;
  }

  stepTowards(targetMs: number, nowMs: number): void {
    const elapsedSeconds = (nowMs - this.updatedAtMs) / 1000;
    this.updatedAtMs = nowMs;
    if (targetMs === this.delayMs) return;
    this.delayMs =
      targetMs > this.delayMs
        ? Math.min(targetMs, this.delayMs + INCREASE_MS_PER_SECOND * elapsedSeconds)
        : Math.max(targetMs, this.delayMs - DECREASE_MS_PER_SECOND * elapsedSeconds);
    const minDelayUnits = Math.round(this.delayMs / UNIT_MS);
    this.extension = encodeExtension(this.extensionId, 3, (minDelayUnits << 12) | MAX_DELAY_UNITS);
  }
}
