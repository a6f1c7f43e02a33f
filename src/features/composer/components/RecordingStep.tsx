import { MAX_DURATION_SEC } from '@afterglow/contract/media';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RecordingWaveform, useVoiceRecorder, type VoiceRecording } from '#features/media';
import {
  Gradient,
  Icon,
  Screen,
  Text,
  Touchable,
  useDiscardConfirmation,
} from '#shared/components';
import { formatDuration } from '#shared/format';

export function RecordingStep({
  header,
  onRecorded,
}: {
  header: ReactNode;
  onRecorded: (recording: VoiceRecording) => void;
}): ReactElement {
  const { t } = useTranslation('composer');
  const { isRecording, elapsedSec, levels, start, stop } = useVoiceRecorder(onRecorded);
  useDiscardConfirmation(isRecording);

  const footer = (
    <View className="items-center gap-3 pb-4">
      <Touchable
        aria-label={t(isRecording ? 'voice.stop' : 'voice.start')}
        className="rounded-full bg-accent-soft p-2"
        onPress={isRecording ? stop : start}
      >
        <View className="h-20 w-20 items-center justify-center overflow-hidden rounded-full">
          <Gradient />
          <Icon name={isRecording ? 'stop' : 'mic'} size={34} color="onAccent" />
        </View>
      </Touchable>
      <Text variant="caption" color="muted">
        {t(isRecording ? 'voice.stopHint' : 'voice.startHint')}
      </Text>
    </View>
  );

  return (
    <Screen isScrollable header={header} footer={footer}>
      <View className="grow items-center justify-center gap-8">
        <View className="items-center gap-1">
          <Text variant="overline" color={isRecording ? 'danger' : 'muted'}>
            {t(isRecording ? 'voice.recording' : 'voice.ready')}
          </Text>
          <Text role="timer" variant="display" style={{ fontVariant: ['tabular-nums'] }}>
            {formatDuration(elapsedSec)}
          </Text>
          <Text variant="caption" color="muted">
            {t('voice.remaining', {
              duration: formatDuration(MAX_DURATION_SEC.voice - Math.floor(elapsedSec)),
            })}
          </Text>
        </View>
        <RecordingWaveform levels={levels} height={128} />
      </View>
    </Screen>
  );
}
