import type { StreamGrant } from '@afterglow/contract/streaming';
// Not #shared/device: its index would bring React Native's types into the console.
import type { Rtc } from '../device/rtc';

export type StreamRtc = Pick<Rtc, 'createPeerConnection' | 'createStream'>;

/**
 * - `reconnecting`: the link or the relay dropped, or the host's media stopped.
 * - `full`: the room has no capacity. The client keeps retrying.
 * - `replaced`: the same account publishes from another device. Final.
 * - `unsupported`: the device and the room have no codec in common. Final.
 * - `closed`: `requestGrant` resolved with null. Final.
 */
export type StreamState =
  'connecting' | 'connected' | 'reconnecting' | 'full' | 'replaced' | 'unsupported' | 'closed';

export interface StreamOptions {
  rtc: StreamRtc;
  initialGrant?: StreamGrant;
  /** Called before each further attempt. Resolving with null stops the stream; rejecting retries. */
  requestGrant(): Promise<StreamGrant | null>;
  /** Not called for the initial state, `connecting`, nor after `close`. */
  onStateChange(state: StreamState): void;
}
