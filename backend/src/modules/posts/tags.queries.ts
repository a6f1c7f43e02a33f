import { sql, type Queryable, type Sql } from '../../db';
import { selectFollowedAuthors } from './fragments';

/**
 * Selects the number of posts with a tag that the viewer may see: the public ones, except those
 * hidden by a block, and the followers-only ones open to them. `tagAlias` names a row of `tags`.
 */
export function selectVisibleTagPostCount(tagAlias: Sql, viewerId: string): Sql {
  return sql`(
    ${tagAlias}.public_post_count
    - (SELECT count(*) FROM post_tags
       WHERE tag = ${tagAlias}.name AND is_public
         AND author_id = ANY (ARRAY(SELECT user_id FROM blocked_user_ids(${viewerId}))))
    + (SELECT count(*) FROM post_tags
       WHERE ${tagAlias}.post_count > ${tagAlias}.public_post_count
         AND tag = ${tagAlias}.name AND NOT is_public
         AND author_id = ANY (ARRAY(${selectFollowedAuthors(viewerId)}))))`;
}

export async function countTagPosts(db: Queryable, viewerId: string, tag: string): Promise<number> {
  const row = await db.queryOptional<{ postCount: number }>(sql`
    SELECT ${selectVisibleTagPostCount(sql`tags`, viewerId)} AS post_count
    FROM tags WHERE name = ${tag}`);
  return row?.postCount ?? 0;
}
