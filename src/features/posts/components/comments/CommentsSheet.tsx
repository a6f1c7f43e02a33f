import type { Comment, Post } from '@afterglow/contract/posts';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { EmptyState, PagedList, Sheet, type SheetController } from '#shared/components';
import { useComments, useQueuedComments } from '../../hooks/useComments';
import { addMentionToDraft } from '../../store/commentDraftStore';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { QueuedCommentRow } from './QueuedCommentRow';

export function CommentsSheet({
  post,
  sheet,
}: {
  post: Post;
  sheet: SheetController;
}): ReactElement {
  const { t } = useTranslation('posts');
  const listRef = useRef<FlashListRef<Comment>>(null);
  const inputRef = useRef<TextInput>(null);
  const commentsQuery = useComments(post.id);
  // A comment whose response was lost is in the list while it is still queued.
  const queuedComments = useQueuedComments(post.id)
    .filter(({ payload }) => !commentsQuery.items.some(comment => comment.id === payload.id))
    .reverse();

  function startReply({ author }: Comment): void {
    addMentionToDraft(post.id, author.handle);
    inputRef.current?.focus();
  }

  return (
    <Sheet
      {...sheet.props}
      title={t('comments.title')}
      size="tall"
      footer={
        <CommentComposer
          postId={post.id}
          inputRef={inputRef}
          onSubmitted={() => listRef.current?.scrollToTop({ animated: true })}
        />
      }
    >
      <PagedList
        ref={listRef}
        query={commentsQuery}
        keyExtractor={comment => comment.id}
        renderItem={({ item }) => (
          <CommentRow
            comment={item}
            postAuthorId={post.authorId}
            sheet={sheet}
            onReply={startReply}
          />
        )}
        ListHeaderComponent={
          <View>
            {queuedComments.map(item => (
              <QueuedCommentRow key={item.id} item={item} />
            ))}
          </View>
        }
        empty={
          queuedComments.length > 0 ? (
            <View />
          ) : (
            <EmptyState
              illustration="chat"
              title={t('comments.emptyTitle')}
              message={t('comments.emptyMessage')}
            />
          )
        }
      />
    </Sheet>
  );
}
