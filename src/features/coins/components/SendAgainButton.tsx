import type { Gift } from '@afterglow/contract/coins';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '#shared/components';
import { useIsOnline } from '#shared/connectivity';
import { CoinAmount } from './CoinAmount';
import { getGiftDesign, getGiftName } from './giftDesigns';

const IDLE_TIMEOUT_MS = 6000;

interface SendAgainButtonProps {
  gift: Gift;
  onPress: () => void;
  onTimeout: () => void;
}

/** Floats over the room after a gift, so that repeated taps build a burst. */
export function SendAgainButton({ gift, onPress, onTimeout }: SendAgainButtonProps): ReactElement {
  const { t } = useTranslation('coins');
  const isOnline = useIsOnline();
  const [pressCount, setPressCount] = useState(0);
  const { Artwork } = getGiftDesign(gift);
  const price = t('coinCount', { count: gift.coinPrice });

  useEffect(() => {
    const idleTimer = setTimeout(onTimeout, IDLE_TIMEOUT_MS);
    return () => clearTimeout(idleTimer);
  }, [onTimeout, pressCount]);

  function handlePress(): void {
    setPressCount(pressCount + 1);
    onPress();
  }

  return (
    <View className="absolute right-3 top-1/2 mt-14">
      <Touchable
        aria-label={t('sheet.sendAgainLabel', { gift: getGiftName(gift), price })}
        disabled={!isOnline}
        onPress={handlePress}
        className="items-center rounded-card border-2 border-accent bg-surface-high px-3 py-1.5"
      >
        <Artwork size={36} />
        <Text variant="small">{t('sheet.sendAgain')}</Text>
        <CoinAmount coins={gift.coinPrice} variant="small" />
      </Touchable>
    </View>
  );
}
