import type { TemporaryFile } from './files';

export const RECORDING_SAMPLE_INTERVAL_MS = 100;

const SILENCE_DECIBELS = -55;

export interface RecordingSample {
  elapsedSec: number;
  /** Loudness from 0 (silence) to 1 (full scale). */
  level: number;
}

export interface Recording extends TemporaryFile {
  durationSec: number;
}

export interface ActiveRecording {
  stop(): Promise<Recording>;
  /** Stops and deletes the recording. */
  cancel(): Promise<void>;
}

export class CallActiveError extends Error {
  override readonly name = 'CallActiveError';
}

export interface VoiceRecorder {
  /**
   * Needs the microphone permission. Only one recording can run at a time. On phones it rejects
   * with CallActiveError during a call session, and pauses while the app is in the background.
   */
  startRecording(onSample: (sample: RecordingSample) => void): Promise<ActiveRecording>;
}

/** Maps dBFS to a `RecordingSample.level`. */
export function convertDecibelsToLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}
