import type { ContentIds } from '@afterglow/contract/moderation';
import { sql, type Queryable } from '../../db';
import { selectVisibleMessageIds } from '../chat';

/** An unknown id is returned like a hidden one, so the result reveals no more than a 404. */
export function filterHiddenIds(
  db: Queryable,
  viewerId: string,
  { userIds, postIds, messageIds }: ContentIds,
  now: Date,
): Promise<ContentIds> {
  return db.queryOne(sql`
    SELECT
      ARRAY(
        SELECT unnest(${userIds}::uuid[])
        EXCEPT SELECT id FROM visible_users(${viewerId}) WHERE id = ANY(${userIds})
      ) AS user_ids,
      ARRAY(
        SELECT unnest(${postIds}::uuid[])
        EXCEPT SELECT id FROM visible_posts(${viewerId}, ${now}) WHERE id = ANY(${postIds})
        EXCEPT SELECT id FROM posts
          WHERE id = ANY(${postIds}) AND author_id = ${viewerId} AND status <> 'deleted'
      ) AS post_ids,
      ARRAY(
        SELECT unnest(${messageIds}::uuid[])
        EXCEPT ${selectVisibleMessageIds(viewerId, messageIds)}
      ) AS message_ids`);
}
