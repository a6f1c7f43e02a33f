import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback, Screen, ScreenHeader } from '#shared/components';
import type { ScreenProps } from '#shared/navigation';
import { queryClient } from '#shared/query';
import { PostCard } from '../components/card/PostCard';
import { PostCardSkeleton } from '../components/card/PostCardSkeleton';
import { LatestComments } from '../components/comments/LatestComments';
import { PostSheetProvider } from '../components/PostSheetProvider';
import { usePost } from '../hooks/usePost';
import { postKeys } from '../services/postCache';

export function PostDetailScreen({ route, navigation }: ScreenProps<'PostDetail'>): ReactElement {
  const { t } = useTranslation('posts');
  const { postId, showComments } = route.params;
  const { post, query } = usePost(postId);

  // A shared link does not tell a story from a post.
  const story = post?.kind === 'story' && post.status === 'ready' ? post : null;
  useEffect(() => {
    if (story) navigation.replace('StoryViewer', { authorId: story.authorId, storyId: story.id });
  }, [story, navigation]);

  function refreshPost(): Promise<unknown> {
    return Promise.all([
      query.refetch(),
      queryClient.invalidateQueries({ queryKey: postKeys.comments(postId) }),
    ]);
  }

  return (
    <Screen
      header={<ScreenHeader title={t(`kinds.${post?.kind ?? 'post'}`)} />}
      isScrollable
      hasGutter={false}
      onRefresh={refreshPost}
    >
      {post && !story ? (
        <PostSheetProvider
          key={postId}
          initialRequest={showComments ? { name: 'comments', post } : undefined}
        >
          <PostCard post={{ ...post, reason: undefined }} isActive onDeleted={navigation.goBack} />
          {post.status === 'ready' && <LatestComments post={post} />}
        </PostSheetProvider>
      ) : (
        <QueryFallback query={query} skeleton={<PostCardSkeleton />} />
      )}
    </Screen>
  );
}
