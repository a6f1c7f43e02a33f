import { sql, type Queryable, type Sql, type Transaction } from '../../db';
import { AppError } from '../../errors';
import type { Viewer } from './postView';

// Stories are answered by direct message, and have neither likes nor comments.
function selectEngageablePost({ viewerId, now }: Viewer, postId: string): Sql {
  return sql`
    SELECT author_id FROM posts
    WHERE id = ${postId} AND status = 'ready' AND kind <> 'story'
      AND EXISTS (SELECT FROM visible_posts(${viewerId}, ${now}) WHERE id = ${postId})`;
}

/** Throws `not_found` unless the viewer may read the post's likes and comments. */
export async function assertEngageablePost(
  db: Queryable,
  viewer: Viewer,
  postId: string,
): Promise<void> {
  if ((await db.execute(selectEngageablePost(viewer, postId))) === 0) {
    throw new AppError('not_found');
  }
}

/** Locks a post that the viewer may like or comment on against deletion, or throws `not_found`. */
export async function lockEngageablePost(
  transaction: Transaction,
  viewer: Viewer,
  postId: string,
): Promise<{ authorId: string }> {
  const post = await transaction.queryOptional<{ authorId: string }>(sql`
    SELECT post.author_id FROM users AS author
    JOIN (${selectEngageablePost(viewer, postId)}) AS post ON post.author_id = author.id
    FOR SHARE OF author FOR NO KEY UPDATE OF post`);
  if (!post) throw new AppError('not_found');
  return post;
}

/** The value for `is_user_active`. The lock orders the insert against `setEngagementActive`. */
export function selectIsUserActive(userId: string): Sql {
  return sql`(SELECT status = 'active' FROM users WHERE id = ${userId} FOR SHARE)`;
}

/** Removes the user's likes, comments and story views from the counts, or adds them back. */
export async function setEngagementActive(
  transaction: Transaction,
  userId: string,
  isActive: boolean,
): Promise<void> {
  await transaction.execute(sql`
    WITH updated_likes AS (UPDATE likes SET is_user_active = ${isActive} WHERE user_id = ${userId}),
      updated_comments AS (
        UPDATE comments SET is_user_active = ${isActive} WHERE author_id = ${userId})
    UPDATE story_views SET is_user_active = ${isActive} WHERE viewer_id = ${userId}`);
}
