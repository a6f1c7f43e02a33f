import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '#shared/navigation';
import { FullScreenFallback } from '../components/FullScreenFallback';
import { ReelPager } from '../components/reels/ReelPager';
import { VideoScreenLayout } from '../components/reels/VideoScreenLayout';
import { usePost } from '../hooks/usePost';

export function ReelsScreen({ route }: ScreenProps<'Reels'>): ReactElement {
  const { t } = useTranslation('posts');
  const { postId, isAuthorOnly = false } = route.params;
  const { post, query } = usePost(postId);
  if (!post) return <FullScreenFallback query={query} />;
  return (
    <VideoScreenLayout title={t('reels.title')}>
      <ReelPager firstReel={post} isAuthorOnly={isAuthorOnly} />
    </VideoScreenLayout>
  );
}
