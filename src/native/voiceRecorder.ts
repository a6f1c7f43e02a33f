import BlobUtil from 'react-native-blob-util';
import InCallManager from 'react-native-incall-manager';
import { Sound } from 'react-native-nitro-sound';
import { v4 as createUuid } from 'uuid';
import {
  CallActiveError,
  convertDecibelsToLevel,
  RECORDING_SAMPLE_INTERVAL_MS,
  type VoiceRecorder,
} from '#shared/device';
import { useAudioSessionStore } from './audioSessionStore';
import { subscribeToBackground } from './backgroundState';
import { convertPathToUri, getCachePath } from './filePaths';

function releaseRecorder(): void {
  Sound.removeRecordBackListener();
  useAudioSessionStore.setState({ isRecording: false });
  InCallManager.setKeepScreenOn(useAudioSessionStore.getState().isCallActive);
}

// In the background Android would record silence, and iOS would keep listening.
function setRecorderPaused(isPaused: boolean): void {
  // iOS rejects when an interruption, such as a phone call, has already paused the recorder.
  (isPaused ? Sound.pauseRecorder() : Sound.resumeRecorder()).catch(() => undefined);
}

export const voiceRecorder: VoiceRecorder = {
  async startRecording(onSample) {
    // The recorder deactivates iOS's shared audio session, which would silence the room.
    if (useAudioSessionStore.getState().isCallActive) {
      throw new CallActiveError('Cannot record during a call session.');
    }
    const path = getCachePath(`voice-${createUuid()}.m4a`);
    let elapsedSec = 0;

    useAudioSessionStore.setState({ isRecording: true });
    InCallManager.setKeepScreenOn(true);
    Sound.setSubscriptionDuration(RECORDING_SAMPLE_INTERVAL_MS / 1000);
    Sound.addRecordBackListener(({ currentPosition, currentMetering = -Infinity }) => {
      elapsedSec = currentPosition / 1000;
      onSample({ elapsedSec, level: convertDecibelsToLevel(currentMetering) });
    });
    try {
      // 'medium' is mono AAC at 44.1 kHz. The last argument enables metering.
      await Sound.startRecorder(path, { AudioQuality: 'medium' }, true);
    } catch (error) {
      releaseRecorder();
      throw error;
    }

    const unsubscribe = subscribeToBackground(setRecorderPaused);

    return {
      async stop() {
        unsubscribe();
        await Sound.stopRecorder().finally(releaseRecorder);
        return { uri: convertPathToUri(path), mimeType: 'audio/mp4', durationSec: elapsedSec };
      },
      async cancel() {
        unsubscribe();
        // Android rejects a stop that comes before the first encoded frame.
        await Sound.stopRecorder().then(releaseRecorder, releaseRecorder);
        await BlobUtil.fs.unlink(path);
      },
    };
  },
};
