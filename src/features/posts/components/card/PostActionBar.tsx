import type { Post } from '@afterglow/contract/posts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, Text, Touchable } from '#shared/components';
import { formatCount } from '#shared/format';
import { useCommentCount } from '../../hooks/useComments';
import type { LikeState } from '../../hooks/useLike';
import { sharePost } from '../../services/postActions';
import { LikeButton } from '../LikeButton';
import { useOpenPostSheet } from '../PostSheetProvider';

export function PostActionBar({ post, like }: { post: Post; like: LikeState }): ReactElement {
  const { t } = useTranslation(['posts', 'common']);
  const openSheet = useOpenPostSheet();
  const commentCount = useCommentCount(post);
  const { likeCount } = like;
  return (
    <View className="flex-row items-center px-1 py-0.5">
      <LikeButton like={like} />
      <Touchable
        aria-label={t('commentCount', { count: commentCount })}
        className="flex-row items-center justify-center gap-1.5 px-2"
        onPress={() => openSheet({ name: 'comments', post })}
      >
        <Icon name="chatbubble-outline" />
        {commentCount > 0 && <Text variant="label">{formatCount(commentCount)}</Text>}
      </Touchable>
      <IconButton
        icon="arrow-redo-outline"
        label={t('common:actions.share')}
        onPress={() => sharePost(post)}
      />
      {likeCount > 0 && (
        <Touchable
          className="ml-auto shrink justify-center px-2"
          onPress={() => openSheet({ name: 'likers', post })}
        >
          <Text variant="label" color="secondary" numberOfLines={1}>
            {t('likeCount', { count: likeCount, formattedCount: formatCount(likeCount) })}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
