import BlobUtil from 'react-native-blob-util';
import { Sound } from 'react-native-nitro-sound';
import { v4 as createUuid } from 'uuid';
import {
  convertDecibelsToLevel,
  RECORDING_SAMPLE_INTERVAL_MS,
  type VoiceRecorder,
} from '#shared/device';
import { useAudioSessionStore } from './audioSessionStore';
import { convertPathToUri, getCachePath } from './filePaths';

function releaseRecorder(): void {
  Sound.removeRecordBackListener();
  useAudioSessionStore.setState({ isRecording: false });
}

export const voiceRecorder: VoiceRecorder = {
  async startRecording(onSample) {
    const path = getCachePath(`voice-${createUuid()}.m4a`);
    let elapsedSec = 0;

    useAudioSessionStore.setState({ isRecording: true });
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

    return {
      async stop() {
        await Sound.stopRecorder().finally(releaseRecorder);
        return { uri: convertPathToUri(path), mimeType: 'audio/mp4', durationSec: elapsedSec };
      },
      async cancel() {
        // Android rejects a stop that comes before the first encoded frame.
        await Sound.stopRecorder().then(releaseRecorder, releaseRecorder);
        await BlobUtil.fs.unlink(path);
      },
    };
  },
};
