import type { UserSummary } from '@afterglow/contract/accounts';
import type { StoryRailEntry } from '@afterglow/contract/posts';
import { isFuture } from 'date-fns/isFuture';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  Avatar,
  Gradient,
  Icon,
  Skeleton,
  SkeletonGroup,
  Text,
  Touchable,
  type IconName,
} from '#shared/components';
import { formatShortName } from '#shared/format';
import { navigate } from '#shared/navigation';
import { useCurrentUser } from '#shared/session';
import { useStoryRail } from '../hooks/useStories';

const AVATAR_SIZE = 60;
const styles = StyleSheet.create({ content: { paddingHorizontal: 18 } });

interface RailItemProps {
  caption: string;
  label: string;
  isDimmed?: boolean;
  onPress: () => void;
  children: ReactNode;
}

function RailItem({
  caption,
  label,
  isDimmed = false,
  onPress,
  children,
}: RailItemProps): ReactElement {
  return (
    <Touchable aria-label={label} className="w-[72px] items-center gap-1" onPress={onPress}>
      <View style={{ width: AVATAR_SIZE, height: AVATAR_SIZE }}>{children}</View>
      <Text
        variant="small"
        color={isDimmed ? 'muted' : 'foreground'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="px-1"
      >
        {caption}
      </Text>
    </Touchable>
  );
}

function IconDisc({ icon }: { icon: IconName }): ReactElement {
  return (
    <View className="m-1 flex-1 items-center justify-center rounded-full bg-glass-strong">
      <Icon name={icon} size={26} color="accent" />
    </View>
  );
}

function AvatarWithAddBadge({ user }: { user: UserSummary }): ReactElement {
  return (
    <View className="p-1">
      <Avatar user={user} size={AVATAR_SIZE - 8} />
      <View className="absolute bottom-0 right-0 rounded-full bg-background p-0.5">
        <View className="size-5 items-center justify-center overflow-hidden rounded-full">
          <Gradient />
          <Icon name="add" size={15} color="onAccent" />
        </View>
      </View>
    </View>
  );
}

function RailSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="flex-row gap-4 px-2 pt-0.5">
      {[0, 1, 2, 3].map(index => (
        <Skeleton key={index} shape="circle" className="size-14" />
      ))}
    </SkeletonGroup>
  );
}

export function StoryRail(): ReactElement {
  const { t } = useTranslation(['stories', 'common']);
  const currentUser = useCurrentUser();
  const railQuery = useStoryRail();
  // The offline cache can hold stories that have expired since.
  const entries = railQuery.items.filter(entry => isFuture(entry.expiresAt));
  const authorIds = entries.map(entry => entry.author.id);
  const hasOwnStory = authorIds.includes(currentUser.id);

  function renderEntry({ item: { author, hasUnseen } }: { item: StoryRailEntry }): ReactElement {
    const isOwnStory = author.id === currentUser.id;
    const authorLabel = t(hasUnseen ? 'rail.unseen' : 'rail.seen', { name: author.displayName });
    return (
      <RailItem
        caption={isOwnStory ? t('rail.own') : formatShortName(author.displayName)}
        label={isOwnStory ? t('rail.watchOwn') : authorLabel}
        isDimmed={!hasUnseen}
        onPress={() => navigate('StoryViewer', { authorId: author.id, authorIds })}
      >
        <Avatar user={author} size={AVATAR_SIZE} ring={hasUnseen ? 'accent' : 'muted'} />
      </RailItem>
    );
  }

  function renderStatus(): ReactElement | null {
    if (railQuery.isLoading) return <RailSkeleton />;
    if (!railQuery.isLoadingError) return null;
    return (
      <RailItem
        caption={t('common:actions.retry')}
        label={t('rail.retry')}
        isDimmed
        onPress={() => railQuery.refetch()}
      >
        <IconDisc icon="refresh" />
      </RailItem>
    );
  }

  return (
    <FlatList
      horizontal
      data={entries}
      keyExtractor={entry => entry.author.id}
      renderItem={renderEntry}
      ListHeaderComponent={
        <RailItem
          caption={t(hasOwnStory ? 'rail.addShort' : 'rail.own')}
          label={t('rail.add')}
          isDimmed
          onPress={() => navigate('Composer', { kind: 'story' })}
        >
          {hasOwnStory ? <IconDisc icon="add" /> : <AvatarWithAddBadge user={currentUser} />}
        </RailItem>
      }
      ListFooterComponent={renderStatus()}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      onEndReached={() =>
        railQuery.hasNextPage && railQuery.fetchNextPage({ cancelRefetch: false })
      }
    />
  );
}
