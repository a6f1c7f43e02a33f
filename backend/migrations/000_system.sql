CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- The form in which text is searched: lowercase and without accents. unaccent() itself is not
-- IMMUTABLE, so it cannot be indexed. ICU lowercases every script whatever the database's locale.
-- It writes a last sigma as ς, which would not match the same letter inside a longer word.
CREATE FUNCTION fold_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN replace(lower(unaccent('unaccent', normalize(value, NFKC)) COLLATE "und-x-icu"), 'ς', 'σ');

CREATE TABLE server_processes (
  id uuid PRIMARY KEY,
  worker_pool_ids text[] NOT NULL,
  heartbeat_at timestamptz NOT NULL,
  healthy_since timestamptz NOT NULL
);
