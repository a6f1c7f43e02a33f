import type { ServerContext } from '../../context';
import type { Transaction } from '../../db';
import { resolveMentions, textPostedEvent } from '../accounts';
import { postMentionEvent, type MentionSource } from './posts.events';
import { filterPostAudience } from './posts.queries';

async function listMentionedUserIds(
  transaction: Transaction,
  authorId: string,
  text: string,
): Promise<string[]> {
  const users = await resolveMentions(transaction, authorId, text);
  return users.map(user => user.id).filter(userId => userId !== authorId);
}

/** Emits the events for a caption or comment that others can now read. */
export async function announceText(
  { events, clock }: ServerContext,
  transaction: Transaction,
  source: MentionSource,
  text: string,
  previousText = '',
): Promise<void> {
  if (text === '' || text === previousText) return;
  const { postId, commentId, authorId } = source;
  await events.emit(transaction, textPostedEvent, {
    targetType: commentId ? 'comment' : 'post',
    targetId: commentId ?? postId,
    authorId,
    text,
  });

  const previousUserIds = await listMentionedUserIds(transaction, authorId, previousText);
  const mentionedUserIds = await listMentionedUserIds(transaction, authorId, text);
  const newUserIds = mentionedUserIds.filter(userId => !previousUserIds.includes(userId));
  if (newUserIds.length === 0) return;

  const userIds = await filterPostAudience(transaction, postId, newUserIds, clock.now());
  if (userIds.length > 0) await events.emit(transaction, postMentionEvent, { ...source, userIds });
}
