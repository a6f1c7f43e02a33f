import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text } from '#shared/components';
import { AiNotice } from './AiNotice';
import { WispAvatar } from './WispAvatar';

export function Greeting(): ReactElement {
  const { t } = useTranslation('companion');
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow px-gutter pt-2">
      <AiNotice />
      <View className="grow items-center justify-center gap-2 py-2">
        <WispAvatar size={120} />
        <Text role="heading" variant="title" className="text-center">
          {t('greeting.title')}
        </Text>
        <Text color="secondary" className="text-center">
          {t('greeting.message')}
        </Text>
      </View>
    </ScrollView>
  );
}
