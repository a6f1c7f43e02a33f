import {
  mediaDevices,
  MediaStream,
  RTCPeerConnection,
  RTCRtpReceiver,
  RTCRtpSender,
  type MediaStreamTrack,
} from 'react-native-webrtc';
import type { Rtc, Unsubscribe } from '#shared/device';
import { subscribeToBackground } from './backgroundState';

const unsubscribersByStream = new WeakMap<MediaStream, Unsubscribe>();

export const rtc: Rtc = {
  createPeerConnection: configuration => new RTCPeerConnection(configuration),
  createStream: (tracks: MediaStreamTrack[]) => new MediaStream(tracks),
  getSenderCodecs: kind => RTCRtpSender.getCapabilities(kind).codecs,
  getReceiverCodecs: kind => RTCRtpReceiver.getCapabilities(kind).codecs,

  async getUserMedia(constraints) {
    const stream = await mediaDevices.getUserMedia(constraints);
    // Android disconnects a background app's camera, and only enabling the track reopens it.
    const unsubscribe = subscribeToBackground(isInBackground => {
      for (const track of stream.getVideoTracks()) track.enabled = !isInBackground;
    });
    unsubscribersByStream.set(stream, unsubscribe);
    return stream;
  },

  async switchCamera(stream: MediaStream, facingMode) {
    const [track] = stream.getVideoTracks();
    if (!track) throw new Error('switchCamera needs a stream with a video track.');
    await track.applyConstraints({ ...track.getConstraints(), facingMode });
    return track;
  },

  releaseStream(stream: MediaStream) {
    unsubscribersByStream.get(stream)?.();
    stream.release();
  },
};
