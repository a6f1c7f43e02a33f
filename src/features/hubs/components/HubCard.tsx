import type { Hub } from '@afterglow/contract/hubs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Skeleton, SkeletonGroup, Text, Touchable } from '#shared/components';
import { useAppNavigation } from '#shared/navigation';
import { useJoinHub } from '../hooks/useHubMutations';
import { useJoinedHubs } from '../hooks/useHubQueries';
import { describeHub } from '../services/hubText';
import { HubIcon } from './HubIcon';

export function HubCard({ hub }: { hub: Hub }): ReactElement {
  const { t } = useTranslation('hubs');
  const navigation = useAppNavigation();
  const joinHub = useJoinHub();
  // The list of joined hubs is live, whereas `hub` can come from an earlier search.
  const joinedHubs = useJoinedHubs().data;
  const joinedHub = joinedHubs?.find(({ id }) => id === hub.id);
  const isMember = joinedHubs ? joinedHub !== undefined : hub.role !== null;
  const actionLabel = t(isMember ? 'open' : 'join');

  return (
    <Card className="gap-1">
      <Touchable
        className="flex-row gap-3"
        onPress={() => navigation.push('HubInfo', { hubId: hub.id })}
      >
        <HubIcon hub={hub} size={56} />
        <View className="flex-1 justify-center gap-0.5">
          <Text variant="heading" numberOfLines={2} className="text-left">
            {hub.name}
          </Text>
          {hub.description ? (
            <Text variant="caption" color="secondary" numberOfLines={2}>
              {hub.description}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <View className="-mb-1 min-h-touch flex-row items-center gap-3">
        <Text variant="caption" color="muted" className="flex-1">
          {describeHub(joinedHub ?? hub)}
        </Text>
        {(isMember || !hub.isBanned) && (
          <Button
            label={actionLabel}
            aria-label={`${actionLabel}, ${hub.name}`}
            variant={isMember ? 'glass' : 'outline'}
            size="small"
            isLoading={joinHub.isPending && joinHub.variables === hub.id}
            onPress={() =>
              isMember ? navigation.push('HubChat', { hubId: hub.id }) : joinHub.mutate(hub.id)
            }
          />
        )}
      </View>
    </Card>
  );
}

export function HubCardsSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-32" />
      <Skeleton className="h-32" />
      <Skeleton className="h-32" />
    </SkeletonGroup>
  );
}
