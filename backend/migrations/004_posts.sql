CREATE TABLE posts (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('reel', 'post', 'story', 'voice')),
  visibility text NOT NULL CHECK (visibility IN ('public', 'followers')),
  visibility_set_at timestamptz(3) NOT NULL,
  status text NOT NULL CHECK (status IN ('uploading', 'ready', 'failed', 'hidden', 'deleted')),
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3)
);
