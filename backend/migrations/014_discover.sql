-- Starts with the display name, so that a B-tree serves its prefixes. Handles have their own index.
ALTER TABLE users ADD COLUMN search_text text COLLATE "C"
  GENERATED ALWAYS AS (fold_search_text(display_name) || ' ' || handle) STORED;

CREATE INDEX users_search_prefix ON users (search_text);
CREATE INDEX users_search_trigrams ON users USING gin (search_text gin_trgm_ops)
  WITH (fastupdate = off);

CREATE INDEX follow_counts_popularity ON follow_counts (follower_count DESC, user_id);
