import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '#shared/components';
import { formatNumber } from '#shared/format';
import { useCurrentUser } from '#shared/session';
import { colors } from '#shared/theme';
import { Coin } from './artwork/Coin';
import { Glow } from './artwork/effects';

export function BalanceCard({ requiredCoins = 0 }: { requiredCoins?: number }): ReactElement {
  const { t } = useTranslation('coins');
  const { coinBalance } = useCurrentUser();
  const missingCoins = requiredCoins - coinBalance;

  return (
    <Card padding="none" className="flex-row items-center gap-4 p-5">
      <View className="items-center justify-center">
        <View className="absolute opacity-40">
          <Glow size={220} color={colors.coin} />
        </View>
        <View>
          <Coin size={64} />
        </View>
      </View>
      <View className="flex-1">
        <View accessible role="group" aria-label={t('balance', { count: coinBalance })}>
          <Text variant="overline" color="secondary">
            {t('wallet.balance')}
          </Text>
          <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {formatNumber(coinBalance)}
          </Text>
        </View>
        <Text variant="caption" color={missingCoins > 0 ? 'coin' : 'secondary'}>
          {missingCoins > 0 ? t('missingCoins', { count: missingCoins }) : t('wallet.purpose')}
        </Text>
      </View>
    </Card>
  );
}
