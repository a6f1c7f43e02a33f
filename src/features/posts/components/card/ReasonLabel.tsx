import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '#shared/components';
import type { FeedPost } from '../../services/postCache';
import { formatFeedReason } from '../../services/postText';

const REASON_ICONS = {
  interests: 'color-wand',
  popular: 'trending-up',
  explore: 'compass',
} as const;

/** Marks a post from an account that the viewer does not follow. */
export function ReasonLabel({ post: { reason, author } }: { post: FeedPost }): ReactElement | null {
  if (!reason || reason.type === 'following') return null;
  return (
    <View className="flex-row items-center gap-1.5 px-3 pb-3">
      <Icon name={REASON_ICONS[reason.type]} size={13} color="accent" />
      <Text variant="small" color="accent" numberOfLines={1} className="shrink">
        {formatFeedReason(reason, author.displayName, 'summary')}
      </Text>
    </View>
  );
}
