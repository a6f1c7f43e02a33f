import { useAudioSessionStore } from '../../../src/native/audioSessionStore';
import { voiceRecorder } from '../../../src/native/voiceRecorder';
import { changeAppState } from '../support/fakeAppState';
import { fakeDisk } from '../support/fakeBlobUtil';
import { nativeModules } from '../support/nativeModules';

const { InCallManager, Sound } = nativeModules;

function emitSample(sample) {
  Sound.addRecordBackListener.mock.lastCall[0](sample);
}

test.each([
  [-160, 0],
  [-27.5, 0.5],
  [0, 1],
  [undefined, 0],
])('converts a metering of %p dB to level %p', async (currentMetering, level) => {
  const onSample = jest.fn();
  await voiceRecorder.startRecording(onSample);
  emitSample({ currentPosition: 1500, currentMetering });
  expect(onSample).toHaveBeenCalledWith({ elapsedSec: 1.5, level });
});

test('stop returns the file and its duration in seconds', async () => {
  const recording = await voiceRecorder.startRecording(jest.fn());
  emitSample({ currentPosition: 4200 });
  expect(await recording.stop()).toEqual({
    uri: `file://${Sound.startRecorder.mock.lastCall[0]}`,
    mimeType: 'audio/mp4',
    durationSec: 4.2,
  });
});

test('cancel deletes the file even if the recorder fails to stop', async () => {
  const recording = await voiceRecorder.startRecording(jest.fn());
  fakeDisk.set(Sound.startRecorder.mock.lastCall[0], 'audio');
  Sound.stopRecorder.mockRejectedValueOnce(new Error('stop failed.'));
  await recording.cancel();
  expect(fakeDisk.size).toBe(0);
});

test('a failed start releases the audio session', async () => {
  Sound.startRecorder.mockRejectedValueOnce(new Error('Recording permission denied'));
  await expect(voiceRecorder.startRecording(jest.fn())).rejects.toThrow('permission denied');
  expect(useAudioSessionStore.getState().isRecording).toBe(false);
});

test('the screen stays on only while recording', async () => {
  const recording = await voiceRecorder.startRecording(jest.fn());
  await recording.stop();
  expect(InCallManager.setKeepScreenOn.mock.calls).toEqual([[true], [false]]);
});

test('recording pauses in the background and resumes on return', async () => {
  await voiceRecorder.startRecording(jest.fn());
  ['inactive', 'background', 'active'].forEach(changeAppState);
  expect(Sound.pauseRecorder).toHaveBeenCalledTimes(1);
  expect(Sound.resumeRecorder).toHaveBeenCalledTimes(1);
});

test('a stopped recording ignores the background', async () => {
  const recording = await voiceRecorder.startRecording(jest.fn());
  await recording.stop();
  changeAppState('background');
  expect(Sound.pauseRecorder).not.toHaveBeenCalled();
});
