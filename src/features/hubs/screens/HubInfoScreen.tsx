import type { Hub } from '@afterglow/contract/hubs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isApiError } from '#shared/api';
import {
  Button,
  IconButton,
  PagedList,
  QueryView,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonGroup,
  Text,
} from '#shared/components';
import type { ScreenProps } from '#shared/navigation';
import { HubMemberRow } from '../components/HubMemberRow';
import { HubOverview } from '../components/HubOverview';
import { useJoinHub } from '../hooks/useHubMutations';
import { useHub, useHubMembers } from '../hooks/useHubQueries';
import { shareHub } from '../services/hubActions';

function HubInfoSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="items-center gap-4 px-gutter">
      <Skeleton className="h-[88px] w-[88px]" />
      <Skeleton shape="line" className="w-1/2" />
      <Skeleton shape="line" className="w-3/4" />
      <Skeleton className="mt-4 h-40 w-full" />
    </SkeletonGroup>
  );
}

function HubEntry({ hub, onOpenChat }: { hub: Hub; onOpenChat: () => void }): ReactElement {
  const { t } = useTranslation('hubs');
  const joinHub = useJoinHub();
  if (hub.role)
    return <Button label={t('info.openChat')} icon="chatbubbles" onPress={onOpenChat} />;
  if (hub.isBanned)
    return (
      <Text variant="caption" color="danger" className="text-center">
        {t('errors.banned_from_hub')}
      </Text>
    );
  return (
    <Button
      label={t('info.join')}
      isLoading={joinHub.isPending}
      onPress={() => joinHub.mutate(hub.id, { onSuccess: onOpenChat })}
    />
  );
}

export function HubInfoScreen({ route, navigation }: ScreenProps<'HubInfo'>): ReactElement {
  const { hubId, isAboveChat = false } = route.params;
  const { t } = useTranslation(['hubs', 'common']);
  const hubQuery = useHub(hubId);
  const membersQuery = useHubMembers(hubId);
  const hub = isApiError(hubQuery.error, 'not_found') ? undefined : hubQuery.data;
  const openChat = (): void =>
    isAboveChat ? navigation.goBack() : navigation.replace('HubChat', { hubId });

  const headerActions = hub && (
    <>
      {hub.role !== 'owner' && (
        <IconButton
          icon="flag-outline"
          label={t('common:actions.report')}
          onPress={() => navigation.navigate('Report', { targetType: 'hub', targetId: hubId })}
        />
      )}
      <IconButton
        icon="share-outline"
        label={t('common:actions.share')}
        onPress={() => shareHub(hub)}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('info.title')} actions={headerActions} />}
      footer={
        hub && (
          <View className="px-gutter">
            <HubEntry hub={hub} onOpenChat={openChat} />
          </View>
        )
      }
    >
      <QueryView query={hubQuery} skeleton={<HubInfoSkeleton />}>
        {loadedHub => (
          <PagedList
            query={membersQuery}
            keyExtractor={member => member.id}
            renderItem={({ item }) => <HubMemberRow hub={loadedHub} member={item} />}
            ListHeaderComponent={<HubOverview hub={loadedHub} />}
            empty={<Text color="muted">{t('members.empty')}</Text>}
            onRefresh={hubQuery.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
