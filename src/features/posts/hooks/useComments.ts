import { postRoutes, type Comment, type Post } from '@afterglow/contract/posts';
import { useEffect } from 'react';
import { callApi } from '#shared/api';
import { useOutboxItems, type OutboxItem } from '#shared/outbox';
import { usePagedQuery, type PagedQueryResult } from '#shared/query';
import { commentHandler, setCachedCommentCount, type QueuedComment } from '../services/comments';
import { postKeys } from '../services/postCache';

export function useComments(postId: string): PagedQueryResult<Comment> {
  const query = usePagedQuery({
    queryKey: postKeys.comments(postId),
    staleTime: 0,
    fetchPage: (cursor, signal) =>
      callApi(postRoutes.listComments, { params: { id: postId }, query: { cursor } }, { signal }),
  });

  // A complete list is newer than the count that came with the post.
  const isComplete = query.isSuccess && query.fetchStatus === 'idle' && !query.hasNextPage;
  const commentCount = query.items.filter(comment => comment.hiddenReason === null).length;
  useEffect(() => {
    if (isComplete) setCachedCommentCount(postId, commentCount);
  }, [isComplete, postId, commentCount]);

  return query;
}

export function useQueuedComments(postId: string): OutboxItem<QueuedComment>[] {
  return useOutboxItems(commentHandler, payload => payload.postId === postId);
}

export function useCommentCount(post: Post): number {
  const queuedComments = useQueuedComments(post.id);
  return post.commentCount + queuedComments.filter(item => item.status !== 'failed').length;
}
