import type { Rtc } from '#shared/device';

export const rtc: Rtc = {
  createPeerConnection: configuration => new RTCPeerConnection(configuration),
  createStream: (tracks: MediaStreamTrack[]) => new MediaStream(tracks),
  getSenderCodecs: kind => RTCRtpSender.getCapabilities(kind)?.codecs ?? [],
  getReceiverCodecs: kind => RTCRtpReceiver.getCapabilities(kind)?.codecs ?? [],
  getUserMedia: constraints => navigator.mediaDevices.getUserMedia(constraints),

  async switchCamera(stream: MediaStream, facingMode) {
    const [previousTrack] = stream.getVideoTracks();
    if (!previousTrack) throw new Error('switchCamera needs a stream with a video track.');
    const nextStream = await navigator.mediaDevices.getUserMedia({
      video: { ...previousTrack.getConstraints(), facingMode },
    });
    const [nextTrack] = nextStream.getVideoTracks() as [MediaStreamTrack];
    stream.addTrack(nextTrack);
    stream.removeTrack(previousTrack);
    previousTrack.stop();
    return nextTrack;
  },

  releaseStream: stream => stream.getTracks().forEach(track => track.stop()),
};
