-- The one definition of who may see what. Each function is a view with parameters: PostgreSQL
-- inlines it, so the caller's conditions and ORDER BY use the indexes of the underlying tables.
-- A null viewer_id is a visitor who is not signed in.

-- A block hides both users from each other, whoever created it.
CREATE FUNCTION blocked_user_ids(viewer_id uuid) RETURNS TABLE (user_id uuid)
LANGUAGE sql STABLE AS $$
  SELECT blocked_id FROM blocks WHERE blocker_id = viewer_id
  UNION ALL
  SELECT blocker_id FROM blocks WHERE blocked_id = viewer_id
$$;

-- The users whose name, avatar, comments, likes and messages the viewer may see.
CREATE FUNCTION visible_users(viewer_id uuid) RETURNS SETOF users
LANGUAGE sql STABLE AS $$
  SELECT * FROM users
  WHERE status = 'active'
    AND handle IS NOT NULL
    AND id NOT IN (SELECT user_id FROM blocked_user_ids(viewer_id))
$$;

-- Returns a row when the viewer may see the followers-only content of owner_id.
CREATE FUNCTION follower_access(viewer_id uuid, owner_id uuid) RETURNS SETOF boolean
LANGUAGE sql STABLE AS $$
  SELECT true
  WHERE viewer_id = owner_id OR EXISTS (
    SELECT FROM follows
    WHERE follower_id = viewer_id AND followee_id = owner_id AND state = 'active')
$$;

-- The users whose follow lists the viewer may see.
CREATE FUNCTION open_profiles(viewer_id uuid) RETURNS SETOF users
LANGUAGE sql STABLE AS $$
  SELECT * FROM visible_users(viewer_id) AS profile
  WHERE NOT profile.is_private OR EXISTS (SELECT FROM follower_access(viewer_id, profile.id))
$$;

-- Published posts. One marked public before its author went private counts as followers-only.
CREATE FUNCTION visible_posts(viewer_id uuid, viewed_at timestamptz) RETURNS SETOF posts
LANGUAGE sql STABLE AS $$
  SELECT post.* FROM posts AS post
  JOIN visible_users(viewer_id) AS author ON author.id = post.author_id
  WHERE post.status = 'ready'
    AND (post.expires_at IS NULL OR post.expires_at > viewed_at)
    AND (
      (post.visibility = 'public'
        AND (NOT author.is_private OR post.visibility_set_at > author.private_since))
      OR EXISTS (SELECT FROM follower_access(viewer_id, post.author_id)))
$$;

-- A private account's live session is for its followers, and for the members of its hub.
CREATE FUNCTION visible_lives(viewer_id uuid) RETURNS SETOF live_sessions
LANGUAGE sql STABLE AS $$
  SELECT live.* FROM live_sessions AS live
  JOIN visible_users(viewer_id) AS host ON host.id = live.host_id
  WHERE NOT host.is_private
    OR EXISTS (SELECT FROM follower_access(viewer_id, live.host_id))
    OR EXISTS (
      SELECT FROM hub_members AS member
      WHERE member.hub_id = live.hub_id AND member.user_id = viewer_id)
$$;
