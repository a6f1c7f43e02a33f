import type { NewReport } from '@afterglow/contract/moderation';
import { sql, type Queryable, type Sql } from '../../db';
import { canReportMessage } from '../chat';
import { findCompanionReply } from '../companion';

async function hasRows(db: Queryable, statement: Sql): Promise<boolean> {
  return (await db.execute(sql`${statement} LIMIT 1`)) > 0;
}

/** A member may report what they can see and, in spite of a block, what they have received. */
export async function canReportTarget(
  db: Queryable,
  reporterId: string,
  { targetType, targetId }: NewReport,
  now: Date,
): Promise<boolean> {
  const selectReceivedComments = sql`
    SELECT FROM comments JOIN posts ON posts.id = post_id AND posts.author_id = ${reporterId}
    WHERE comments.status = 'visible'`;

  switch (targetType) {
    case 'post':
      return hasRows(
        db,
        sql`SELECT FROM visible_posts(${reporterId}, ${now}) WHERE id = ${targetId}`,
      );
    case 'comment':
      return hasRows(
        db,
        sql`
        SELECT FROM comments
        JOIN visible_users(${reporterId}) AS author ON author.id = comments.author_id
        JOIN visible_posts(${reporterId}, ${now}) AS post ON post.id = post_id
        WHERE comments.id = ${targetId} AND comments.status = 'visible'
        UNION ALL ${selectReceivedComments} AND comments.id = ${targetId}`,
      );
    case 'message':
      return canReportMessage(db, reporterId, targetId);
    case 'user':
      return hasRows(
        db,
        sql`
        SELECT FROM visible_users(${reporterId}) WHERE id = ${targetId}
        UNION ALL SELECT FROM blocks WHERE blocker_id = ${reporterId} AND blocked_id = ${targetId}
        UNION ALL SELECT FROM conversation_members
          WHERE user_id = ${reporterId} AND peer_id = ${targetId} AND received_sequence > 0
        UNION ALL ${selectReceivedComments} AND comments.author_id = ${targetId}`,
      );
    case 'hub':
      return hasRows(db, sql`SELECT FROM hubs WHERE id = ${targetId} AND closed_at IS NULL`);
    case 'session':
      return hasRows(
        db,
        sql`
        SELECT FROM visible_lives(${reporterId}) WHERE id = ${targetId}
        UNION ALL SELECT FROM live_participants
          WHERE session_id = ${targetId} AND user_id = ${reporterId}`,
      );
    case 'aiMessage':
      return (await findCompanionReply(db, reporterId, targetId)) !== null;
  }
}
