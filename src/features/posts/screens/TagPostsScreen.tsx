import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScreenHeader } from '#shared/components';
import { formatCount } from '#shared/format';
import type { ScreenProps } from '#shared/navigation';
import { PostGrid } from '../components/grid/PostGrid';
import { useTagPostCount, useTagPosts } from '../hooks/usePostGrids';

export function TagPostsScreen({ route, navigation }: ScreenProps<'TagPosts'>): ReactElement {
  const { t } = useTranslation('posts');
  const { tag } = route.params;
  const postsQuery = useTagPosts(tag);
  const { data: count, refetch: refetchCount } = useTagPostCount(tag);
  const subtitle = count
    ? t('tag.postCount', { count, formattedCount: formatCount(count) })
    : undefined;
  return (
    <Screen header={<ScreenHeader title={`#${tag}`} subtitle={subtitle} />}>
      <PostGrid
        query={postsQuery}
        empty={
          <EmptyState
            illustration="posts"
            title={t('tag.emptyTitle')}
            message={t('tag.emptyMessage', { tag })}
          />
        }
        onRefresh={refetchCount}
        onOpenPost={post => navigation.push('PostDetail', { postId: post.id })}
      />
    </Screen>
  );
}
