import { postRoutes, type Comment, type NewComment } from '@afterglow/contract/posts';
import { callApi } from '#shared/api';
import { confirmAction, showErrorToast, showToast } from '#shared/components';
import { i18n } from '#shared/i18n';
import { defineOutboxHandler, outbox } from '#shared/outbox';
import { prependPagedItem, queryClient, removePagedItems } from '#shared/query';
import { findCachedPost, postKeys, updateCachedPost } from './postCache';

export type QueuedComment = NewComment & { postId: string };

export function setCachedCommentCount(postId: string, commentCount: number): void {
  updateCachedPost(postId, post => ({ ...post, commentCount }));
}

function adjustCachedCommentCount(postId: string, delta: number): void {
  const post = findCachedPost(postId);
  if (post) setCachedCommentCount(postId, Math.max(0, post.commentCount + delta));
}

export const commentHandler = defineOutboxHandler<QueuedComment, Comment>({
  kind: 'posts.comment',
  getLane: ({ postId }) => `comment:${postId}`,
  send: ({ postId, ...body }, { signal }) =>
    callApi(postRoutes.createComment, { params: { id: postId }, body }, { signal }),
  onSent(comment, { postId }) {
    const queryKey = postKeys.comments(postId);
    adjustCachedCommentCount(postId, 1);
    prependPagedItem(queryKey, comment);
    // A fetch that started before the comment was stored would drop it from the list.
    void queryClient
      .cancelQueries({ queryKey })
      .then(() => queryClient.invalidateQueries({ queryKey }));
  },
  onFailed(failure, { id }) {
    if (failure.code !== 'not_found') return showErrorToast(failure);
    showToast(i18n.t('posts:comments.postUnavailable'), { kind: 'error' });
    // Without its post, a failed comment has no row that could offer Discard.
    const item = outbox.getItems(commentHandler).find(({ payload }) => payload.id === id);
    if (item) void outbox.discard(item.id);
  },
});

export async function confirmDeleteComment({ id, postId, hiddenReason }: Comment): Promise<void> {
  const isConfirmed = await confirmAction({
    title: i18n.t('posts:comments.deleteTitle'),
    message: i18n.t('posts:comments.deleteMessage'),
    confirmLabel: i18n.t('actions.delete'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  try {
    await callApi(postRoutes.deleteComment, { params: { id } });
    if (hiddenReason === null) adjustCachedCommentCount(postId, -1);
    removePagedItems<Comment>(postKeys.comments(postId), comment => comment.id === id);
  } catch (error) {
    showErrorToast(error);
  }
}
