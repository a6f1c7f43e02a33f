CREATE TABLE ai_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The client's id, shared by a message and its reply.
  request_id uuid NOT NULL,
  role text NOT NULL CHECK (role IN ('user', 'assistant')),
  mood text,
  text text NOT NULL,
  flagged boolean NOT NULL,
  follows_notice boolean NOT NULL,
  at timestamptz(3) NOT NULL,
  UNIQUE (user_id, request_id, role)
);
CREATE INDEX ai_messages_history ON ai_messages (user_id, sequence_number DESC);
CREATE INDEX ai_messages_notices ON ai_messages (user_id, at) WHERE follows_notice;

-- A member's current quota day. Its end is fixed when it starts.
CREATE TABLE ai_quota_days (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  time_zone text NOT NULL,
  resets_at timestamptz(3) NOT NULL,
  refused_count integer NOT NULL DEFAULT 0
);

-- Separate from ai_messages, so that clearing the history returns no quota. A row counts only
-- briefly until its reply is stored, so a server crash during a reply costs the member nothing.
CREATE TABLE ai_quota_reservations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  counts_until timestamptz(3) NOT NULL
);
CREATE INDEX ai_quota_reservations_user ON ai_quota_reservations (user_id);

CREATE TABLE crisis_referral_counts (
  utc_date date PRIMARY KEY,
  referral_count integer NOT NULL
);
