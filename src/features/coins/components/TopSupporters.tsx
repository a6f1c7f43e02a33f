import type { SessionGifts } from '@afterglow/contract/coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, QueryView, SkeletonRows, Text, UserRow } from '#shared/components';
import { useSessionGifts } from '../hooks/useSessionGifts';
import { CoinAmount } from './CoinAmount';

const REFETCH_INTERVAL_MS = 5000;
const HIGHLIGHTED_RANK_COUNT = 3;

function SupporterList({ supporters, giftCount, coinTotal }: SessionGifts): ReactElement {
  const { t } = useTranslation('coins');
  if (giftCount === 0) {
    return (
      <EmptyState
        isCompact
        illustration="gift"
        title={t('supporters.emptyTitle')}
        message={t('supporters.emptyMessage')}
      />
    );
  }
  return (
    <View>
      <Text variant="caption" color="muted" className="py-2">
        {t('giftCount', { count: giftCount })} · {t('coinCount', { count: coinTotal })}
      </Text>
      <View role="list">
        {supporters.map(({ user, coinTotal: coins }, index) => (
          <View key={user.id} role="listitem" className="flex-row items-center gap-2">
            <Text
              variant="heading"
              color={index < HIGHLIGHTED_RANK_COUNT ? 'accent' : 'muted'}
              className="min-w-6"
            >
              {index + 1}
            </Text>
            <UserRow
              user={user}
              className="flex-1"
              trailing={
                <CoinAmount
                  coins={coins}
                  label={t('coinCount', { count: coins })}
                  variant="bodyStrong"
                />
              }
            />
          </View>
        ))}
      </View>
    </View>
  );
}

export function TopSupporters({ sessionId }: { sessionId: string }): ReactElement {
  const query = useSessionGifts(sessionId, { refetchIntervalMs: REFETCH_INTERVAL_MS });
  return (
    <QueryView query={query} skeleton={<SkeletonRows count={3} />} isCompact>
      {sessionGifts => <SupporterList {...sessionGifts} />}
    </QueryView>
  );
}
