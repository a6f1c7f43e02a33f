import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Spinner, Text, Touchable } from '#shared/components';
import { formatNumber } from '#shared/format';
import type { CoinPack } from '../hooks/useCoinPacks';
import { Coin } from './artwork/Coin';

interface CoinPackTileProps {
  pack: CoinPack;
  iconCount: number;
  isBuying: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function CoinPackTile({
  pack,
  iconCount,
  isBuying,
  isDisabled,
  onPress,
}: CoinPackTileProps): ReactElement {
  const { t } = useTranslation('coins');
  return (
    <Touchable
      aria-label={t('wallet.buyPack', { count: pack.coins, price: pack.displayPrice })}
      aria-busy={isBuying}
      disabled={isDisabled}
      onPress={onPress}
      className="items-center gap-1 rounded-card bg-glass p-3"
    >
      <View className="flex-row pt-1">
        {Array.from({ length: iconCount }, (_, index) => (
          <View key={index} className={clsx(index > 0 && '-ml-3')}>
            <Coin size={32} />
          </View>
        ))}
      </View>
      <Text variant="title">{formatNumber(pack.coins)}</Text>
      <View className="min-h-9 items-center justify-center self-stretch rounded-full bg-accent-soft px-2">
        {isBuying ? (
          <Spinner />
        ) : (
          <Text variant="label" color="accent">
            {pack.displayPrice}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
