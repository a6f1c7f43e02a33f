import type { LiveComment } from '@afterglow/contract/live';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db';
import { AppError } from '../../errors';
import { textPostedEvent, toUserSummary } from '../accounts';
import { requireLiveAccess } from './access.service';
import {
  findComment,
  insertComment,
  listNewestCommentRows,
  type LiveCommentRow,
  type NewLiveComment,
} from './comments.queries';
import { roomItemEvent } from './live.events';

const RECENT_COMMENT_COUNT = 50;

function toLiveComment(context: ServerContext, row: LiveCommentRow): LiveComment {
  return { ...row, author: toUserSummary(context, row.author) };
}

/** A repeated `id` returns the first comment and delivers nothing. */
export function postComment(context: ServerContext, input: NewLiveComment): Promise<LiveComment> {
  const { sessionId, userId: authorId, text } = input;
  return context.db.runTransaction(async transaction => {
    const insertedRow = await insertComment(transaction, input, context.clock.now());
    if (!insertedRow) {
      const existingRow = await findComment(transaction, input);
      if (existingRow) return toLiveComment(context, existingRow);
      await requireLiveAccess(transaction, input);
      throw new AppError('comments_muted');
    }

    const comment = toLiveComment(context, insertedRow);
    await context.events.emit(transaction, textPostedEvent, {
      targetType: 'session',
      targetId: sessionId,
      authorId,
      text,
    });
    await context.bus.publish(transaction, roomItemEvent, {
      sessionId,
      event: 'live:comment',
      authorId,
      content: comment,
    });
    return comment;
  });
}

/** The last comments of a session, oldest first, for staff. It applies no visibility rule. */
export async function listRecentLiveComments(
  context: ServerContext,
  db: Queryable,
  sessionId: string,
): Promise<LiveComment[]> {
  const rows = await listNewestCommentRows(db, sessionId, RECENT_COMMENT_COUNT);
  return rows.toReversed().map(row => toLiveComment(context, row));
}
