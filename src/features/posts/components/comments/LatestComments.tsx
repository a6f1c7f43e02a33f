import type { Comment, Post } from '@afterglow/contract/posts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, SectionLabel, SkeletonRows, Text, Touchable } from '#shared/components';
import { useCurrentUser } from '#shared/session';
import { useComments } from '../../hooks/useComments';
import { addMentionToDraft } from '../../store/commentDraftStore';
import { useOpenPostSheet } from '../PostSheetProvider';
import { CommentRow } from './CommentRow';

const MAX_COMMENT_COUNT = 5;

/** A preview below a post. The comments sheet has the full list, its error states and the input. */
export function LatestComments({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation(['posts', 'common']);
  const currentUser = useCurrentUser();
  const { items: comments, isLoading } = useComments(post.id);
  const openSheet = useOpenPostSheet();
  const openComments = (): void => openSheet({ name: 'comments', post });

  function startReply({ author }: Comment): void {
    addMentionToDraft(post.id, author.handle);
    openComments();
  }

  return (
    <View className="px-gutter">
      {post.commentCount > 0 && (
        <SectionLabel
          label={t('comments.title')}
          action={{ label: t('common:actions.seeAll'), onPress: openComments }}
        />
      )}
      <Touchable className="mb-2 flex-row items-center gap-3" onPress={openComments}>
        <Avatar user={currentUser} size={36} />
        <View className="min-h-touch flex-1 justify-center rounded-full bg-glass px-4">
          <Text color="muted" numberOfLines={1}>
            {t('comments.placeholder')}
          </Text>
        </View>
      </Touchable>
      {isLoading && <SkeletonRows count={Math.min(post.commentCount, MAX_COMMENT_COUNT)} />}
      {comments.slice(0, MAX_COMMENT_COUNT).map(comment => (
        <CommentRow
          key={comment.id}
          comment={comment}
          postAuthorId={post.authorId}
          onReply={startReply}
        />
      ))}
    </View>
  );
}
