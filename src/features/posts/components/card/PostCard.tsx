import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { VoiceNotePlayer } from '#features/media';
import { IconButton } from '#shared/components';
import { useLike } from '../../hooks/useLike';
import { usePostMenu } from '../../hooks/usePostMenu';
import type { FeedPost } from '../../services/postCache';
import { formatPostLabel } from '../../services/postText';
import { AuthorLink } from '../AuthorLink';
import { PostCaption } from '../PostCaption';
import { MediaCarousel } from './MediaCarousel';
import { PostActionBar } from './PostActionBar';
import { ReasonLabel } from './ReasonLabel';
import { StatusNotice } from './StatusNotice';

// With the card's padding, this aligns its text with the screen's side margin.
const CARD_MARGIN = 12;

interface PostCardProps {
  post: FeedPost;
  /** Whether its video or voice note may play. */
  isActive: boolean;
  onDeleted?: () => void;
}

export const PostCard = memo(function PostCard({
  post,
  isActive,
  onDeleted,
}: PostCardProps): ReactElement {
  const { t } = useTranslation();
  const { width: windowWidth } = useWindowDimensions();
  const like = useLike(post);
  const openMenu = usePostMenu(post, onDeleted);
  const [firstMedia] = post.media;

  return (
    <View
      role="article"
      aria-label={formatPostLabel(post)}
      className="mb-3 overflow-hidden rounded-card bg-glass"
      style={{ marginHorizontal: CARD_MARGIN }}
    >
      <View className="flex-row items-center justify-between py-1 pl-3 pr-1">
        <AuthorLink post={post} />
        <IconButton
          icon="ellipsis-horizontal"
          color="muted"
          label={t('actions.more')}
          onPress={openMenu}
        />
      </View>
      <StatusNotice post={post} />
      {firstMedia?.kind === 'audio' ? (
        <View className="px-3 pt-1">
          <VoiceNotePlayer
            url={firstMedia.url}
            durationSec={firstMedia.durationSec}
            waveform={firstMedia.waveform}
            isActive={isActive}
          />
        </View>
      ) : (
        <MediaCarousel
          post={post}
          width={windowWidth - 2 * CARD_MARGIN}
          isActive={isActive}
          onDoubleTap={() => like.setLiked(true)}
        />
      )}
      {post.status === 'ready' ? (
        <PostActionBar post={post} like={like} />
      ) : (
        <View className="h-3" />
      )}
      {post.caption ? (
        <View className="px-3 pb-3">
          <PostCaption caption={post.caption} />
        </View>
      ) : null}
      <ReasonLabel post={post} />
    </View>
  );
});
