import type { StreamGrant } from '@afterglow/contract/streaming';
import { Audio, type Direction, PeerConnection, type Track, Video } from 'node-datachannel';
import { waitUntil } from '../../../../test/support/waitUntil';
import { PLAYOUT_DELAY_URI, TRANSPORT_CC_URI } from '../../../src/relay/sdp/answer';

export const TRANSPORT_CC_ID = 3;
const PLAYOUT_DELAY_ID = 5;

export function postOffer(
  { url, token }: StreamGrant,
  offer: string,
  contentType = 'application/sdp',
) {
  return fetch(url, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': contentType },
    body: offer,
  });
}

/** A WHIP or WHEP client on node-datachannel. It exchanges real SRTP, and decodes nothing. */
export class TestPeer {
  private static readonly openPeers = new Set<TestPeer>();
  sessionUrl: string;
  answer: string;
  protected readonly tracks: Track[] = [];
  private hasFailed = false;
  private timer: NodeJS.Timeout;
  private readonly connection = new PeerConnection('test', {
    iceServers: [],
    bindAddress: '127.0.0.1',
    disableAutoNegotiation: true,
  });

  static closeAll(): void {
    for (const peer of TestPeer.openPeers) peer.close();
  }

  constructor() {
    TestPeer.openPeers.add(this);
    // The binding frees connections and tracks only from these callbacks.
    this.connection.onStateChange(state => (this.hasFailed ||= state === 'failed'));
  }

  createOffer(): string {
    this.connection.setLocalDescription('offer');
    return this.connection.localDescription().sdp;
  }

  /** Rejects with an Error that carries `code` when the offer is refused. */
  async connect(grant: StreamGrant): Promise<this> {
    const response = await postOffer(grant, this.createOffer());
    if (response.status !== 201) {
      this.close();
      const { error } = await response.json();
      throw Object.assign(new Error(error.message ?? error), { code: error.code });
    }
    this.sessionUrl = new URL(response.headers.get('Location'), grant.url).href;
    this.answer = await response.text();
    this.connection.setRemoteDescription(this.answer, 'answer');
    await waitUntil(() => this.tracks.every(track => track.isOpen()) || this.hasFailed);
    if (this.hasFailed) throw new Error('The peer connection failed.');
    return this;
  }

  deleteSession(): Promise<Response> {
    return fetch(this.sessionUrl, { method: 'DELETE' });
  }

  close(): void {
    if (!TestPeer.openPeers.delete(this)) return;
    clearInterval(this.timer);
    for (const track of this.tracks) track.close();
    this.connection.close();
  }

  /** `payloadTypes` maps codec names to payload types. Each video codec's RTX type is one higher. */
  protected addTrack(
    direction: Direction,
    payloadTypes: { opus?: number; h264?: number; vp8?: number },
    ssrc?: number,
  ): Track {
    const mid = String(this.tracks.length);
    const { opus, h264, vp8 } = payloadTypes;
    const media = opus ? new Audio(mid, direction) : new Video(mid, direction);
    if (media instanceof Audio) {
      media.addOpusCodec(opus);
    } else {
      if (h264) media.addH264Codec(h264);
      if (vp8) media.addVP8Codec(vp8);
      for (const payloadType of Object.values(payloadTypes))
        media.addRTXCodec(payloadType + 1, payloadType, 90_000);
      media.parseSdpLine(`a=extmap:${PLAYOUT_DELAY_ID} ${PLAYOUT_DELAY_URI}`);
    }
    media.parseSdpLine(`a=extmap:${TRANSPORT_CC_ID} ${TRANSPORT_CC_URI}`);
    if (ssrc) media.addSSRC(ssrc, 'test');

    const track = this.connection.addTrack(media);
    track.onClosed(() => undefined);
    this.tracks.push(track);
    return track;
  }

  protected startTimer(callback: () => void, intervalMs: number): void {
    this.timer = setInterval(callback, intervalMs);
  }

  stopTimer(): void {
    clearInterval(this.timer);
  }

  sendPacket(packet: Buffer): void {
    try {
      this.tracks[0].sendMessageBinary(packet);
    } catch {
      // The relay closed the connection, or libsrtp refused a deliberately malformed packet.
    }
  }
}
