import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, QueryView, Skeleton, SkeletonGroup } from '#shared/components';
import { useIsOnline } from '#shared/connectivity';
import type { Billing } from '#shared/device';
import { useCoinPacks, type CoinPack } from '../hooks/useCoinPacks';
import { useBuyCoins, useRestorePurchases } from '../hooks/usePurchases';
import { CoinPackTile } from './CoinPackTile';
import { StoreNotice } from './StoreNotice';

const SKELETON_TILE_COUNT = 4;
const MAX_COIN_ICONS = 4;
const GRID_CLASS_NAME = '-m-1.5 flex-row flex-wrap';
const CELL_CLASS_NAME = 'w-1/2 p-1.5';

function CoinPacksSkeleton(): ReactElement {
  return (
    <SkeletonGroup className={GRID_CLASS_NAME}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <View key={index} className={CELL_CLASS_NAME}>
          <Skeleton className="h-32" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

interface CoinStoreProps {
  billing: Billing;
  onCredited: () => void;
}

export function CoinStore({ billing, onCredited }: CoinStoreProps): ReactElement {
  const { t } = useTranslation('coins');
  const isOnline = useIsOnline();
  const packsQuery = useCoinPacks(billing);
  const buyMutation = useBuyCoins(billing);
  const restoreMutation = useRestorePurchases(billing, { isSilent: false });
  const isDisabled = !isOnline || buyMutation.isPending || restoreMutation.isPending;

  function buyPack({ productId }: CoinPack): void {
    buyMutation.mutate(productId, {
      onSuccess(creditedCoins) {
        if (creditedCoins > 0) onCredited();
      },
    });
  }

  function renderPacks(packs: CoinPack[]): ReactElement {
    if (packs.length === 0) return <StoreNotice message={t('wallet.noPacks')} />;
    return (
      <>
        {!isOnline && <StoreNotice icon="cloud-offline-outline" message={t('wallet.offline')} />}
        <View className={GRID_CLASS_NAME}>
          {packs.map((pack, index) => (
            <View key={pack.productId} className={CELL_CLASS_NAME}>
              <CoinPackTile
                pack={pack}
                iconCount={Math.min(index + 1, MAX_COIN_ICONS)}
                isBuying={buyMutation.isPending && buyMutation.variables === pack.productId}
                isDisabled={isDisabled}
                onPress={() => buyPack(pack)}
              />
            </View>
          ))}
        </View>
      </>
    );
  }

  return (
    <View className="gap-3">
      <QueryView query={packsQuery} skeleton={<CoinPacksSkeleton />} isCompact>
        {renderPacks}
      </QueryView>
      <Button
        label={t('wallet.restore')}
        variant="plain"
        size="small"
        icon="refresh"
        isLoading={restoreMutation.isPending}
        disabled={isDisabled}
        onPress={() => restoreMutation.mutate()}
        className="self-center"
      />
    </View>
  );
}
