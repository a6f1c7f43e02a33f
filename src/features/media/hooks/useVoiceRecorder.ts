import { computePeaks, MAX_DURATION_SEC, WAVEFORM_PEAK_COUNT } from '@afterglow/contract/media';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, triggerHaptic } from '#shared/components';
import {
  CallActiveError,
  getDevice,
  type ActiveRecording,
  type Recording,
  type RecordingSample,
} from '#shared/device';
import { ensurePermissions } from '../services/permissionGate';
import { useExclusivePlayback } from './useExclusivePlayback';

const MIN_DURATION_SEC = 0.5;
// Stopping takes a moment, and the file must not exceed the limit.
const AUTO_STOP_SEC = MAX_DURATION_SEC.voice - 0.5;

export interface VoiceRecording extends Recording {
  waveform: number[];
}

export interface VoiceRecorderController {
  isRecording: boolean;
  elapsedSec: number;
  /** One loudness from 0 to 1 per sample, oldest first. */
  levels: number[];
  start: () => Promise<void>;
  stop: () => Promise<void>;
  cancel: () => void;
}

/** `onRecorded` runs after `stop`, and when the recording reaches the duration limit. */
export function useVoiceRecorder(
  onRecorded: (recording: VoiceRecording) => void,
): VoiceRecorderController {
  const { t } = useTranslation('media');
  const recordingRef = useRef<Promise<ActiveRecording> | null>(null);
  const [samples, setSamples] = useState<RecordingSample[] | null>(null);
  const isRecording = samples !== null;
  const levels = samples?.map(sample => sample.level) ?? [];
  const elapsedSec = samples?.at(-1)?.elapsedSec ?? 0;

  function takeRecording(): Promise<ActiveRecording> | null {
    const recording = recordingRef.current;
    recordingRef.current = null;
    setSamples(null);
    return recording;
  }

  function showFailure(error: unknown): void {
    const messageKey = error instanceof CallActiveError ? 'recorder.inLive' : 'recorder.failed';
    showToast(t(messageKey), { kind: 'error' });
  }

  async function start(): Promise<void> {
    if (!(await ensurePermissions(['microphone'])) || recordingRef.current) return;
    triggerHaptic('impact');
    setSamples([]);
    recordingRef.current = getDevice().voiceRecorder.startRecording(sample =>
      setSamples(current => current && [...current, sample]),
    );
    await recordingRef.current.catch((error: unknown) => {
      if (takeRecording()) showFailure(error);
    });
  }

  async function stop(): Promise<void> {
    const recording = await takeRecording()
      ?.then(active => active.stop())
      .catch(showFailure);
    if (!recording) return;
    if (recording.durationSec < MIN_DURATION_SEC)
      return showToast(t('recorder.tooShort'), { kind: 'info' });
    onRecorded({ ...recording, waveform: computePeaks(levels, WAVEFORM_PEAK_COUNT) });
  }

  function cancel(): void {
    void takeRecording()
      ?.then(active => active.cancel())
      .catch(showFailure);
  }

  // Silences the players, whose sound the microphone would pick up.
  useExclusivePlayback(isRecording);

  const stopAtLimit = useEffectEvent(stop);
  const hasReachedLimit = elapsedSec >= AUTO_STOP_SEC;
  useEffect(() => {
    if (hasReachedLimit) void stopAtLimit();
  }, [hasReachedLimit]);

  const cancelOnUnmount = useEffectEvent(cancel);
  useEffect(() => () => cancelOnUnmount(), []);

  return { isRecording, elapsedSec, levels, start, stop, cancel };
}
