CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null when Apple gave no verified address.
  email text CONSTRAINT users_email_unique UNIQUE,
  -- Null until onboarding.
  handle text COLLATE "C" CONSTRAINT users_handle_unique UNIQUE CHECK (handle ~ '^[a-z0-9_.]{3,24}$'),
  display_name text,
  bio text NOT NULL DEFAULT '',
  avatar_media_id uuid,
  interests text[] NOT NULL DEFAULT '{}',
  private_since timestamptz(3),
  is_private boolean NOT NULL GENERATED ALWAYS AS (private_since IS NOT NULL) STORED,
  dm_policy text NOT NULL DEFAULT 'everyone' CHECK (dm_policy IN ('everyone', 'following', 'none')),
  tracking_consent boolean NOT NULL DEFAULT false,
  notification_prefs jsonb NOT NULL DEFAULT
    '{"likes": true, "comments": true, "follows": true, "liveStarts": true, "hubMentions": true, "dms": true}',
  language text NOT NULL DEFAULT 'en',
  time_zone text NOT NULL DEFAULT 'UTC',
  region text,
  coin_balance integer NOT NULL DEFAULT 0 CHECK (coin_balance >= 0),
  -- Separate from deleted_at, so that a suspension outlasts deleting and restoring the account.
  suspended_at timestamptz(3),
  suspension_reason text,
  deleted_at timestamptz(3),
  status text NOT NULL GENERATED ALWAYS AS (
    CASE WHEN deleted_at IS NOT NULL THEN 'deleted'
         WHEN suspended_at IS NOT NULL THEN 'suspended'
         ELSE 'active' END) STORED,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX users_deleted_at ON users (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE user_identities (
  provider text NOT NULL CHECK (provider IN ('apple', 'google')),
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  apple_refresh_token text,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX user_identities_user ON user_identities (user_id);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  device_name text,
  created_at timestamptz(3) NOT NULL,
  last_used_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);
CREATE INDEX sessions_last_used_at ON sessions (last_used_at);

CREATE TABLE email_codes (
  email text NOT NULL,
  purpose text NOT NULL,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL,
  request_count integer NOT NULL DEFAULT 1,
  request_window_ends_at timestamptz(3) NOT NULL,
  PRIMARY KEY (email, purpose)
);
