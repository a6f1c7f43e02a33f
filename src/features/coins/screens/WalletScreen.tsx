import type { LedgerEntry } from '@afterglow/contract/coins';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  PagedList,
  Screen,
  ScreenHeader,
  SectionLabel,
  SkeletonRows,
  Text,
} from '#shared/components';
import { getDevice } from '#shared/device';
import type { ScreenProps } from '#shared/navigation';
import { getCurrentUser, refreshCurrentUser } from '#shared/session';
import { BalanceCard } from '../components/BalanceCard';
import { CoinStore } from '../components/CoinStore';
import { LedgerRow } from '../components/LedgerRow';
import { StoreNotice } from '../components/StoreNotice';
import { useLedger } from '../hooks/useLedger';

function getEntryKey(entry: LedgerEntry): string {
  return String(entry.id);
}

export function WalletScreen({ route, navigation }: ScreenProps<'Wallet'>): ReactElement {
  const { t } = useTranslation('coins');
  const { billing } = getDevice();
  const ledgerQuery = useLedger();
  const requiredCoins = route.params?.requiredCoins;

  useEffect(() => {
    void refreshCurrentUser();
  }, []);

  function returnToRoomIfAffordable(): void {
    if (requiredCoins === undefined || !navigation.isFocused()) return;
    if (getCurrentUser().coinBalance >= requiredCoins) navigation.goBack();
  }

  return (
    <Screen header={<ScreenHeader title={t('wallet.title')} />}>
      <PagedList
        query={ledgerQuery}
        keyExtractor={getEntryKey}
        renderItem={({ item }) => <LedgerRow entry={item} />}
        onRefresh={refreshCurrentUser}
        skeleton={<SkeletonRows count={3} />}
        empty={
          <EmptyState
            isCompact
            illustration="gift"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
        ListHeaderComponent={
          <View className="pt-2">
            <BalanceCard requiredCoins={requiredCoins} />
            <SectionLabel label={t('wallet.buyCoins')} className="mt-3" />
            {billing ? (
              <CoinStore billing={billing} onCredited={returnToRoomIfAffordable} />
            ) : (
              <StoreNotice message={t('wallet.noBilling')} />
            )}
            <Text variant="caption" color="muted" className="pt-2 text-center">
              {t('wallet.noCashValue')}
            </Text>
            <SectionLabel label={t('history.title')} className="mt-3" />
          </View>
        }
      />
    </Screen>
  );
}
