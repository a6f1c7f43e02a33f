import type { VideoLayer } from '../ingress/publisher';

const MIN_BACKOFF_MS = 4000;
const MAX_BACKOFF_MS = 20_000;
const STABLE_DURATION_MS = 30_000;
const PROBE_RAMP_MS = 5000;
const PROBE_HOLD_MS = 1000;

/**
 * Moves a viewer to the small video on congestion. After a backoff it probes the link with a
 * rising bitrate, and returns to the large video if the whole probe causes no congestion.
 */
export class LayerSelector {
  private probeStartsAtMs = -Infinity;
  private backoffMs = MIN_BACKOFF_MS;

  getLayer(nowMs: number): VideoLayer {
    return nowMs - this.probeStartsAtMs < PROBE_RAMP_MS + PROBE_HOLD_MS ? 'small' : 'large';
  }

  /** The fraction of the full probe bitrate to send at `nowMs`, or 0 outside a probe. */
  getProbeFraction(nowMs: number): number {
    if (nowMs < this.probeStartsAtMs || this.getLayer(nowMs) === 'large') return 0;
    return Math.min(1, (nowMs - this.probeStartsAtMs) / PROBE_RAMP_MS);
  }

  recordCongestion(nowMs: number): void {
    const sinceProbeStartMs = nowMs - this.probeStartsAtMs;
    if (sinceProbeStartMs > STABLE_DURATION_MS) {
      this.backoffMs = MIN_BACKOFF_MS;
    } else if (sinceProbeStartMs >= 0) {
      this.backoffMs = Math.min(this.backoffMs * 2, MAX_BACKOFF_MS);
    }
    this.probeStartsAtMs = nowMs + this.backoffMs;
  }
}
