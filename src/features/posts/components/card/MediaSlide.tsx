import type { Media } from '@afterglow/contract/media';
import type { Post } from '@afterglow/contract/posts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { getAspectRatio, MediaImage, VideoPlayer } from '#features/media';
import { formatDuration } from '#shared/format';
import { i18n } from '#shared/i18n';
import { useAppNavigation } from '#shared/navigation';
import { useDoubleTap } from '../../hooks/useDoubleTap';
import { chooseMediaFit } from '../../services/mediaLayout';
import { useIsMuted } from '../../store/soundStore';
import { MediaBackdrop } from '../MediaBackdrop';
import { MediaBadge } from '../MediaBadge';
import { MuteButton } from '../MuteButton';

interface MediaSlideProps {
  post: Post;
  media: Media;
  frameAspectRatio: number;
  isActive: boolean;
  onDoubleTap: () => void;
}

type SlideContentProps = MediaSlideProps & { fit: 'cover' | 'contain' };

function formatSlideLabel(post: Post, media: Media): string {
  const name = post.author.displayName;
  if (post.kind === 'reel') return i18n.t('posts:media.openReel', { name });
  const label = i18n.t(media.kind === 'video' ? 'posts:media.openVideo' : 'posts:media.photo', {
    name,
  });
  if (post.media.length === 1) return label;
  return i18n.t('posts:media.position', {
    label,
    position: post.media.indexOf(media) + 1,
    total: post.media.length,
  });
}

function PhotoSlide({ post, media, fit, onDoubleTap }: SlideContentProps): ReactElement {
  const handlePress = useDoubleTap(onDoubleTap);
  return (
    <Pressable
      role="img"
      aria-label={formatSlideLabel(post, media)}
      className="flex-1"
      onPress={handlePress}
    >
      <MediaImage url={media.url} placeholder={media.placeholder} fit={fit} />
    </Pressable>
  );
}

function VideoSlide({ post, media, fit, isActive, onDoubleTap }: SlideContentProps): ReactElement {
  const { t } = useTranslation('posts');
  const navigation = useAppNavigation();
  const isMuted = useIsMuted('feed');
  const isReel = post.kind === 'reel';
  const duration = formatDuration(Math.round(media.durationSec ?? 0));
  const handlePress = useDoubleTap(onDoubleTap, () => {
    if (isReel) navigation.push('Reels', { postId: post.id });
    else navigation.push('PostVideo', { postId: post.id, mediaId: media.id });
  });

  return (
    <>
      <Pressable
        role="link"
        aria-label={formatSlideLabel(post, media)}
        className="flex-1"
        onPress={handlePress}
      />
      <VideoPlayer
        media={media}
        fit={fit}
        isActive={isActive}
        muted={isMuted || !media.hasAudio}
        loop
      />
      <MediaBadge
        icon="play"
        label={isReel ? `${t('kinds.reel')} · ${duration}` : duration}
        className="left-3 top-3"
      />
      {media.hasAudio && (
        <View className="absolute bottom-1 right-1">
          <MuteButton scope="feed" />
        </View>
      )}
    </>
  );
}

export function MediaSlide(props: MediaSlideProps): ReactElement {
  const { post, media, frameAspectRatio } = props;
  // A reel's card is a preview: the whole picture is one tap away.
  const fit =
    post.kind === 'reel' ? 'cover' : chooseMediaFit(getAspectRatio(media), frameAspectRatio);
  const SlideContent = media.kind === 'video' ? VideoSlide : PhotoSlide;
  return (
    <>
      {fit === 'contain' && <MediaBackdrop media={media} />}
      <SlideContent {...props} fit={fit} />
    </>
  );
}
