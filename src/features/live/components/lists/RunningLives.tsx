import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  Card,
  ListRow,
  QueryFallback,
  SectionLabel,
  Skeleton,
  SkeletonGroup,
} from '#shared/components';
import { navigate } from '#shared/navigation';
import { useLives } from '../../hooks/useLives';
import { LiveCard } from './LiveCard';

const MAX_CARD_COUNT = 10;
const FILTER = { state: 'live' } as const;

const skeleton = (
  <SkeletonGroup className="flex-row gap-3 overflow-hidden">
    <Skeleton shape="block" className="h-56 w-44" />
    <Skeleton shape="block" className="h-56 w-44" />
  </SkeletonGroup>
);

/** A rail that extends past the side margins of its parent. */
export function RunningLives(): ReactElement {
  const { t } = useTranslation(['live', 'common']);
  const query = useLives(FILTER);
  const sessions = query.items.slice(0, MAX_CARD_COUNT);
  const seeAll = { label: t('common:actions.seeAll'), onPress: () => navigate('LiveList', FILTER) };

  return (
    <View>
      <SectionLabel
        label={t('lists.live.title')}
        action={sessions.length > 2 ? seeAll : undefined}
      />
      {!query.data && <QueryFallback query={query} skeleton={skeleton} isCompact />}
      {query.data && sessions.length === 0 && (
        <Card padding="rows">
          <ListRow
            icon="radio-outline"
            label={t('lists.live.emptyTitle')}
            description={t('lists.emptyMessage')}
            onPress={() => navigate('GoLive')}
          />
        </Card>
      )}
      {sessions.length > 0 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-gutter">
          <View className="flex-row gap-3 px-gutter">
            {sessions.map(session => (
              <LiveCard key={session.id} session={session} />
            ))}
          </View>
        </ScrollView>
      )}
    </View>
  );
}
