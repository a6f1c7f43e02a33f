import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable, type IconName } from '#shared/components';
import { formatCount } from '#shared/format';
import { useAppNavigation } from '#shared/navigation';
import { useCommentCount } from '../../hooks/useComments';
import type { LikeState } from '../../hooks/useLike';
import { usePostMenu } from '../../hooks/usePostMenu';
import { sharePost } from '../../services/postActions';
import type { FeedPost } from '../../services/postCache';
import { LikeButton } from '../LikeButton';
import { useOpenPostSheet } from '../PostSheetProvider';

interface ActionButtonProps {
  icon: IconName;
  label: string;
  count?: number;
  onPress: () => void;
}

function ActionCount({ count }: { count: number }): ReactElement {
  return (
    <Text variant="label" color="white" maxFontSizeMultiplier={1.3}>
      {formatCount(count)}
    </Text>
  );
}

function ActionButton({ icon, label, count, onPress }: ActionButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} className="items-center justify-center" onPress={onPress}>
      <Icon name={icon} size={28} color="white" />
      {count !== undefined && <ActionCount count={count} />}
    </Touchable>
  );
}

/** The column of buttons beside a full-screen video. */
export function VideoActions({ post, like }: { post: FeedPost; like: LikeState }): ReactElement {
  const { t } = useTranslation(['posts', 'common']);
  const navigation = useAppNavigation();
  const openSheet = useOpenPostSheet();
  const openMenu = usePostMenu(post, navigation.goBack);
  const commentCount = useCommentCount(post);
  return (
    <View className="items-center gap-3">
      <LikeButton like={like} isOverMedia>
        <ActionCount count={like.likeCount} />
      </LikeButton>
      <ActionButton
        icon="chatbubble-ellipses"
        label={t('commentCount', { count: commentCount })}
        count={commentCount}
        onPress={() => openSheet({ name: 'comments', post })}
      />
      <ActionButton
        icon="arrow-redo"
        label={t('common:actions.share')}
        onPress={() => sharePost(post)}
      />
      <ActionButton
        icon="ellipsis-horizontal"
        label={t('common:actions.more')}
        onPress={openMenu}
      />
    </View>
  );
}
