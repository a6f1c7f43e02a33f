-- A deleted post keeps an emptied row, so that a late repeat of its request cannot create it again.
CREATE TABLE posts (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('reel', 'post', 'story', 'voice')),
  media_ids uuid[] NOT NULL DEFAULT '{}',
  caption text NOT NULL DEFAULT '',
  tags text[] NOT NULL DEFAULT '{}',
  visibility text NOT NULL CHECK (visibility IN ('public', 'followers')),
  visibility_set_at timestamptz(3) NOT NULL,
  status text NOT NULL CHECK (status IN ('uploading', 'ready', 'failed', 'hidden', 'deleted')),
  failure_code text,
  hidden_reason text,
  -- Maintained by update_post_counts(). Reads subtract the users hidden from the viewer by a block.
  like_count integer NOT NULL DEFAULT 0,
  comment_count integer NOT NULL DEFAULT 0,
  view_count integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3)
);
CREATE INDEX posts_author_kind ON posts (author_id, kind, created_at DESC, id DESC);
CREATE INDEX posts_author_grid ON posts (author_id, created_at DESC, id DESC)
  WHERE kind <> 'story' AND status <> 'deleted';
CREATE INDEX posts_author_stories ON posts (author_id, expires_at) WHERE kind = 'story';
CREATE INDEX posts_media_ids ON posts USING gin (media_ids) WITH (fastupdate = off);

-- is_user_active, here and below, is false while the user's account is suspended or deleted.
CREATE TABLE likes (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_user_active boolean NOT NULL DEFAULT true,
  is_counted boolean NOT NULL GENERATED ALWAYS AS (is_user_active) STORED,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, post_id)
);
CREATE INDEX likes_post ON likes (post_id, created_at DESC, user_id DESC);

