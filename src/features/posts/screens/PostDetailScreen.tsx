import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback, Screen, ScreenHeader } from '#shared/components';
import type { ScreenProps } from '#shared/navigation';
import { PostCard } from '../components/card/PostCard';
import { PostCardSkeleton } from '../components/card/PostCardSkeleton';
import { PostSheetProvider } from '../components/PostSheetProvider';
import { usePost } from '../hooks/usePost';

export function PostDetailScreen({ route, navigation }: ScreenProps<'PostDetail'>): ReactElement {
  const { t } = useTranslation('posts');
  const { postId, showComments } = route.params;
  const { post, query } = usePost(postId);

  // A shared link does not tell a story from a post.
  const story = post?.kind === 'story' && post.status === 'ready' ? post : null;
  useEffect(() => {
    if (story) navigation.replace('StoryViewer', { authorId: story.authorId, storyId: story.id });
  }, [story, navigation]);

  return (
    <Screen
      header={<ScreenHeader title={t(`kinds.${post?.kind ?? 'post'}`)} />}
      isScrollable
      hasGutter={false}
      onRefresh={query.refetch}
    >
      {post && !story ? (
        <PostSheetProvider
          key={postId}
          initialRequest={showComments ? { name: 'comments', post } : undefined}
        >
          <PostCard post={{ ...post, reason: undefined }} isActive onDeleted={navigation.goBack} />
        </PostSheetProvider>
      ) : (
        <QueryFallback query={query} skeleton={<PostCardSkeleton />} />
      )}
    </Screen>
  );
}
