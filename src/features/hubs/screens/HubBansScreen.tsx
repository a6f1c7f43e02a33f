import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, PagedList, Screen, ScreenHeader, UserRow } from '#shared/components';
import type { ScreenProps } from '#shared/navigation';
import { useHubBans } from '../hooks/useHubQueries';
import { unbanMember } from '../services/hubActions';

export function HubBansScreen({ route }: ScreenProps<'HubBans'>): ReactElement {
  const { hubId } = route.params;
  const { t } = useTranslation('hubs');
  const query = useHubBans(hubId);
  return (
    <Screen header={<ScreenHeader title={t('bans.title')} />}>
      <PagedList
        query={query}
        keyExtractor={user => user.id}
        renderItem={({ item: user }) => (
          <UserRow
            user={user}
            trailing={
              <Button
                label={t('bans.allow')}
                aria-label={`${t('bans.allow')}, ${user.displayName}`}
                variant="glass"
                size="small"
                onPress={() => unbanMember(hubId, user)}
              />
            }
          />
        )}
        empty={
          <EmptyState
            illustration="shield"
            title={t('bans.empty.title')}
            message={t('bans.empty.message')}
          />
        }
      />
    </Screen>
  );
}
