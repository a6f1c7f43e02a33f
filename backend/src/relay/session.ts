import { randomUUID } from 'node:crypto';
import { isRtcp } from 'werift-rtp';
import type { MediaEndpoint } from './mediaEndpoint';
import { parseRtcp, type RtcpMessage } from './rtp/rtcpParser';
import { type AcceptedSection, writeAnswer } from './sdp/answer';
import type { Offer } from './sdp/offer';
import { SrtpTransport } from './srtpTransport';
import { TokenBucket } from '../socket/tokenBucket';

// Twice the longest interval between the RTCP reports of an audio-only receiver.
const INACTIVITY_TIMEOUT_MS = 15_000;
const MAX_RTCP_PACKETS_PER_SECOND = 100;

export type SendPacket = (packet: Buffer) => void;

/** The connection of one publisher or viewer. All times are `performance.now()` values. */
export abstract class Session {
  readonly id = randomUUID();
  protected state: 'connecting' | 'open' | 'closed' = 'connecting';
  protected readonly acceptedSections: AcceptedSection[] = [];
  private transport: SrtpTransport | undefined;
  private onClose: (() => void) | undefined;
  private lastReceivedAtMs = performance.now();
  private readonly rtcpLimiter = new TokenBucket(
    MAX_RTCP_PACKETS_PER_SECOND,
    MAX_RTCP_PACKETS_PER_SECOND,
  );

  protected abstract handleOpen(nowMs: number): void;
  protected abstract handleRtcp(message: RtcpMessage, nowMs: number): void;
  protected abstract handleTick(nowMs: number): void;
  protected handleRtp?(packet: Buffer, nowMs: number): void;

  protected readonly sendPacket: SendPacket = packet => this.transport?.send(packet);

  /** Starts the transport and returns the SDP answer. */
  connect(endpoint: MediaEndpoint, offer: Offer, onClose: () => void): string {
    this.transport = new SrtpTransport(endpoint, offer.transport, {
      onOpen: () => {
        if (this.state !== 'connecting') return;
        this.state = 'open';
        this.handleOpen(performance.now());
      },
      onPacket: packet => this.receivePacket(packet),
      onClose: () => this.close(),
    });
    this.onClose = onClose;
    return writeAnswer(offer, this.acceptedSections, this.transport.local);
  }

  runTimers(nowMs: number): void {
    if (nowMs - this.lastReceivedAtMs > INACTIVITY_TIMEOUT_MS) this.close();
    if (this.state === 'open') this.handleTick(nowMs);
  }

  close(): void {
    if (this.state === 'closed') return;
    this.state = 'closed';
    this.transport?.close();
    this.onClose?.();
  }

  private receivePacket(packet: Buffer): void {
    if (this.state === 'closed') return;
    const nowMs = performance.now();
    this.lastReceivedAtMs = nowMs;
    if (!isRtcp(packet)) {
      this.handleRtp?.(packet, nowMs);
    } else if (this.rtcpLimiter.takeToken()) {
      for (const message of parseRtcp(packet)) this.handleRtcp(message, nowMs);
    }
  }
}
