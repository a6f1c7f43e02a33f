// Runs in Chromium: the app's stream client without the app. StreamPage drives it.
import { playStream, publishStream } from '#shared/streaming';
import { rtc as browserRtc } from '../../../dev/browser/device/rtc';
import {
  addTimeMarks,
  attachVideo,
  watchAudioDelay,
  watchFrames,
  watchVideoDelay,
} from './timeMarks';

const CAMERA = { width: 1280, height: 720, frameRate: 30 };

const events = [];
let peerConnection: RTCPeerConnection;
let client: { close(): void };

function recordEvent(type: string, value?: unknown): void {
  events.push({ type, value, atMs: Date.now() });
}

class ReroutedPeerConnection extends RTCPeerConnection {
  async setRemoteDescription({ type, sdp }: RTCSessionDescriptionInit) {
    return super.setRemoteDescription({ type, sdp: (await window.rerouteAnswer?.(sdp)) ?? sdp });
  }
}

/** Sends MediaMTX the large video in the relay's codec and bitrate. It refuses a second video. */
class MediaMtxPeerConnection extends RTCPeerConnection {
  addTransceiver(track: MediaStreamTrack, options: RTCRtpTransceiverInit) {
    if (options.sendEncodings[0].scaleResolutionDownBy)
      return new RTCPeerConnection().addTransceiver(track.kind);
    const transceiver = super.addTransceiver(track, options);
    const { codecs } = RTCRtpSender.getCapabilities(track.kind);
    transceiver.setCodecPreferences(
      codecs.filter(({ mimeType }) => /opus|H264|rtx/.test(mimeType)),
    );
    return transceiver;
  }

  setRemoteDescription({ type, sdp }: RTCSessionDescriptionInit) {
    const bitrateParameters = 'x-google-start-bitrate=1500;x-google-min-bitrate=1500';
    return super.setRemoteDescription({
      type,
      sdp: sdp.replaceAll('packetization-mode', `${bitrateParameters};$&`),
    });
  }
}

function createClientOptions(PeerConnection = ReroutedPeerConnection) {
  function createPeerConnection(configuration: RTCConfiguration) {
    peerConnection = new PeerConnection(configuration);
    return peerConnection;
  }
  return {
    rtc: { ...browserRtc, createPeerConnection },
    requestGrant: () => window.requestGrant(),
    onStateChange: state => recordEvent('state', state),
  };
}

window.streamPage = {
  async publish({ mode = 'video', camera = CAMERA, hasTimeMarks = false, isMediaMtx = false }) {
    const audio = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };
    const localStream = await navigator.mediaDevices.getUserMedia({
      audio,
      video: mode === 'video' && camera,
    });
    client = publishStream({
      ...createClientOptions(isMediaMtx ? MediaMtxPeerConnection : ReroutedPeerConnection),
      localStream: hasTimeMarks ? addTimeMarks(localStream) : localStream,
      onSpeakingChange: isSpeaking => recordEvent('speaking', isSpeaking),
    });
  },

  play({ mode = 'video', hasTimeMarks = false }) {
    events.length = 0;
    recordEvent('start');
    client = playStream({
      ...createClientOptions(),
      mode,
      onSpeakingSeatsChange: seats => recordEvent('speakingSeats', seats.join()),
      onStream(stream: MediaStream) {
        const video = attachVideo(stream, false);
        watchFrames(video, () => recordEvent('frame', video.videoHeight));
        if (!hasTimeMarks) return;
        watchVideoDelay(video, delayMs => recordEvent('videoDelay', delayMs));
        watchAudioDelay(stream, delayMs => recordEvent('audioDelay', delayMs));
      },
    });
  },

  closeClient() {
    client.close();
    document.body.replaceChildren();
  },

  listEvents: ({ type, sinceMs }) =>
    events.filter(event => event.type === type && event.atMs >= sinceMs),
  listStats: async () => [...(await peerConnection.getStats()).values()],
};
