import type { AppFeature } from '#shared/feature';
import { NetworkTypeObserver } from './hooks/useVideoUrl';
import { PermissionExplanationScreen } from './screens/PermissionExplanationScreen';

export { LoadFailureOverlay } from './components/LoadFailureOverlay';
export { MediaImage } from './components/MediaImage';
export { RecordingWaveform } from './components/RecordingWaveform';
export { SeekTrack } from './components/SeekTrack';
export { buildTimeSliderProps } from './components/timeSliderProps';
export { VideoPlayer } from './components/VideoPlayer';
export { VoiceNotePlayer } from './components/VoiceNotePlayer';
export { VoiceRecorderBar } from './components/VoiceRecorderBar';
export { Waveform } from './components/Waveform';
export { useExclusivePlayback } from './hooks/useExclusivePlayback';
export { useStoredFileUri } from './hooks/useStoredFileUri';
export * from './hooks/useVoiceRecorder';
export { getAspectRatio } from './services/geometry';
export { ensurePermissions } from './services/permissionGate';
export * from './services/pickers';
export type { UploadCheckpoint } from './services/resumableUpload';
export * from './services/uploads';

export const mediaFeature: AppFeature = {
  screens: {
    PermissionExplanation: {
      getComponent: () => PermissionExplanationScreen,
      presentation: 'modal',
    },
  },
  Runtime: NetworkTypeObserver,
};
