import { computePeaks } from '@afterglow/contract/media';
import type { Post } from '@afterglow/contract/posts';
import { truncateText } from '@afterglow/contract/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MediaImage, Waveform } from '#features/media';
import { Gradient, Icon, Text, Touchable } from '#shared/components';
import { formatDuration, formatShortDate } from '#shared/format';
import { getIdentityGradient } from '#shared/theme';
import { formatPostLabel } from '../../services/postText';
import { STATUS_ICONS } from '../card/StatusNotice';
import { MediaBadge } from '../MediaBadge';

const WAVEFORM_BAR_COUNT = 14;
const MAX_LABEL_CHARACTERS = 80;

function TilePreview({ post }: { post: Post }): ReactElement | null {
  const { t } = useTranslation('posts');
  const {
    status,
    media: [firstMedia],
  } = post;
  if (status !== 'ready' && status !== 'deleted') {
    return (
      <>
        <Icon
          name={STATUS_ICONS[status]}
          size={26}
          color={status === 'uploading' ? 'accent' : 'danger'}
        />
        <Text variant="small" color="secondary" className="text-center">
          {t(`status.${status}.badge`)}
        </Text>
      </>
    );
  }
  if (!firstMedia) return null;
  if (firstMedia.kind !== 'audio')
    return <MediaImage url={firstMedia.thumbnailUrl} placeholder={firstMedia.placeholder} />;
  return (
    <>
      <View className="absolute inset-0 opacity-25">
        <Gradient colors={getIdentityGradient(post.id)} />
      </View>
      <View className="w-[70px]">
        <Waveform
          peaks={computePeaks(firstMedia.waveform ?? [], WAVEFORM_BAR_COUNT)}
          highlightedCount={WAVEFORM_BAR_COUNT}
          height={44}
        />
      </View>
    </>
  );
}

function TileBadge({ post }: { post: Post }): ReactElement | null {
  const { kind, media, durationSec, createdAt } = post;
  const className = 'bottom-1.5 left-1.5';
  if (kind === 'story')
    return <MediaBadge label={formatShortDate(createdAt)} className={className} />;
  if (media.length > 1)
    return <MediaBadge icon="copy" label={String(media.length)} className={className} />;
  if (durationSec === null) return null;
  return (
    <MediaBadge
      icon={kind === 'voice' ? 'mic' : 'play'}
      label={formatDuration(durationSec)}
      className={className}
    />
  );
}

export function PostTile({ post, onPress }: { post: Post; onPress: () => void }): ReactElement {
  const summary =
    truncateText(post.caption, MAX_LABEL_CHARACTERS) || formatShortDate(post.createdAt);
  return (
    <Touchable
      aria-label={`${formatPostLabel(post)}, ${summary}`}
      className="aspect-[4/5] p-0.5"
      onPress={onPress}
    >
      <View className="flex-1 items-center justify-center gap-1 overflow-hidden rounded-field bg-glass">
        <TilePreview post={post} />
        <TileBadge post={post} />
      </View>
    </Touchable>
  );
}
