import { postRoutes } from '@afterglow/contract/posts';
import { callApi } from '#shared/api';
import { showErrorToast } from '#shared/components';
import { defineOutboxHandler } from '#shared/outbox';
import { applyLike, removeCachedPost, updateCachedPost } from './postCache';

export const likeHandler = defineOutboxHandler<{ postId: string; isLiked: boolean }>({
  kind: 'posts.like',
  getLane: ({ postId }) => `like:${postId}`,
  coalesce: (_queued, next) => next,
  discardOnFailure: true,
  send: ({ postId, isLiked }, { signal }) =>
    callApi(
      isLiked ? postRoutes.likePost : postRoutes.unlikePost,
      { params: { id: postId } },
      { signal },
    ),
  onSent: (_result, { postId, isLiked }) =>
    updateCachedPost(postId, post => applyLike(post, isLiked)),
  onFailed(failure, { postId }) {
    if (failure.code === 'not_found') removeCachedPost(postId);
    showErrorToast(failure);
  },
});
