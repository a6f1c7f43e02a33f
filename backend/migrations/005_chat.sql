CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('hub', 'direct')),
  -- Writers increment these counters and hold the row lock until commit, so the values become
  -- visible in order.
  last_sequence bigint NOT NULL DEFAULT 0,
  revision bigint NOT NULL DEFAULT 0,
  -- Replaced to invalidate the messages that clients have cached.
  visibility_salt uuid NOT NULL DEFAULT gen_random_uuid(),
  is_closed boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
) WITH (fillfactor = 70);

-- Declared in the order in which members are listed.
CREATE TYPE member_role AS ENUM ('owner', 'moderator', 'member');

CREATE TABLE conversation_members (
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role member_role NOT NULL,
  muted boolean NOT NULL DEFAULT false,
  read_sequence bigint NOT NULL DEFAULT 0,
  joined_at timestamptz(3) NOT NULL,
  -- The next three are null in a hub, where a message must not update every member's row.
  peer_id uuid REFERENCES users ON DELETE CASCADE,
  last_message_at timestamptz(3),
  received_sequence bigint,
  -- Indexed in place of read_sequence, so that most updates of that column touch no index.
  may_have_unread boolean GENERATED ALWAYS AS (received_sequence > read_sequence) STORED,
  PRIMARY KEY (conversation_id, user_id),
  CONSTRAINT conversation_members_peer_unique UNIQUE (user_id, peer_id)
) WITH (fillfactor = 85);
CREATE INDEX conversation_members_peer ON conversation_members (peer_id) WHERE peer_id IS NOT NULL;
CREATE INDEX conversation_members_seniority
  ON conversation_members (conversation_id, role, joined_at, user_id) WHERE peer_id IS NULL;
CREATE INDEX conversation_members_recent
  ON conversation_members (user_id, last_message_at DESC, conversation_id DESC)
  WHERE last_message_at IS NOT NULL;
CREATE INDEX conversation_members_unread ON conversation_members (user_id) WHERE may_have_unread;

CREATE TABLE messages (
  id uuid CONSTRAINT messages_id_unique PRIMARY KEY,
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  sequence bigint NOT NULL,
  revision bigint NOT NULL DEFAULT 0,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('text', 'image', 'voice')),
  body text NOT NULL,
  media_id uuid REFERENCES media ON DELETE SET NULL,
  -- No foreign keys: a reply still says that it is one after its subject was purged.
  reply_to_id uuid,
  story_id uuid,
  -- A deleted message keeps its row without content, so that its id stays a valid cursor and a
  -- late resend does not store it again. Staff hide a message, which keeps its content.
  status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden', 'deleted')),
  pinned boolean NOT NULL DEFAULT false CHECK (NOT pinned OR status = 'visible'),
  -- The revision at which `pinned` last changed.
  pin_revision bigint,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (conversation_id, sequence)
);
CREATE INDEX messages_visible ON messages (conversation_id, sequence) INCLUDE (author_id)
  WHERE status = 'visible';
CREATE INDEX messages_changed ON messages (conversation_id, revision) WHERE revision > 0;
CREATE INDEX messages_pinned ON messages (conversation_id, pin_revision) WHERE pinned;
CREATE INDEX messages_author ON messages (author_id, conversation_id);
CREATE UNIQUE INDEX messages_media ON messages (media_id) WHERE media_id IS NOT NULL;

CREATE TABLE message_reactions (
  message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
  emoji text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (message_id, emoji, user_id)
);
CREATE INDEX message_reactions_user ON message_reactions (user_id);
