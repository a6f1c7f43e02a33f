import { extractMentionCandidates } from '@afterglow/contract/text';
import { sql, type Queryable } from '../../db';

interface MentionedUser {
  id: string;
  handle: string;
}

/** Returns the users that `text` mentions, among those whom its author may see. */
export async function resolveMentions(
  db: Queryable,
  authorId: string,
  text: string,
): Promise<MentionedUser[]> {
  const candidateLists = extractMentionCandidates(text);
  if (candidateLists.length === 0) return [];

  const users = await db.queryRows<MentionedUser>(sql`
    SELECT id, handle FROM visible_users(${authorId}) WHERE handle = ANY(${candidateLists.flat()})`);
  const existingHandles = new Set(users.map(user => user.handle));
  const mentionedHandles = new Set(
    candidateLists.map(candidates => candidates.find(handle => existingHandles.has(handle))),
  );
  return users.filter(user => mentionedHandles.has(user.handle));
}
