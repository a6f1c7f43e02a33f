import type { PostKind } from '@afterglow/contract/posts';
import { defineDomainEvent } from '../../events';

export interface PostReference {
  postId: string;
  authorId: string;
  kind: PostKind;
}

interface LikeChange {
  postId: string;
  postAuthorId: string;
  userId: string;
}

export interface CommentReference {
  commentId: string;
  postId: string;
  postAuthorId: string;
  authorId: string;
}

/** Emitted while the post's caption, media and comments still exist. */
export const postDeletingEvent = defineDomainEvent<PostReference>('post.deleting');

/** Not emitted for a repeated like. */
export const postLikedEvent = defineDomainEvent<LikeChange>('post.liked');

export const postUnlikedEvent = defineDomainEvent<LikeChange>('post.unliked');

export const commentCreatedEvent = defineDomainEvent<CommentReference>('comment.created');

/** Emitted while the comment's text still exists. Not emitted for the comments of a deleted post. */
export const commentDeletingEvent = defineDomainEvent<CommentReference>('comment.deleting');

export interface MentionSource {
  postId: string;
  postAuthorId: string;
  /** Null for a mention in the caption. */
  commentId: string | null;
  authorId: string;
}

/** `userIds` are newly mentioned and may see the post. They never include `authorId`. */
export const postMentionEvent = defineDomainEvent<MentionSource & { userIds: string[] }>(
  'post.mention',
);
