CREATE TABLE media (
  id uuid PRIMARY KEY,
  -- Null after the owner was purged, until the files are deleted.
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  purpose text NOT NULL CHECK (purpose IN ('reel', 'post', 'story', 'voice', 'avatar', 'chat')),
  status text NOT NULL CHECK (status IN ('uploading', 'processing', 'ready', 'failed')),
  error_code text,
  size_bytes bigint NOT NULL,
  trim_start_sec double precision,
  trim_end_sec double precision,
  is_muted boolean NOT NULL DEFAULT false,
  -- The lease of the request that is writing to the upload.
  lock_id uuid,
  lock_expires_at timestamptz(3),
  kind text CHECK (kind IN ('photo', 'video', 'audio')),
  width integer,
  height integer,
  duration_sec double precision,
  has_audio boolean NOT NULL DEFAULT false,
  placeholder text,
  waveform real[],
  -- Bytes by rendition name.
  rendition_sizes jsonb NOT NULL DEFAULT '{}',
  is_attached boolean NOT NULL DEFAULT false,
  is_hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  -- When an unfinished or unattached upload counts as abandoned. Each chunk postpones it.
  expires_at timestamptz(3),
  deleted_at timestamptz(3)
);
CREATE INDEX media_owner ON media (owner_id, id);
CREATE INDEX media_unfinished_by_owner ON media (owner_id) WHERE status = 'uploading';
CREATE INDEX media_unfinished_expiry ON media (expires_at)
  WHERE status IN ('uploading', 'processing');
CREATE INDEX media_unattached_expiry ON media (expires_at) WHERE NOT is_attached;

-- Deleted media keeps its row and files, for staff only, while a hold refers to it.
CREATE TABLE media_holds (
  holder_id uuid NOT NULL,
  media_id uuid NOT NULL REFERENCES media,
  PRIMARY KEY (holder_id, media_id)
);
CREATE INDEX media_holds_media ON media_holds (media_id);

ALTER TABLE users ADD FOREIGN KEY (avatar_media_id) REFERENCES media ON DELETE SET NULL;
CREATE INDEX users_avatar_media ON users (avatar_media_id) WHERE avatar_media_id IS NOT NULL;
