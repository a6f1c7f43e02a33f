import type { Post } from '@afterglow/contract/posts';
import { triggerHaptic } from '#shared/components';
import { outbox, useOutboxItems } from '#shared/outbox';
import { likeHandler } from '../services/likeHandler';
import { applyLike } from '../services/postCache';

export interface LikeState {
  isLiked: boolean;
  likeCount: number;
  setLiked: (isLiked: boolean) => void;
}

/** The post's like state, with a queued change applied. */
export function useLike(post: Post): LikeState {
  const queuedLike = useOutboxItems(likeHandler, ({ postId }) => postId === post.id).at(-1);
  const { isLiked, likeCount } = applyLike(post, queuedLike?.payload.isLiked ?? post.isLiked);

  function setLiked(isNowLiked: boolean): void {
    if (isNowLiked) triggerHaptic('tap');
    if (isNowLiked !== isLiked)
      void outbox.enqueue(likeHandler, { postId: post.id, isLiked: isNowLiked });
  }

  return { isLiked, likeCount, setLiked };
}
