import type { Post } from '@afterglow/contract/posts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, SegmentedControl } from '#shared/components';
import { navigate, useAppNavigation } from '#shared/navigation';
import { useCurrentUser } from '#shared/session';
import { useUserPosts } from '../../hooks/usePostGrids';
import { PostGrid } from './PostGrid';

const GRID_TABS = ['all', 'reel', 'voice'] as const;
type GridTab = (typeof GRID_TABS)[number];

const EMPTY_ILLUSTRATIONS = { all: 'posts', reel: 'camera', voice: 'microphone' } as const;

interface ProfilePostGridProps {
  userId: string;
  header: ReactElement;
  /** Replaces the tabs and the empty state when the user has no visible post. */
  empty?: ReactElement;
  onRefresh?: () => unknown;
}

function EmptyGrid({ tab, userId }: { tab: GridTab; userId: string }): ReactElement {
  const { t } = useTranslation('posts');
  const isOwnProfile = useCurrentUser().id === userId;
  const createAction = {
    label: t(`grid.create.${tab}`),
    variant: 'glass',
    onPress: () => navigate('Composer', { kind: tab === 'all' ? 'post' : tab }),
  } as const;
  return (
    <EmptyState
      illustration={EMPTY_ILLUSTRATIONS[tab]}
      title={t(`grid.emptyTitle.${tab}`)}
      message={t(isOwnProfile ? 'grid.ownEmptyMessage' : 'grid.emptyMessage')}
      action={isOwnProfile ? createAction : undefined}
      isCompact
    />
  );
}

/** The scrolling list of a profile: `header`, then the user's posts by kind. */
export function ProfilePostGrid({
  userId,
  header,
  empty,
  onRefresh,
}: ProfilePostGridProps): ReactElement {
  const { t } = useTranslation('posts');
  const navigation = useAppNavigation();
  const [tab, setTab] = useState<GridTab>('all');
  const postsQuery = useUserPosts(userId, tab === 'all' ? undefined : tab);
  const customEmpty = tab === 'all' && postsQuery.items.length === 0 ? empty : undefined;

  function openPost({ id: postId, kind, status }: Post): void {
    if (kind === 'reel' && status === 'ready')
      navigation.push('Reels', { postId, isAuthorOnly: true });
    else navigation.push('PostDetail', { postId });
  }

  return (
    <PostGrid
      query={postsQuery}
      header={
        <View>
          {header}
          {!customEmpty && (
            <SegmentedControl
              options={GRID_TABS.map(value => ({ value, label: t(`grid.tabs.${value}`) }))}
              value={tab}
              onChange={setTab}
              className="mx-gutter mb-3"
            />
          )}
        </View>
      }
      empty={customEmpty ?? <EmptyGrid tab={tab} userId={userId} />}
      onRefresh={onRefresh}
      onOpenPost={openPost}
    />
  );
}
