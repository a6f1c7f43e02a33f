import type { SuggestedPerson } from '@afterglow/contract/discover';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { PersonFollowButton } from '#features/people';
import {
  Avatar,
  Card,
  QueryFallback,
  SectionLabel,
  Skeleton,
  SkeletonGroup,
  Text,
  Touchable,
} from '#shared/components';
import { useAppNavigation } from '#shared/navigation';
import { useSuggestedPeople } from '../hooks/useDiscoverQueries';

const PREVIEW_COUNT = 8;

function SuggestedPersonCard({ person }: { person: SuggestedPerson }): ReactElement {
  const { t } = useTranslation('discover');
  const navigation = useAppNavigation();
  const count = person.sharedInterests.length;
  return (
    <Card padding="none" className="w-36 px-3 pb-2 pt-4">
      <Touchable
        onPress={() => navigation.push('UserProfile', { userId: person.id })}
        className="grow items-center pb-2"
      >
        <Avatar user={person} size={64} />
        <Text variant="bodyStrong" numberOfLines={1} className="pt-2">
          {person.displayName}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          {count > 0 ? t('people.sharedInterests', { count }) : `@${person.handle}`}
        </Text>
      </Touchable>
      <PersonFollowButton person={person} />
    </Card>
  );
}

const skeleton = (
  <SkeletonGroup className="flex-row gap-3 overflow-hidden">
    <Skeleton className="h-44 w-36" />
    <Skeleton className="h-44 w-36" />
    <Skeleton className="h-44 w-36" />
  </SkeletonGroup>
);

export function SuggestedPeople(): ReactElement | null {
  const { t } = useTranslation(['discover', 'common']);
  const navigation = useAppNavigation();
  const query = useSuggestedPeople();
  if (query.data ? query.items.length === 0 : query.isPaused) return null;

  return (
    <View>
      <SectionLabel
        label={t('people.title')}
        action={{
          label: t('common:actions.seeAll'),
          onPress: () => navigation.navigate('SuggestedPeople'),
        }}
      />
      {query.data ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="-mx-gutter"
          contentContainerClassName="gap-3 px-gutter"
        >
          {query.items.slice(0, PREVIEW_COUNT).map(person => (
            <SuggestedPersonCard key={person.id} person={person} />
          ))}
        </ScrollView>
      ) : (
        <QueryFallback query={query} skeleton={skeleton} isCompact />
      )}
    </View>
  );
}
