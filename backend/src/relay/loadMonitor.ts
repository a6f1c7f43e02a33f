import { performance } from 'node:perf_hooks';

const SAMPLE_INTERVAL_MS = 1000;
// Only sustained load counts: from idle, a saturated event loop passes the limit in seven samples.
const SMOOTHING_FACTOR = 0.25;
const MAX_UTILIZATION = 0.85;

/** Detects a machine that is too slow for the configured viewer limit. */
export class LoadMonitor {
  private utilization = 0;
  private previousSample = performance.eventLoopUtilization();

  constructor() {
    setInterval(() => this.takeSample(), SAMPLE_INTERVAL_MS).unref();
  }

  get isOverloaded(): boolean {
    return this.utilization > MAX_UTILIZATION;
  }

  private takeSample(): void {
    const sample = performance.eventLoopUtilization();
    const { utilization } = performance.eventLoopUtilization(sample, this.previousSample);
    this.previousSample = sample;
    this.utilization += (utilization - this.utilization) * SMOOTHING_FACTOR;
  }
}
