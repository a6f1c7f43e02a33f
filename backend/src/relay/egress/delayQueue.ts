import type { MediaPacket } from '../ingress/inboundStream';

/** Holds one stream's packets back, in sequence order. */
export class DelayQueue {
  private readonly packets: MediaPacket[] = [];

  get isEmpty(): boolean {
    return this.packets.length === 0;
  }

  addPacket(packet: MediaPacket): void {
    const precedingIndex = this.packets.findLastIndex(
      ({ source, index }) => source !== packet.source || index < packet.index,
    );
    this.packets.splice(precedingIndex + 1, 0, packet);
  }

  /** A retransmitted packet has already waited, so it leaves with the one before it. */
  takePacketsReceivedUntil(cutoffMs: number): MediaPacket[] {
    const heldIndex = this.packets.findIndex(
      ({ isLate, receivedAtMs }) => !isLate && receivedAtMs > cutoffMs,
    );
    return this.packets.splice(0, heldIndex === -1 ? this.packets.length : heldIndex);
  }
}
