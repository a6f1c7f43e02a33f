import { PeerConnection, type Track, Video } from 'node-datachannel';
import { parse } from 'sdp-transform';
import type { MediaEndpoint } from './mediaEndpoint';
import { type LocalTransport, writeDescription } from './sdp/answer';
import { InvalidOfferError, readTransportParameters, type TransportParameters } from './sdp/offer';

const MID = '0';
const PAYLOAD_TYPE = 96;

export interface TransportListener {
  onOpen(): void;
  onPacket(packet: Buffer): void;
  onClose(): void;
}

function writeTransportOffer(parameters: TransportParameters): string {
  return writeDescription([
    {
      ...parameters,
      // As the DTLS server, the relay selects the SRTP cipher: AES-GCM, which costs the least CPU.
      setup: parameters.setup === 'actpass' ? 'active' : parameters.setup,
      type: 'video',
      mid: MID,
      port: 9,
      protocol: 'UDP/TLS/RTP/SAVPF',
      direction: 'sendrecv',
      payloads: String(PAYLOAD_TYPE),
      rtp: [{ payload: PAYLOAD_TYPE, codec: 'VP8', rate: 90_000 }],
      fmtp: [],
    },
  ]);
}

/**
 * ICE, DTLS and SRTP for one peer.
 *
 * libdatachannel passes every packet of a connection to its track when there is only one, so it
 * is given a single media section that stands for the whole bundle. The peer's SDP and RTCP are
 * then never parsed by native code, and a viewer costs one track however many seats it plays.
 */
export class SrtpTransport {
  readonly local: LocalTransport;
  private readonly connection: PeerConnection;
  private readonly track: Track;

  constructor(endpoint: MediaEndpoint, remote: TransportParameters, listener: TransportListener) {
    this.connection = new PeerConnection('relay', {
      iceServers: [],
      bindAddress: endpoint.bindAddress,
      portRangeBegin: endpoint.port,
      portRangeEnd: endpoint.port,
      enableIceUdpMux: true,
      disableAutoNegotiation: true,
      forceMediaTransport: true,
    });
    // The binding frees a connection and a track only from their state and close callbacks.
    this.connection.onStateChange(state => {
      if (state !== 'connecting' && state !== 'connected') listener.onClose();
    });
    const media = new Video(MID, 'SendRecv');
    media.addVP8Codec(PAYLOAD_TYPE);
    this.track = this.connection.addTrack(media);
    this.track.onOpen(() => listener.onOpen());
    this.track.onMessage(packet => listener.onPacket(packet));
    this.track.onClosed(() => listener.onClose());

    try {
      this.connection.setRemoteDescription(writeTransportOffer(remote), 'offer');
      this.connection.setLocalDescription('answer');
      this.local = {
        parameters: readTransportParameters(parse(this.connection.localDescription()?.sdp ?? '')),
        addresses: endpoint.publicAddresses,
        port: endpoint.port,
      };
    } catch (cause) {
      this.close();
      throw new InvalidOfferError('The ICE or DTLS parameters of the offer are invalid.', {
        cause,
      });
    }
  }

  /** Copies `packet` before returning, so the caller may reuse the buffer. */
  send(packet: Buffer): void {
    try {
      this.track.sendMessageBinary(packet);
    } catch {
      // A native thread closed the track, and its close callback is already queued.
    }
  }

  close(): void {
    this.track.close();
    this.connection.close();
  }
}
