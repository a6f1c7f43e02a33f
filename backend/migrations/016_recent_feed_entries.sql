-- Most pages read only the last few days. These indexes hold just those entries, so they stay in
-- memory however many posts exist. A sweep clears is_recent.
ALTER TABLE feed_entries ADD COLUMN is_recent boolean NOT NULL DEFAULT true;

CREATE INDEX feed_entries_recent_author_time
  ON feed_entries (author_id, created_at DESC, post_id DESC)
  WHERE is_recent AND audience <> 'none' AND valid_until = 'infinity';
CREATE INDEX feed_entries_recent_author_score
  ON feed_entries (author_id, base_score DESC, post_id DESC)
  INCLUDE (valid_from, valid_until, interest_mask, engagement_level, is_reel, audience)
  WHERE is_recent;
