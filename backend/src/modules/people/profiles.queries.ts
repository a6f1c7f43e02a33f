import type { Person, Profile } from '@afterglow/contract/people';
import { sql, type Queryable, type Sql, type Transaction } from '../../db';
import { selectFollowState, selectPersonColumns, type PersonRow } from './person';

export type ProfileRow = PersonRow & Omit<Profile, keyof Person>;

/** Whether the `dmPolicy` of the users row `recipient` admits messages from `senderId`. */
export function buildDmPolicyCondition(recipient: Sql, senderId: string): Sql {
  return sql`(${recipient}.id <> ${senderId} AND (
    ${recipient}.dm_policy = 'everyone'
    OR (${recipient}.dm_policy = 'following'
      AND ${selectFollowState(sql`${recipient}.id`, senderId)} = 'active')))`;
}

/** Subtracts blocked users from the stored counts, so the cost depends on the viewer's blocks. */
function findProfile(db: Queryable, viewerId: string, condition: Sql): Promise<ProfileRow | null> {
  return db.queryOptional(sql`
    SELECT ${selectPersonColumns(viewerId)}, person.bio, person.interests, person.created_at,
      coalesce((
        SELECT public_count
          + followers_only_count * EXISTS (SELECT FROM follower_access(${viewerId}, person.id))::integer
        FROM author_post_counts WHERE author_id = person.id), 0) AS post_count,
      coalesce(counts.follower_count, 0) - blocked_counts.follower_count AS follower_count,
      coalesce(counts.following_count, 0) - blocked_counts.following_count AS following_count,
      EXISTS (SELECT FROM open_profiles(${viewerId}) WHERE id = person.id) AS can_view_content,
      ${buildDmPolicyCondition(sql`person`, viewerId)} AS can_message,
      ${selectFollowState(sql`person.id`, viewerId)} = 'requested' AS has_requested_viewer
    FROM visible_users(${viewerId}) AS person
    LEFT JOIN follow_counts AS counts ON counts.user_id = person.id
    CROSS JOIN LATERAL (
      SELECT
        count(*) FILTER (WHERE ${selectFollowState(sql`blocked.id`, sql`person.id`)} = 'active')
          AS follower_count,
        count(*) FILTER (WHERE ${selectFollowState(sql`person.id`, sql`blocked.id`)} = 'active')
          AS following_count
      FROM users AS blocked
      WHERE blocked.id IN (SELECT user_id FROM blocked_user_ids(${viewerId}))
        AND blocked.status = 'active'
    ) AS blocked_counts
    WHERE ${condition}
    ORDER BY length(person.handle) DESC
    LIMIT 1`);
}

export function findProfileById(
  db: Queryable,
  viewerId: string,
  userId: string,
): Promise<ProfileRow | null> {
  return findProfile(db, viewerId, sql`person.id = ${userId}`);
}

/** Returns the profile with the longest of `handles`. */
export function findProfileByHandles(
  db: Queryable,
  viewerId: string,
  handles: string[],
): Promise<ProfileRow | null> {
  return findProfile(db, viewerId, sql`person.handle = ANY(${handles})`);
}

export function findPerson(
  db: Queryable,
  viewerId: string,
  userId: string,
): Promise<PersonRow | null> {
  return db.queryOptional(sql`
    SELECT ${selectPersonColumns(viewerId)}
    FROM visible_users(${viewerId}) AS person WHERE person.id = ${userId}`);
}

/** Serializes follow and block changes with each other, and with privacy and status changes. */
export async function lockUsers(transaction: Transaction, userIds: string[]): Promise<void> {
  await transaction.execute(
    sql`SELECT FROM users WHERE id = ANY(${userIds}) ORDER BY id FOR NO KEY UPDATE`,
  );
}
