import type { RtcEncoding, RtcPeerConnection, RtcSender, RtcStream, RtcTrack } from '../device/rtc';
import { ReconnectingStream } from './reconnectingStream';
import { SpeechDetector } from './speechDetector';
import type { MediaHandler } from './streamSession';
import type { StreamOptions } from './types';

const AUDIO_ENCODING = { active: true };
const LARGE_VIDEO_ENCODING = { active: true, maxBitrate: 1_500_000 };
// Together with the sound it fits a 500 kbit/s link. No frame rate is set, because a sender's
// limit applies to the camera track, and so to the large video as well.
const SMALL_VIDEO_ENCODING = { active: true, maxBitrate: 250_000, scaleResolutionDownBy: 3 };

interface PublishStreamOptions extends StreamOptions {
  /** The caller keeps ownership of its tracks. */
  localStream: RtcStream;
  onSpeakingChange?(isSpeaking: boolean): void;
}

export interface StreamPublisher {
  /** Replaces the track of the same kind, now and for later reconnects. */
  replaceTrack(track: RtcTrack): Promise<void>;
  close(): void;
}

async function setDegradationPreference(
  sender: RtcSender | undefined,
  preference: 'maintain-resolution' | 'maintain-framerate',
): Promise<void> {
  if (!sender) return;
  const parameters = sender.getParameters();
  parameters.degradationPreference = preference;
  await sender.setParameters(parameters);
}

/**
 * Publishes through WHIP. The small video is a second transceiver rather than a simulcast layer,
 * which the phones' hardware H.264 encoders do not produce.
 */
export function publishStream(options: PublishStreamOptions): StreamPublisher {
  const { localStream } = options;
  const tracksByKind = new Map(localStream.getTracks().map(track => [track.kind, track]));
  let senders: { kind: string; sender: RtcSender }[] = [];

  function addSender(
    peerConnection: RtcPeerConnection,
    kind: string,
    encoding: RtcEncoding,
  ): RtcSender | undefined {
    const track = tracksByKind.get(kind);
    if (!track) return undefined;
    const { sender } = peerConnection.addTransceiver(track, {
      direction: 'sendonly',
      streams: [localStream],
      sendEncodings: [encoding],
    });
    senders.push({ kind, sender });
    return sender;
  }

  function attachSenders(peerConnection: RtcPeerConnection): MediaHandler {
    senders = [];
    addSender(peerConnection, 'audio', AUDIO_ENCODING);
    const largeVideoSender = addSender(peerConnection, 'video', LARGE_VIDEO_ENCODING);
    const smallVideoSender = addSender(peerConnection, 'video', SMALL_VIDEO_ENCODING);
    const speech = new SpeechDetector();

    return {
      // An encoder adapts by scaling the track that both share. Only the large one may, and only
      // once connected: before that it assumes a bitrate too low for 720p.
      handleOffer: () =>
        Promise.all([
          setDegradationPreference(largeVideoSender, 'maintain-resolution'),
          setDegradationPreference(smallVideoSender, 'maintain-resolution'),
        ]),
      handleConnect: () => setDegradationPreference(largeVideoSender, 'maintain-framerate'),
      handleStats({ microphone }) {
        if (speech.recordSample(microphone)) options.onSpeakingChange?.(speech.isSpeaking);
        return true;
      },
      handleClose() {
        senders = [];
        if (speech.isSpeaking) options.onSpeakingChange?.(false);
      },
    };
  }

  const stream = new ReconnectingStream(options, attachSenders);
  return {
    async replaceTrack(track) {
      tracksByKind.set(track.kind, track);
      await Promise.all(
        senders
          .filter(({ kind }) => kind === track.kind)
          .map(({ sender }) => sender.replaceTrack(track)),
      );
    },
    close: () => stream.close(),
  };
}
