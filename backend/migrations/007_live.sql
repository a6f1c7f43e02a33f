CREATE TABLE live_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  host_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  hub_id uuid REFERENCES hubs ON DELETE SET NULL,
  title text NOT NULL,
  mode text NOT NULL CHECK (mode IN ('audio', 'video')),
  state text NOT NULL CHECK (state IN ('scheduled', 'live', 'ended')),
  viewer_count integer NOT NULL DEFAULT 0,
  viewer_peak integer NOT NULL DEFAULT 0,
  -- Counted once, at the end, so that a comment writes no row shared by the room.
  comment_count integer,
  relay_url text,
  -- Updated every second. It has no index, so that those updates stay heap-only.
  host_seen_at timestamptz(3),
  scheduled_at timestamptz(3),
  started_at timestamptz(3),
  ended_at timestamptz(3),
  end_reason text CHECK (end_reason IN ('host', 'disconnected', 'moderation', 'cancelled'))
);
CREATE UNIQUE INDEX live_sessions_one_running ON live_sessions (host_id) WHERE state = 'live';
CREATE INDEX live_sessions_running ON live_sessions (started_at, id) WHERE state = 'live';
CREATE INDEX live_sessions_scheduled ON live_sessions (scheduled_at, id) WHERE state = 'scheduled';
CREATE INDEX live_sessions_host ON live_sessions (host_id, state);
CREATE INDEX live_sessions_hub ON live_sessions (hub_id, state) WHERE hub_id IS NOT NULL;

-- A server holds one lease for each room in which it has sockets, and renews it every second.
CREATE TABLE live_presence_leases (
  id uuid PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES live_sessions ON DELETE CASCADE,
  renewed_at timestamptz(3) NOT NULL
);
CREATE INDEX live_presence_leases_session ON live_presence_leases (session_id);

-- Everyone who has entered a running session, its host included. Deleted when the session ends.
CREATE TABLE live_participants (
  session_id uuid NOT NULL REFERENCES live_sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- False from the moment access is lost until the user is allowed to join again.
  is_admitted boolean NOT NULL DEFAULT true,
  is_removed boolean NOT NULL DEFAULT false,
  is_comment_muted boolean NOT NULL DEFAULT false,
  -- The leases of the servers on which the user has joined the channel.
  lease_ids uuid[] NOT NULL DEFAULT '{}',
  is_connected boolean NOT NULL GENERATED ALWAYS AS (cardinality(lease_ids) > 0) STORED,
  joined_at timestamptz(3) NOT NULL,
  disconnected_at timestamptz(3),
  hand_raised_at timestamptz(3),
  is_invited boolean NOT NULL DEFAULT false,
  seat smallint CHECK (seat BETWEEN 0 AND 8),
  is_self_muted boolean NOT NULL DEFAULT false,
  is_muted_by_host boolean NOT NULL DEFAULT false,
  PRIMARY KEY (session_id, user_id)
);
CREATE INDEX live_participants_user ON live_participants (user_id);
CREATE UNIQUE INDEX live_participants_seat ON live_participants (session_id, seat)
  WHERE seat IS NOT NULL;
CREATE INDEX live_participants_connected ON live_participants (session_id, joined_at, user_id)
  WHERE is_connected;
CREATE INDEX live_participants_hands ON live_participants (session_id, hand_raised_at, user_id)
  WHERE hand_raised_at IS NOT NULL;

-- The console sessions that may play a session's media.
CREATE TABLE live_observers (
  session_id uuid NOT NULL REFERENCES live_sessions ON DELETE CASCADE,
  -- No foreign key to staff_sessions: the row has to outlive that session until its media is cut.
  id uuid NOT NULL,
  PRIMARY KEY (session_id, id)
);

CREATE TABLE live_comments (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  session_id uuid NOT NULL REFERENCES live_sessions ON DELETE CASCADE,
  id uuid NOT NULL,
  text text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, session_id, id)
);
CREATE INDEX live_comments_session ON live_comments (session_id, created_at);
CREATE INDEX live_comments_created_at ON live_comments (created_at);
