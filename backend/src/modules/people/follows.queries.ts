import type { Page, PageQuery } from '@afterglow/contract/core';
import { buildBeforeCursorCondition, buildPage, sql, type Queryable } from '../../db';
import { selectPersonColumns, type PersonRow } from './person';

export interface FollowPair {
  followerId: string;
  followeeId: string;
}

export type StoredFollowState = 'active' | 'requested';

export async function insertFollow(
  db: Queryable,
  { followerId, followeeId }: FollowPair,
  state: StoredFollowState,
  now: Date,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO follows (follower_id, followee_id, state, created_at)
    VALUES (${followerId}, ${followeeId}, ${state}, ${now})`);
}

/** Returns whether a row in one of `states` existed. */
export async function deleteFollow(
  db: Queryable,
  { followerId, followeeId }: FollowPair,
  states: StoredFollowState[],
  now: Date,
): Promise<boolean> {
  const rowCount = await db.execute(sql`
    WITH deleted AS (
      DELETE FROM follows
      WHERE follower_id = ${followerId} AND followee_id = ${followeeId} AND state = ANY(${states})
      RETURNING *),
    recorded AS (
      INSERT INTO ended_follows (follower_id, followee_id, created_at, ended_at)
      SELECT follower_id, followee_id, created_at, ${now} FROM deleted WHERE state = 'active'
      ON CONFLICT DO NOTHING)
    SELECT FROM deleted`);
  return rowCount > 0;
}

export function deleteFollowsEndedBefore(db: Queryable, cutoff: Date): Promise<number> {
  return db.execute(sql`DELETE FROM ended_follows WHERE ended_at <= ${cutoff}`);
}

export async function listRequesterIds(db: Queryable, followeeId: string): Promise<string[]> {
  const rows = await db.queryRows<{ followerId: string }>(sql`
    SELECT follower_id FROM follows WHERE followee_id = ${followeeId} AND state = 'requested'`);
  return rows.map(row => row.followerId);
}

/** Returns the follows that were still requests. */
export function activateFollows(
  db: Queryable,
  followeeId: string,
  followerIds: string[],
  now: Date,
): Promise<FollowPair[]> {
  return db.queryRows(sql`
    UPDATE follows SET state = 'active', created_at = ${now}
    WHERE followee_id = ${followeeId} AND follower_id = ANY(${followerIds}) AND state = 'requested'
    RETURNING follower_id, followee_id`);
}

export async function isProfileOpen(
  db: Queryable,
  viewerId: string,
  userId: string,
): Promise<boolean> {
  return (await db.execute(sql`SELECT FROM open_profiles(${viewerId}) WHERE id = ${userId}`)) > 0;
}

const FOLLOW_LISTS = {
  followers: {
    ownerColumn: sql`follow.followee_id`,
    personColumn: sql`follow.follower_id`,
    state: sql`'active'`,
  },
  following: {
    ownerColumn: sql`follow.follower_id`,
    personColumn: sql`follow.followee_id`,
    state: sql`'active'`,
  },
  requests: {
    ownerColumn: sql`follow.followee_id`,
    personColumn: sql`follow.follower_id`,
    state: sql`'requested'`,
  },
};

export interface FollowListQuery extends PageQuery {
  list: keyof typeof FOLLOW_LISTS;
  ownerId: string;
  viewerId: string;
}

export async function listFollowRows(
  db: Queryable,
  { list, ownerId, viewerId, cursor, limit }: FollowListQuery,
): Promise<Page<PersonRow>> {
  const { ownerColumn, personColumn, state } = FOLLOW_LISTS[list];
  const rows = await db.queryRows<PersonRow & { createdAt: string }>(sql`
    SELECT ${selectPersonColumns(viewerId)}, follow.created_at
    FROM follows AS follow
    JOIN visible_users(${viewerId}) AS person ON person.id = ${personColumn}
    WHERE ${ownerColumn} = ${ownerId} AND follow.state = ${state}
      AND ${buildBeforeCursorCondition(sql`follow.created_at, ${personColumn}`, cursor)}
    ORDER BY follow.created_at DESC, ${personColumn} DESC
    LIMIT ${limit + 1}`);
  return buildPage(rows, limit, row => [row.createdAt, row.summary.id]);
}
