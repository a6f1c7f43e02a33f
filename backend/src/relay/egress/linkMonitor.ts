import { RepairDelayEstimator } from '../repairDelayEstimator';

const LOSS_WINDOW_PACKET_COUNT = 80;
// Far enough above the random loss of a radio link, which retransmission repairs.
const CONGESTION_LOSS_RATIO = 0.18;
const CONGESTION_QUEUE_DELAY_MS = 400;
const QUEUE_DRAIN_MS = 2000;
const RTT_SAMPLE_COUNT = 30;
const SENDER_REPORT_COUNT = 10;

/** Estimates the loss and queueing delay of a viewer's downlink from its NACKs and reports. */
export class LinkMonitor {
  repairDelay = new RepairDelayEstimator();
  private congestedUntilMs = 0;
  private sentCount = 0;
  private lostCount = 0;
  private senderReports: { compactNtp: number; sentAtMs: number }[] = [];
  private rttSamplesMs: number[] = [];

  constructor(private readonly onCongestion: (nowMs: number) => void) {}

  recordSentPacket(): void {
    this.sentCount += 1;
    if (this.sentCount >= LOSS_WINDOW_PACKET_COUNT) this.resetLossWindow();
  }

  recordLoss(lostCount: number, nowMs: number): void {
    if (lostCount === 0) return;
    if (nowMs >= this.congestedUntilMs) this.repairDelay.recordLoss(nowMs);
    this.lostCount += lostCount;
    if (this.lostCount > LOSS_WINDOW_PACKET_COUNT * CONGESTION_LOSS_RATIO) {
      this.resetLossWindow();
      this.reportCongestion(nowMs);
    }
  }

  recordSenderReport(compactNtp: number, sentAtMs: number): void {
    this.senderReports = [...this.senderReports, { compactNtp, sentAtMs }].slice(
      -SENDER_REPORT_COUNT,
    );
  }

  recordReceiverReport({ lsr, dlsr }: { lsr: number; dlsr: number }, nowMs: number): void {
    const senderReport = this.senderReports.find(({ compactNtp }) => compactNtp === lsr);
    if (!senderReport) return;
    const rttMs = Math.max(0, nowMs - senderReport.sentAtMs - (dlsr * 1000) / 65_536);
    this.rttSamplesMs = [...this.rttSamplesMs, rttMs].slice(-RTT_SAMPLE_COUNT);
    const baseRttMs = Math.min(...this.rttSamplesMs);
    this.repairDelay.recordRoundTrip(baseRttMs);
    if (rttMs - baseRttMs > CONGESTION_QUEUE_DELAY_MS) this.reportCongestion(nowMs);
  }

  private reportCongestion(nowMs: number): void {
    // Loss from an overfull queue ends with the switch to the small video, and needs no buffering.
    this.repairDelay = new RepairDelayEstimator();
    this.congestedUntilMs = nowMs + QUEUE_DRAIN_MS;
    this.onCongestion(nowMs);
  }

  private resetLossWindow(): void {
    this.sentCount = 0;
    this.lostCount = 0;
  }
}
