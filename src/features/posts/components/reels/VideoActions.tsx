import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, Touchable, type IconName } from '#shared/components';
import { formatCount } from '#shared/format';
import { useAppNavigation } from '#shared/navigation';
import { layout } from '#shared/theme';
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

function ActionCount({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <Text variant="small" color="white" maxFontSizeMultiplier={1.3}>
      {formatCount(count)}
    </Text>
  );
}

function ActionButton({ icon, label, count = 0, onPress }: ActionButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} className="items-center justify-center" onPress={onPress}>
      <Icon name={icon} size={25} color="white" />
      <ActionCount count={count} />
    </Touchable>
  );
}

/** The column of buttons beside a full-screen video, above its seek bar. */
export function VideoActions({ post, like }: { post: FeedPost; like: LikeState }): ReactElement {
  const { t } = useTranslation(['posts', 'common']);
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const openSheet = useOpenPostSheet();
  const openMenu = usePostMenu(post, navigation.goBack);
  const commentCount = useCommentCount(post);
  return (
    <View
      className="absolute right-2 w-12 items-center gap-2 rounded-full bg-scrim pb-1 pt-2"
      style={{ bottom: insets.bottom + layout.touchTarget }}
    >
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
