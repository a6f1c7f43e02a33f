import type { ReactElement } from 'react';
import type { ScreenProps } from '#shared/navigation';
import { FullScreenFallback } from '../components/FullScreenFallback';
import { FullScreenVideo } from '../components/reels/FullScreenVideo';
import { VideoScreenLayout } from '../components/reels/VideoScreenLayout';
import { usePost } from '../hooks/usePost';

export function PostVideoScreen({ route }: ScreenProps<'PostVideo'>): ReactElement {
  const { post, query } = usePost(route.params.postId);
  if (!post) return <FullScreenFallback query={query} />;
  const media = post.media.find(({ id }) => id === route.params.mediaId);
  return (
    <VideoScreenLayout>
      {media && <FullScreenVideo post={post} media={media} isActive />}
    </VideoScreenLayout>
  );
}
