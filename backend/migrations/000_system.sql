CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- The form in which text is searched: lowercase and without accents. unaccent() itself is not
-- IMMUTABLE, so it cannot be indexed.
CREATE FUNCTION fold_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN lower(unaccent('unaccent', normalize(value, NFKC)));

CREATE TABLE server_processes (
  id uuid PRIMARY KEY,
  worker_pool_ids text[] NOT NULL,
  heartbeat_at timestamptz NOT NULL,
  healthy_since timestamptz NOT NULL
);
