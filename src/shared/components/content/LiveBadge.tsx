import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pulse } from '../primitives/Pulse';
import { Text } from '../primitives/Text';

export function LiveBadge({ className }: { className?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className={clsx(
        'flex-row items-center gap-1.5 rounded-full border border-live-soft bg-scrim px-2.5 py-1',
        className,
      )}
    >
      <Pulse>
        <View className="h-1.5 w-1.5 rounded-full bg-live" />
      </Pulse>
      <Text variant="overline" color="live">
        {t('states.live')}
      </Text>
    </View>
  );
}
