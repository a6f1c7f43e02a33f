import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VoiceNotePlayer } from '#features/media';
import { Button, confirmAction, Screen, Text } from '#shared/components';
import type { DraftItem } from '../services/draft';

interface ListeningStepProps {
  item: DraftItem;
  header: ReactNode;
  onDiscard: () => void;
  onNext: () => void;
}

export function ListeningStep({
  item,
  header,
  onDiscard,
  onNext,
}: ListeningStepProps): ReactElement {
  const { t } = useTranslation('composer');

  async function confirmNewRecording(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('voice.againTitle'),
      message: t('voice.againMessage'),
      confirmLabel: t('voice.again'),
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  const footer = (
    <>
      <Button label={t('next')} onPress={onNext} />
      <Button
        label={t('voice.again')}
        icon="refresh"
        variant="glass"
        onPress={confirmNewRecording}
      />
    </>
  );

  return (
    <Screen isScrollable header={header} footer={footer}>
      <View className="grow justify-center gap-6">
        <Text role="heading" aria-level={2} variant="title" className="text-center">
          {t('voice.review')}
        </Text>
        <VoiceNotePlayer
          url={item.uri}
          durationSec={item.durationSec}
          waveform={item.waveform ?? null}
        />
      </View>
    </Screen>
  );
}
