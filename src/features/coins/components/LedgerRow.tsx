import type { LedgerEntry } from '@afterglow/contract/coins';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '#shared/components';
import { formatDateTime, formatNumber } from '#shared/format';
import { Coin } from './artwork/Coin';
import { getGiftDesign, getGiftName } from './giftDesigns';

function getEntryTitle({ kind, gift, host }: LedgerEntry, t: TFunction<'coins'>): string {
  if (!gift) return t(`history.kinds.${kind}`);
  if (!host) return getGiftName(gift);
  return t('history.giftTo', { gift: getGiftName(gift), name: host.displayName });
}

function EntryIcon({ entry }: { entry: LedgerEntry }): ReactElement {
  if (entry.gift) {
    const { Artwork } = getGiftDesign(entry.gift);
    return <Artwork size={32} />;
  }
  if (entry.kind === 'refund') return <Icon name="arrow-undo" size={20} color="secondary" />;
  return <Coin size={26} />;
}

export function LedgerRow({ entry }: { entry: LedgerEntry }): ReactElement {
  const { t } = useTranslation('coins');
  const isCredit = entry.amount > 0;
  return (
    <View accessible className="flex-row items-center gap-3 py-2">
      <View className="h-11 w-11 items-center justify-center rounded-field bg-glass">
        <EntryIcon entry={entry} />
      </View>
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2} className="text-left">
          {getEntryTitle(entry, t)}
        </Text>
        <Text variant="caption" color="muted">
          {formatDateTime(entry.at)}
        </Text>
      </View>
      <View className="items-end">
        <Text variant="bodyStrong" color={isCredit ? 'coin' : 'foreground'}>
          {isCredit ? '+' : '−'}
          {formatNumber(Math.abs(entry.amount))}
        </Text>
        <Text variant="small" color="muted">
          {t('history.balanceAfter', { balance: formatNumber(entry.balanceAfter) })}
        </Text>
      </View>
    </View>
  );
}
