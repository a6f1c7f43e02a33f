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
let localStream: MediaStream;

function recordEvent(type: string, value?: unknown): void {
  events.push({ type, value, atMs: Date.now() });
}

/** `hasSingleVideo` leaves out the small video, for WHIP servers that refuse a second one. */
function createClientOptions({ hasSingleVideo = false } = {}) {
  function createPeerConnection(configuration: RTCConfiguration) {
    peerConnection = new (class extends RTCPeerConnection {
      async setRemoteDescription({ type, sdp }: RTCSessionDescriptionInit) {
        return super.setRemoteDescription({
          type,
          sdp: (await window.rerouteAnswer?.(sdp)) ?? sdp,
        });
      }

      addTransceiver(source, options: RTCRtpTransceiverInit) {
        const isOmitted = hasSingleVideo && options.sendEncodings[0].scaleResolutionDownBy;
        return isOmitted
          ? new RTCPeerConnection().addTransceiver(source, options)
          : super.addTransceiver(source, options);
      }
    })(configuration);
    return peerConnection;
  }
  return {
    rtc: { ...browserRtc, createPeerConnection },
    requestGrant: () => window.requestGrant(),
    onStateChange: state => recordEvent('state', state),
  };
}

window.streamPage = {
  async publish({ mode = 'video', camera = CAMERA, hasTimeMarks = false, hasSingleVideo = false }) {
    const audio = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };
    localStream = await navigator.mediaDevices.getUserMedia({
      audio,
      video: mode === 'video' && camera,
    });
    client = publishStream({
      ...createClientOptions({ hasSingleVideo }),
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
