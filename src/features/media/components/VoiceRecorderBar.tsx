import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text } from '#shared/components';
import { formatDuration } from '#shared/format';
import type { VoiceRecorderController } from '../hooks/useVoiceRecorder';
import { RecordingWaveform } from './RecordingWaveform';

/** Replaces a chat's input row while a voice message is being recorded. */
export function VoiceRecorderBar({
  recorder,
}: {
  recorder: VoiceRecorderController;
}): ReactElement {
  const { t } = useTranslation('media');
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="trash-outline"
        label={t('recorder.cancel')}
        color="danger"
        onPress={recorder.cancel}
      />
      <View className="min-h-touch flex-1 flex-row items-center gap-2 rounded-full bg-glass px-4">
        <View className="h-2 w-2 rounded-full bg-danger" />
        <Text role="timer" variant="label" style={{ fontVariant: ['tabular-nums'] }}>
          {formatDuration(recorder.elapsedSec)}
        </Text>
        <View className="flex-1">
          <RecordingWaveform levels={recorder.levels} height={28} />
        </View>
      </View>
      <IconButton
        icon="arrow-up"
        label={t('recorder.send')}
        variant="gradient"
        onPress={recorder.stop}
      />
    </View>
  );
}
