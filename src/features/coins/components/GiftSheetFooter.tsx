import type { Gift } from '@afterglow/contract/coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Text, Touchable } from '#shared/components';
import { useIsOnline } from '#shared/connectivity';
import { useCurrentUser } from '#shared/session';
import { CoinAmount } from './CoinAmount';
import { getGiftName } from './giftDesigns';

interface GiftSheetFooterProps {
  selectedGift: Gift | undefined;
  isSending: boolean;
  /** The server refused the selected gift with `not_enough_coins`. */
  isBalanceInsufficient: boolean;
  onSend: (gift: Gift) => void;
  onBuy: () => void;
}

export function GiftSheetFooter({
  selectedGift,
  isSending,
  isBalanceInsufficient,
  onSend,
  onBuy,
}: GiftSheetFooterProps): ReactElement {
  const { t } = useTranslation(['coins', 'common']);
  const { coinBalance } = useCurrentUser();
  const isOnline = useIsOnline();
  const balanceLabel = t('balance', { count: coinBalance });
  const missingCoins = (selectedGift?.coinPrice ?? 0) - coinBalance;

  return (
    <>
      {isBalanceInsufficient ? (
        <View accessible role="alert" className="rounded-card bg-danger-soft px-4 py-2">
          <Text variant="bodyStrong" color="danger">
            {t('errors.not_enough_coins')}
          </Text>
          {missingCoins > 0 && (
            <Text variant="caption" color="secondary">
              {t('missingCoins', { count: missingCoins })}
            </Text>
          )}
        </View>
      ) : (
        <Text variant="caption" color="muted" className="text-center">
          {t(isOnline ? 'sheet.noCash' : 'sheet.offline')}
        </Text>
      )}
      <View className="flex-row items-center gap-3 pt-1">
        <Touchable
          aria-label={t('sheet.openWallet', { balance: balanceLabel })}
          onPress={onBuy}
          className="min-h-12 flex-row items-center gap-2 rounded-full bg-coin-soft pl-4 pr-3"
        >
          <CoinAmount coins={coinBalance} variant="heading" />
          <Icon name="add-circle" size={20} color="coin" />
        </Touchable>
        {isBalanceInsufficient ? (
          <Button label={t('sheet.buy')} disabled={!isOnline} onPress={onBuy} className="flex-1" />
        ) : (
          <Button
            label={t('common:actions.send')}
            aria-label={
              selectedGift
                ? t('sheet.sendGift', { gift: getGiftName(selectedGift) })
                : t('common:actions.send')
            }
            isLoading={isSending}
            disabled={!isOnline || !selectedGift}
            onPress={() => selectedGift && onSend(selectedGift)}
            className="flex-1"
          />
        )}
      </View>
    </>
  );
}
