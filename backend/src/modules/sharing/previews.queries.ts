import { sql, type Queryable } from '../../db';

export interface Preview {
  kind: 'post' | 'reel' | 'story' | 'voice' | 'profile' | 'hub' | 'scheduled' | 'live';
  title: string;
  subtitle: string | null;
  description: string | null;
  imageMediaId: string | null;
  avatarMediaId: string | null;
  /** Only for a hub. */
  memberCount?: number;
}

// Every query reads as a visitor who is not signed in, which is the null viewer.

export function findPostPreview(db: Queryable, postId: string, now: Date): Promise<Preview | null> {
  return db.queryOptional(sql`
    SELECT post.kind, author.display_name AS title, '@' || author.handle AS subtitle,
      post.caption AS description, author.avatar_media_id,
      CASE WHEN post.kind <> 'voice' THEN post.media_ids[1] END AS image_media_id
    FROM visible_posts(NULL, ${now}) AS post JOIN users AS author ON author.id = post.author_id
    WHERE post.id = ${postId}`);
}

export function findProfilePreview(db: Queryable, handle: string): Promise<Preview | null> {
  return db.queryOptional(sql`
    SELECT 'profile' AS kind, display_name AS title, '@' || handle AS subtitle,
      bio AS description, avatar_media_id, NULL AS image_media_id
    FROM open_profiles(NULL) WHERE handle = ${handle}`);
}

export function findHubPreview(db: Queryable, hubId: string): Promise<Preview | null> {
  return db.queryOptional(sql`
    SELECT 'hub' AS kind, name AS title, NULL AS subtitle, member_count,
      description, NULL AS avatar_media_id, NULL AS image_media_id
    FROM hubs WHERE id = ${hubId} AND closed_at IS NULL`);
}

export function findLivePreview(db: Queryable, sessionId: string): Promise<Preview | null> {
  return db.queryOptional(sql`
    SELECT live.state AS kind, live.title, '@' || host.handle AS subtitle,
      NULL AS description, host.avatar_media_id, NULL AS image_media_id
    FROM visible_lives(NULL) AS live JOIN users AS host ON host.id = live.host_id
    WHERE live.id = ${sessionId} AND live.state <> 'ended'`);
}
