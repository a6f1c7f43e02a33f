/** The subset of WebRTC that react-native-webrtc and browsers implement alike. */

export type RtcMediaKind = 'audio' | 'video';
export type CameraFacing = 'user' | 'environment';
export type RtcConnectionState =
  'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';

export interface RtcTrack {
  readonly id: string;
  readonly kind: string;
  enabled: boolean;
  stop(): void;
}

export interface RtcStream {
  readonly id: string;
  getTracks(): RtcTrack[];
  getAudioTracks(): RtcTrack[];
  getVideoTracks(): RtcTrack[];
}

export interface RtcCodec {
  readonly mimeType: string;
}

export interface RtcEncoding {
  active?: boolean;
  maxBitrate?: number | null;
  scaleResolutionDownBy?: number | null;
}

export interface RtcSendParameters {
  encodings: RtcEncoding[];
  degradationPreference?: string | null;
}

export interface RtcStats {
  id: string;
  type: string;
  [field: string]: unknown;
}

export interface RtcStatsReport {
  forEach(callback: (stats: RtcStats) => void): void;
}

export interface RtcSender {
  readonly track: RtcTrack | null;
  replaceTrack(track: RtcTrack | null): Promise<void>;
  getParameters(): RtcSendParameters;
  /** Takes the object from `getParameters`, modified in place. */
  setParameters(parameters: RtcSendParameters): Promise<void>;
}

interface RtcReceiver {
  /** On phones it can be null until the remote description is set. */
  readonly track: RtcTrack | null;
}

export interface RtcTransceiver {
  readonly mid: string | null;
  readonly sender: RtcSender;
  readonly receiver: RtcReceiver;
  /** Takes objects from `Rtc.getSenderCodecs` or `Rtc.getReceiverCodecs`. */
  setCodecPreferences(codecs: RtcCodec[]): void;
}

export interface RtcTransceiverOptions {
  direction?: 'sendonly' | 'recvonly' | 'sendrecv' | 'inactive' | 'stopped';
  streams?: RtcStream[];
  sendEncodings?: RtcEncoding[];
}

export interface RtcDescription {
  readonly type?: string | null;
  readonly sdp?: string;
}

export interface RtcPeerConnection {
  readonly connectionState: RtcConnectionState;
  readonly localDescription: { readonly sdp: string } | null;
  addTransceiver(source: RtcTrack | string, options?: RtcTransceiverOptions): RtcTransceiver;
  createOffer(): Promise<RtcDescription>;
  setLocalDescription(description?: RtcDescription): Promise<void>;
  setRemoteDescription(description: RtcDescription): Promise<void>;
  getStats(): Promise<RtcStatsReport>;
  addEventListener(type: RtcEventType, listener: () => void): void;
  removeEventListener(type: RtcEventType, listener: () => void): void;
  close(): void;
}

/** Events carry no payload here: read the connection's state or transceivers. */
export type RtcEventType = 'connectionstatechange' | 'track';

export interface RtcConfiguration {
  iceServers?: { urls: string | string[]; username?: string; credential?: string }[];
  bundlePolicy?: 'balanced' | 'max-compat' | 'max-bundle';
}

export interface RtcMediaConstraints {
  audio: boolean;
  video: false | { facingMode: CameraFacing; width: number; height: number; frameRate: number };
}

export interface Rtc {
  createPeerConnection(configuration: RtcConfiguration): RtcPeerConnection;
  createStream(tracks: RtcTrack[]): RtcStream;
  getSenderCodecs(kind: RtcMediaKind): RtcCodec[];
  getReceiverCodecs(kind: RtcMediaKind): RtcCodec[];
  /** Needs the permissions for the requested kinds. */
  getUserMedia(constraints: RtcMediaConstraints): Promise<RtcStream>;
  /** Resolves to the stream's video track, which may be a new one: pass it to `replaceTrack`. */
  switchCamera(stream: RtcStream, facing: CameraFacing): Promise<RtcTrack>;
  /** Frees a stream and its tracks. On phones, `track.stop()` alone keeps the capturer allocated. */
  releaseStream(stream: RtcStream): void;
}
