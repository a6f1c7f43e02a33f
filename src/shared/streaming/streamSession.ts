import type { StreamGrant } from '@afterglow/contract/streaming';
import type { RtcPeerConnection } from '../device/rtc';
import { waitForDelay } from '../timers';
import { type ConnectionStats, readConnectionStats } from './connectionStats';
import { deleteSession, postOffer } from './signaling';
import { StallDetector, STATS_INTERVAL_MS } from './stallDetector';
import type { StreamRtc } from './types';

const CONNECT_TIMEOUT_MS = 10_000;
const SILENCE_TIMEOUT_MS = 2000;

/** What publishing and playing do differently on one peer connection. */
export interface MediaHandler {
  handleOffer?(): Promise<unknown>;
  handleAnswer?(): void;
  handleConnect?(): Promise<unknown>;
  /** Returns whether media is flowing, or undefined while that is not yet known. */
  handleStats(stats: ConnectionStats): boolean | undefined;
  handleClose(): void;
}

/** Adds the transceivers to a new peer connection. */
export type AttachMedia = (peerConnection: RtcPeerConnection) => MediaHandler;

/** One WHIP or WHEP session, from its offer to its loss. */
export class StreamSession {
  private readonly peerConnection: RtcPeerConnection;
  private media: MediaHandler | undefined;
  private url: string | undefined;
  private isClosed = false;

  constructor(
    rtc: StreamRtc,
    private readonly grant: StreamGrant,
  ) {
    this.peerConnection = rtc.createPeerConnection({
      iceServers: grant.iceServers,
      bundlePolicy: 'max-bundle',
    });
  }

  /** Resolves when the connection is lost or closed. Rejects if signaling fails. */
  async run(attachMedia: AttachMedia, onFlowSample: (isFlowing: boolean) => void): Promise<void> {
    const { peerConnection } = this;
    const media = attachMedia(peerConnection);
    this.media = media;

    // The relay learns the client's addresses from its ICE checks, so gathering is not awaited.
    const offer = await peerConnection.createOffer();
    await peerConnection.setLocalDescription(offer);
    await media.handleOffer?.();
    const { answer, url } = await postOffer(this.grant, offer.sdp ?? '');
    this.url = url;
    if (this.isClosed) return;
    await peerConnection.setRemoteDescription({ type: 'answer', sdp: answer });
    if (this.isClosed) return;
    media.handleAnswer?.();
    await this.monitorConnection(media, onFlowSample);
  }

  /** A second call deletes a session whose answer arrived after the first. */
  async close(): Promise<{ wasReplaced: boolean }> {
    if (!this.isClosed) {
      this.isClosed = true;
      this.peerConnection.close();
      this.media?.handleClose();
    }
    const { url } = this;
    this.url = undefined;
    return url ? deleteSession(url) : { wasReplaced: false };
  }

  // ICE takes over five seconds to report a dead peer, so the received bytes are watched instead.
  private async monitorConnection(
    media: MediaHandler,
    onFlowSample: (isFlowing: boolean) => void,
  ): Promise<void> {
    const silence = new StallDetector();
    let isConnected = false;
    while (this.peerConnection.connectionState !== 'failed') {
      await waitForDelay(STATS_INTERVAL_MS);
      if (this.isClosed) return;
      const stats = await readConnectionStats(this.peerConnection);
      if (this.isClosed || stats.isClosedByPeer) return;

      const silenceMs = silence.recordSample(stats.receivedByteCount);
      if (silenceMs >= (isConnected ? SILENCE_TIMEOUT_MS : CONNECT_TIMEOUT_MS)) return;
      if (!isConnected && this.peerConnection.connectionState === 'connected') {
        isConnected = true;
        await media.handleConnect?.();
      }
      const isFlowing = isConnected ? media.handleStats(stats) : undefined;
      if (isFlowing !== undefined) onFlowSample(isFlowing);
    }
  }
}
