CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  state text NOT NULL CHECK (state IN ('active', 'requested')),
  created_at timestamptz(3) NOT NULL,
  -- Without INCLUDE, the planner answers a pair lookup by scanning a list index instead.
  PRIMARY KEY (follower_id, followee_id) INCLUDE (state),
  CHECK (follower_id <> followee_id)
);
CREATE INDEX follows_followee ON follows (followee_id, state, created_at DESC, follower_id DESC);
CREATE INDEX follows_follower ON follows (follower_id, state, created_at DESC, followee_id DESC);

-- Kept for a day, so that later pages of For you rank with the follows of their first page.
CREATE TABLE ended_follows (
  follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3) NOT NULL,
  PRIMARY KEY (follower_id, ended_at, followee_id)
);
CREATE INDEX ended_follows_followee ON ended_follows (followee_id);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked ON blocks (blocked_id, blocker_id);
CREATE INDEX blocks_blocker ON blocks (blocker_id, created_at DESC, blocked_id DESC);

-- Counts active follows whose other user is active. A user without a row has none.
CREATE TABLE follow_counts (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  follower_count integer NOT NULL,
  following_count integer NOT NULL
);

-- The trigger's argument is 1 for added rows and -1 for removed rows.
CREATE FUNCTION count_changed_follows() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  delta integer := TG_ARGV[0];
BEGIN
  INSERT INTO follow_counts AS counts
  SELECT side.user_id,
    delta * count(*) FILTER (WHERE side.is_followee AND other_user.status = 'active'),
    delta * count(*) FILTER (WHERE NOT side.is_followee AND other_user.status = 'active')
  FROM changed_follows AS follow
  CROSS JOIN LATERAL (VALUES
    (follow.followee_id, follow.follower_id, true),
    (follow.follower_id, follow.followee_id, false)
  ) AS side (user_id, other_user_id, is_followee)
  JOIN users AS other_user ON other_user.id = side.other_user_id
  WHERE follow.state = 'active'
    -- A purge deletes the user before it cascades to their follows.
    AND EXISTS (SELECT FROM users WHERE id = side.user_id)
  GROUP BY side.user_id
  ORDER BY side.user_id
  ON CONFLICT (user_id) DO UPDATE SET
    follower_count = counts.follower_count + excluded.follower_count,
    following_count = counts.following_count + excluded.following_count;
  RETURN NULL;
END $$;

CREATE TRIGGER follows_count_inserted AFTER INSERT ON follows
  REFERENCING NEW TABLE AS changed_follows EXECUTE FUNCTION count_changed_follows('1');
CREATE TRIGGER follows_count_deleted AFTER DELETE ON follows
  REFERENCING OLD TABLE AS changed_follows EXECUTE FUNCTION count_changed_follows('-1');
CREATE TRIGGER follows_count_updated_new AFTER UPDATE ON follows
  REFERENCING NEW TABLE AS changed_follows EXECUTE FUNCTION count_changed_follows('1');
CREATE TRIGGER follows_count_updated_old AFTER UPDATE ON follows
  REFERENCING OLD TABLE AS changed_follows EXECUTE FUNCTION count_changed_follows('-1');

-- A suspended or deleted user leaves the counts of others, and returns to them when restored.
CREATE FUNCTION count_follows_of_changed_user() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  delta integer := CASE WHEN NEW.status = 'active' THEN 1 ELSE -1 END;
BEGIN
  UPDATE follow_counts SET follower_count = follower_count + delta
  WHERE user_id IN (
    SELECT followee_id FROM follows WHERE follower_id = NEW.id AND state = 'active');
  UPDATE follow_counts SET following_count = following_count + delta
  WHERE user_id IN (
    SELECT follower_id FROM follows WHERE followee_id = NEW.id AND state = 'active');
  RETURN NULL;
END $$;

CREATE TRIGGER users_count_follows AFTER UPDATE OF suspended_at, deleted_at ON users
  FOR EACH ROW WHEN ((OLD.status = 'active') <> (NEW.status = 'active'))
  EXECUTE FUNCTION count_follows_of_changed_user();
