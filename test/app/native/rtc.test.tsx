import { render, screen } from '@testing-library/react-native';
import { rtc } from '../../../src/native/rtc';
import { StreamAudio, StreamView } from '../../../src/native/streamViews';
import { changeAppState } from '../support/fakeAppState';
import { fakeWebRtc } from '../support/fakeWebRtc';

const VIDEO = { facingMode: 'user', width: 960, height: 540, frameRate: 24 };

function openCamera() {
  return rtc.getUserMedia({ audio: true, video: VIDEO });
}

function createRemoteAudioStream() {
  const connection = rtc.createPeerConnection({ iceServers: [] });
  const { receiver } = connection.addTransceiver('audio', { direction: 'recvonly' });
  return rtc.createStream([receiver.track]);
}

test('switchCamera changes the facing mode and keeps the format', async () => {
  const track = await rtc.switchCamera(await openCamera(), 'environment');
  expect(fakeWebRtc.mediaStreamTrackApplyConstraints).toHaveBeenCalledWith(track.id, {
    ...VIDEO,
    facingMode: 'environment',
  });
});

test('releaseStream frees the camera and the microphone', async () => {
  const stream = await openCamera();
  const trackIds = stream.getTracks().map(track => track.id);
  rtc.releaseStream(stream);
  expect(fakeWebRtc.mediaStreamTrackRelease.mock.calls.flat()).toEqual(trackIds);
});

test('only the camera stops in the background, and it restarts on return', async () => {
  const [cameraTrack] = (await openCamera()).getVideoTracks();
  changeAppState('background');
  changeAppState('active');
  expect(fakeWebRtc.mediaStreamTrackSetEnabled.mock.calls.map(call => call.slice(1))).toEqual([
    [cameraTrack.id, false],
    [cameraTrack.id, true],
  ]);
});

test('getSenderCodecs lists the native codecs', () => {
  expect(rtc.getSenderCodecs('video')).toMatchObject([{ mimeType: 'video/H264' }]);
});

test('StreamView addresses the stream by its native tag', async () => {
  const stream = await openCamera();
  render(<StreamView stream={stream} mirrored testID="view" />);
  expect(screen.getByTestId('view').props).toMatchObject({ streamURL: stream.id, mirror: true });
});

test('remote sound stops when StreamAudio unmounts', () => {
  const stream = createRemoteAudioStream();
  render(<StreamAudio stream={stream} />).unmount();
  const [track] = stream.getAudioTracks();
  expect(fakeWebRtc.mediaStreamTrackSetEnabled.mock.lastCall.slice(1)).toEqual([track.id, false]);
});