-- A deleted comment keeps an emptied row for the same reason as a post.
CREATE TABLE comments (
  id uuid PRIMARY KEY,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden', 'deleted')),
  hidden_reason text,
  is_user_active boolean NOT NULL DEFAULT true,
  is_counted boolean NOT NULL GENERATED ALWAYS AS (is_user_active AND status = 'visible') STORED,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX comments_post ON comments (post_id, created_at DESC, id DESC);
CREATE INDEX comments_author ON comments (author_id, post_id);

CREATE TABLE story_views (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  viewer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The author's own view marks the story as seen for them, and is neither counted nor listed.
  is_author boolean NOT NULL DEFAULT false,
  is_user_active boolean NOT NULL DEFAULT true,
  is_counted boolean NOT NULL GENERATED ALWAYS AS (is_user_active AND NOT is_author) STORED,
  viewed_at timestamptz(3) NOT NULL,
  PRIMARY KEY (viewer_id, post_id)
);
CREATE INDEX story_views_post ON story_views (post_id, viewed_at DESC, viewer_id DESC);

-- A trigger, so that the counts also follow rows that a foreign key deletes.
CREATE FUNCTION update_post_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  delta integer := (NEW.is_counted IS TRUE)::integer - (OLD.is_counted IS TRUE)::integer;
BEGIN
  IF delta <> 0 THEN
    UPDATE posts SET
      like_count = like_count + CASE TG_TABLE_NAME WHEN 'likes' THEN delta ELSE 0 END,
      comment_count = comment_count + CASE TG_TABLE_NAME WHEN 'comments' THEN delta ELSE 0 END,
      view_count = view_count + CASE TG_TABLE_NAME WHEN 'story_views' THEN delta ELSE 0 END
    WHERE id = coalesce(NEW.post_id, OLD.post_id) AND status <> 'deleted';
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER update_post_counts AFTER INSERT OR UPDATE OR DELETE ON likes
  FOR EACH ROW EXECUTE FUNCTION update_post_counts();
CREATE TRIGGER update_post_counts AFTER INSERT OR UPDATE OR DELETE ON comments
  FOR EACH ROW EXECUTE FUNCTION update_post_counts();
CREATE TRIGGER update_post_counts AFTER INSERT OR UPDATE OR DELETE ON story_views
  FOR EACH ROW EXECUTE FUNCTION update_post_counts();

-- What the feeds choose from: narrow rows for index-only scans. `audience` is derived from
-- visible_posts(). A new score is a new row, so that all pages of For you can rank as of one time.
CREATE TABLE feed_entries (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  engagement_level smallint NOT NULL DEFAULT 0,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  audience text NOT NULL CHECK (audience IN ('public', 'followers', 'none')),
  is_reel boolean NOT NULL,
  interest_mask integer NOT NULL,
  base_score bigint NOT NULL,
  created_at timestamptz(3) NOT NULL,
  valid_from timestamptz(3) NOT NULL,
  valid_until timestamptz(3) NOT NULL DEFAULT 'infinity',
  PRIMARY KEY (post_id, engagement_level)
);
CREATE INDEX feed_entries_author_time ON feed_entries (author_id, created_at DESC, post_id DESC)
  WHERE audience <> 'none' AND valid_until = 'infinity';
CREATE INDEX feed_entries_author_score ON feed_entries (author_id, base_score DESC, post_id DESC)
  INCLUDE (valid_from, valid_until, interest_mask, engagement_level, is_reel, audience);
CREATE INDEX feed_entries_public_score ON feed_entries (base_score DESC, post_id DESC)
  INCLUDE (author_id, valid_from, valid_until, interest_mask, engagement_level)
  WHERE audience = 'public';
CREATE INDEX feed_entries_public_reel_score ON feed_entries (base_score DESC, post_id DESC)
  INCLUDE (author_id, valid_from, valid_until, interest_mask, engagement_level)
  WHERE audience = 'public' AND is_reel;

-- An author's published posts by audience, without stories. Maintained by update_author_post_counts().
CREATE TABLE author_post_counts (
  author_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  public_count integer NOT NULL DEFAULT 0,
  followers_only_count integer NOT NULL DEFAULT 0
);

CREATE FUNCTION update_author_post_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- A post has exactly one entry of level 0, which stands for it here.
  IF coalesce(NEW.engagement_level, OLD.engagement_level) > 0 OR NEW.audience = OLD.audience THEN
    RETURN NULL;
  END IF;
  IF TG_OP = 'INSERT' THEN
    INSERT INTO author_post_counts (author_id) VALUES (NEW.author_id) ON CONFLICT DO NOTHING;
  END IF;
  UPDATE author_post_counts SET
    public_count = public_count
      + ((NEW.audience = 'public') IS TRUE)::integer - ((OLD.audience = 'public') IS TRUE)::integer,
    followers_only_count = followers_only_count
      + ((NEW.audience = 'followers') IS TRUE)::integer
      - ((OLD.audience = 'followers') IS TRUE)::integer
  WHERE author_id = coalesce(NEW.author_id, OLD.author_id);
  RETURN NULL;
END $$;

CREATE TRIGGER update_author_post_counts AFTER INSERT OR UPDATE OF audience OR DELETE ON feed_entries
  FOR EACH ROW EXECUTE FUNCTION update_author_post_counts();

-- Rows exist only for posts that at least the author's followers may see, and never for stories.
CREATE TABLE post_tags (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  tag text NOT NULL,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_public boolean NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (post_id, tag)
);
CREATE INDEX post_tags_tag ON post_tags (tag, created_at DESC, post_id DESC);
CREATE INDEX post_tags_author ON post_tags (author_id, tag, is_public);

-- Maintained by update_tag_counts(). A row may stem from posts that a viewer may not see, so
-- replies use selectVisibleTagPostCount() and omit a tag when that is 0.
CREATE TABLE tags (
  name text PRIMARY KEY,
  search_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (fold_search_text(name)) STORED,
  post_count integer NOT NULL,
  public_post_count integer NOT NULL
);
CREATE INDEX tags_search_prefix ON tags (search_name);
CREATE INDEX tags_search_trigrams ON tags USING gin (search_name gin_trgm_ops);
CREATE INDEX tags_popularity ON tags (public_post_count DESC, name);

CREATE FUNCTION update_tag_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  tag_name text := coalesce(NEW.tag, OLD.tag);
BEGIN
  IF TG_OP = 'INSERT' THEN
    INSERT INTO tags (name, post_count, public_post_count)
    VALUES (tag_name, 1, NEW.is_public::integer)
    ON CONFLICT (name) DO UPDATE SET
      post_count = tags.post_count + 1,
      public_post_count = tags.public_post_count + excluded.public_post_count;
  ELSE
    UPDATE tags SET
      post_count = post_count - 1,
      public_post_count = public_post_count - OLD.is_public::integer
    WHERE name = tag_name;
    DELETE FROM tags WHERE name = tag_name AND post_count = 0;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER update_tag_counts AFTER INSERT OR DELETE ON post_tags
  FOR EACH ROW EXECUTE FUNCTION update_tag_counts();
