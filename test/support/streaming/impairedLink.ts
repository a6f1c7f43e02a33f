import { createHash } from 'node:crypto';
import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';

const LOOPBACK_ADDRESS = '127.0.0.1';
const IP_AND_UDP_HEADER_BYTES = 28;

export interface Impairment {
  lossRatio?: number;
  /** One way. */
  delayMs?: number;
  bitsPerSecond?: number;
  /** Packets that would wait longer at the bottleneck are dropped. */
  maxQueueMs?: number;
}

class LinkDirection {
  private packetCount = 0;
  private busyUntilMs = 0;
  private readonly inFlight: { dueAtMs: number; deliver(): void }[] = [];

  constructor(private readonly seed: string) {}

  forwardPacket(packet: Buffer, impairment: Impairment, deliver: () => void): void {
    const { lossRatio = 0, delayMs = 0, bitsPerSecond = Infinity, maxQueueMs = 300 } = impairment;
    const nowMs = performance.now();
    if (this.drawRandomNumber() < lossRatio || this.busyUntilMs - nowMs > maxQueueMs) return;
    const transmissionMs = ((packet.length + IP_AND_UDP_HEADER_BYTES) * 8000) / bitsPerSecond;
    this.busyUntilMs = Math.max(this.busyUntilMs, nowMs) + transmissionMs;
    this.inFlight.push({ dueAtMs: this.busyUntilMs + delayMs, deliver });
    this.deliverDuePackets();
  }

  deliverDuePackets(): void {
    while (this.inFlight[0]?.dueAtMs <= performance.now()) this.inFlight.shift().deliver();
  }

  private drawRandomNumber(): number {
    return (
      createHash('md5').update(`${this.seed}:${this.packetCount++}`).digest().readUInt32BE() /
      2 ** 32
    );
  }
}

/** A UDP proxy on loopback that applies seeded loss, delay and a bandwidth limit each way. */
export class ImpairedLink {
  private readonly uplink = new LinkDirection('uplink');
  private readonly downlink = new LinkDirection('downlink');
  private readonly sockets: Socket[] = [];
  private readonly timer = setInterval(() => {
    this.uplink.deliverDuePackets();
    this.downlink.deliverDuePackets();
  }, 1);

  constructor(public impairment: Impairment = {}) {}

  /** Returns the port that forwards to `targetPort`. */
  async forwardTo(targetPort: number): Promise<number> {
    const front = this.openSocket();
    const backsByClient = new Map<string, Socket>();
    front.on('message', (packet, { address, port }) => {
      const clientKey = `${address}:${port}`;
      const back =
        backsByClient.get(clientKey) ??
        this.openSocket().on('message', reply =>
          this.downlink.forwardPacket(reply, this.impairment, () =>
            front.send(reply, port, address),
          ),
        );
      backsByClient.set(clientKey, back);
      this.uplink.forwardPacket(packet, this.impairment, () =>
        back.send(packet, targetPort, LOOPBACK_ADDRESS),
      );
    });
    await once(front, 'listening');
    return front.address().port;
  }

  close(): void {
    clearInterval(this.timer);
    for (const socket of this.sockets.splice(0)) socket.close();
  }

  private openSocket(): Socket {
    const socket = createSocket({ type: 'udp4', recvBufferSize: 2 ** 20 }).bind(
      0,
      LOOPBACK_ADDRESS,
    );
    this.sockets.push(socket);
    return socket;
  }
}
