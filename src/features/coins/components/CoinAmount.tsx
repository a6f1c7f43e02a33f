import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '#shared/components';
import { formatNumber } from '#shared/format';
import { typography, type TextVariant } from '#shared/theme';
import { Coin } from './artwork/Coin';

interface CoinAmountProps {
  coins: number;
  /** What a screen reader announces. Omit it inside a control that has its own label. */
  label?: string;
  variant?: TextVariant;
}

export function CoinAmount({ coins, label, variant = 'label' }: CoinAmountProps): ReactElement {
  return (
    <View
      accessible={label !== undefined}
      role="group"
      aria-label={label}
      className="flex-row items-center gap-1.5"
    >
      <Coin size={typography[variant].fontSize} />
      <Text variant={variant} color="coin">
        {formatNumber(coins)}
      </Text>
    </View>
  );
}
