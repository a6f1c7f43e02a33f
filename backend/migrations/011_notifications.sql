-- A row holds only references. Its text and its visibility are read from the target each time.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  -- The record that this is about. A repeated event for it adds no second row.
  subject_id uuid NOT NULL,
  -- Null for a notice, and for likes, which have one row for each post.
  actor_id uuid REFERENCES users ON DELETE CASCADE,
  post_id uuid REFERENCES posts ON DELETE CASCADE,
  comment_id uuid REFERENCES comments ON DELETE CASCADE,
  message_id uuid REFERENCES messages ON DELETE CASCADE,
  live_session_id uuid REFERENCES live_sessions ON DELETE CASCADE,
  notice jsonb,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (subject_id, kind, recipient_id)
);
CREATE INDEX notifications_recipient ON notifications (recipient_id, created_at DESC, id DESC);
CREATE INDEX notifications_unread ON notifications (recipient_id) WHERE NOT is_read;
CREATE INDEX notifications_created_at ON notifications (created_at);
CREATE INDEX notifications_actor ON notifications (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX notifications_post ON notifications (post_id) WHERE post_id IS NOT NULL;
CREATE INDEX notifications_comment ON notifications (comment_id) WHERE comment_id IS NOT NULL;
CREATE INDEX notifications_message ON notifications (message_id) WHERE message_id IS NOT NULL;
CREATE INDEX notifications_live_session ON notifications (live_session_id)
  WHERE live_session_id IS NOT NULL;

-- Outlives the like, so that unliking and liking again does not notify a second time.
CREATE TABLE withdrawn_likes (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX withdrawn_likes_user ON withdrawn_likes (user_id);

CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX push_tokens_session ON push_tokens (session_id);
