CREATE TABLE hubs (
  -- A hub and its conversation have the same id.
  id uuid PRIMARY KEY REFERENCES conversations,
  name text NOT NULL,
  -- A hash of the name without differences of case, spacing and Unicode form. The name itself can
  -- exceed the row size limit of a B-tree index.
  name_key bytea NOT NULL CONSTRAINT hubs_name_unique UNIQUE,
  topic text NOT NULL
    CHECK (topic IN ('music', 'art', 'gaming', 'lifestyle', 'sports', 'tech', 'other')),
  description text NOT NULL,
  rules text NOT NULL,
  search_name text NOT NULL GENERATED ALWAYS AS (fold_search_text(name)) STORED,
  search_text text NOT NULL GENERATED ALWAYS AS (fold_search_text(name || ' ' || description)) STORED,
  -- A successor takes over when the owner's account is deleted, long before it is purged.
  owner_id uuid NOT NULL REFERENCES users ON DELETE RESTRICT,
  -- Members whose account is active.
  member_count integer NOT NULL DEFAULT 0,
  -- Set while staff keep the hub closed.
  closed_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX hubs_owner ON hubs (owner_id);
CREATE INDEX hubs_size ON hubs (member_count DESC, id DESC) WHERE closed_at IS NULL;
CREATE INDEX hubs_topic_size ON hubs (topic, member_count DESC, id DESC) WHERE closed_at IS NULL;
CREATE INDEX hubs_search ON hubs USING gin (search_text gin_trgm_ops);

CREATE VIEW hub_members AS
  SELECT conversation_id AS hub_id, user_id, role, muted, joined_at
  FROM conversation_members WHERE peer_id IS NULL;

CREATE TABLE hub_bans (
  hub_id uuid NOT NULL REFERENCES hubs ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (hub_id, user_id)
);
CREATE INDEX hub_bans_recent ON hub_bans (hub_id, created_at DESC, user_id DESC);
CREATE INDEX hub_bans_user ON hub_bans (user_id);
