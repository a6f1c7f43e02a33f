import { sql, type Transaction } from '../../db';
import { ENGAGEMENT_BONUS_MS, REPEAT_AUTHOR_PENALTY_MS, selectInterestMask } from './ranking';

/** The entry has no audience until `syncListings` runs. */
export async function insertFeedEntry(transaction: Transaction, postId: string): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO feed_entries (
      post_id, author_id, audience, is_reel, interest_mask, base_score, created_at, valid_from)
    SELECT post.id, post.author_id, 'none', post.kind = 'reel',
      ${selectInterestMask(sql`author.interests || post.tags`)},
      extract(epoch FROM post.created_at) * 1000 - ${REPEAT_AUTHOR_PENALTY_MS} * (
        SELECT count(*) FROM feed_entries
        WHERE author_id = post.author_id AND created_at > post.created_at - interval '24 hours'
          AND audience <> 'none' AND valid_until = 'infinity'
          AND (audience = 'public' OR post.visibility = 'followers')),
      post.created_at, post.created_at
    FROM posts AS post JOIN users AS author ON author.id = post.author_id
    WHERE post.id = ${postId}`);
}

/** Derives the feed audience and the tag rows of one post, or of all posts of an author. */
export async function syncListings(
  transaction: Transaction,
  scope: { postId: string } | { authorId: string },
  now: Date,
): Promise<void> {
  const isInScope =
    'postId' in scope
      ? sql`listing.post_id = ${scope.postId}`
      : sql`listing.author_id = ${scope.authorId}`;

  await transaction.execute(sql`
    UPDATE feed_entries AS listing SET audience = coalesce(
      (SELECT 'public' FROM visible_posts(NULL, ${now}) WHERE id = listing.post_id),
      (SELECT 'followers' FROM visible_posts(listing.author_id, ${now}) WHERE id = listing.post_id),
      'none')
    WHERE ${isInScope}`);
  await transaction.execute(sql`DELETE FROM post_tags AS listing WHERE ${isInScope}`);
  // Sorted, so that concurrent posts lock the rows of `tags` in the same order.
  await transaction.execute(sql`
    INSERT INTO post_tags (post_id, tag, author_id, is_public, created_at)
    SELECT post.id, tag, post.author_id, listing.audience = 'public', post.created_at
    FROM feed_entries AS listing
    JOIN posts AS post ON post.id = listing.post_id
    CROSS JOIN unnest(post.tags) AS tag
    WHERE ${isInScope} AND listing.audience <> 'none' AND listing.valid_until = 'infinity'
    ORDER BY tag`);
}

/** Replaces the post's feed entry once it reaches a higher engagement level. Levels never fall. */
export async function raiseEngagementLevel(
  transaction: Transaction,
  postId: string,
  now: Date,
): Promise<void> {
  // A comment counts as two likes. The cap stops one person's comments from lifting a post far.
  await transaction.execute(sql`
    WITH engagement AS (
      SELECT floor(log(2, 1 + like_count + 2 * least(comment_count, like_count + 1))) AS level
      FROM posts WHERE id = ${postId}),
    replaced AS (
      UPDATE feed_entries SET valid_until = ${now} FROM engagement
      WHERE post_id = ${postId} AND valid_until = 'infinity' AND engagement_level < level
      RETURNING *)
    INSERT INTO feed_entries (
      post_id, engagement_level, author_id, audience, is_reel, interest_mask, base_score,
      created_at, valid_from)
    SELECT post_id, level, author_id, audience, is_reel, interest_mask,
      base_score + (level - engagement_level) * ${ENGAGEMENT_BONUS_MS}, created_at, valid_until
    FROM replaced`);
}
