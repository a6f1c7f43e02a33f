-- Media is visible to its owner, and to whoever may see the record that it is attached to.
CREATE FUNCTION visible_media(viewer_id uuid, viewed_at timestamptz) RETURNS SETOF media
LANGUAGE sql STABLE AS $$
  SELECT media.* FROM media
  JOIN visible_users(viewer_id) AS owner ON owner.id = media.owner_id
  WHERE NOT media.is_hidden AND media.deleted_at IS NULL AND (
    owner.id = viewer_id
    OR owner.avatar_media_id = media.id
    OR EXISTS (
      SELECT FROM visible_posts(viewer_id, viewed_at) AS post
      WHERE post.author_id = owner.id AND post.media_ids @> ARRAY[media.id])
    OR EXISTS (
      SELECT FROM messages AS message
      JOIN conversation_members AS member USING (conversation_id)
      WHERE message.media_id = media.id AND member.user_id = viewer_id))
$$;
