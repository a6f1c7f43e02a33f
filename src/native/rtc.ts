import {
  mediaDevices,
  MediaStream,
  RTCPeerConnection,
  RTCRtpReceiver,
  RTCRtpSender,
  type MediaStreamTrack,
} from 'react-native-webrtc';
import type { Rtc } from '#shared/device';

export const rtc: Rtc = {
  createPeerConnection: configuration => new RTCPeerConnection(configuration),
  createStream: (tracks: MediaStreamTrack[]) => new MediaStream(tracks),
  getSenderCodecs: kind => RTCRtpSender.getCapabilities(kind).codecs,
  getReceiverCodecs: kind => RTCRtpReceiver.getCapabilities(kind).codecs,
  getUserMedia: constraints => mediaDevices.getUserMedia(constraints),

  async switchCamera(stream: MediaStream, facingMode) {
    const [track] = stream.getVideoTracks();
    if (!track) throw new Error('switchCamera needs a stream with a video track.');
    await track.applyConstraints({ ...track.getConstraints(), facingMode });
    return track;
  },

  releaseStream: (stream: MediaStream) => stream.release(),
};
