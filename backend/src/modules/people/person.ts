import type { Person } from '@afterglow/contract/people';
import type { ServerContext } from '../../context';
import { sql, type Sql } from '../../db';
import { selectUserSummary, toUserSummary, type UserSummaryRow } from '../accounts';

export interface PersonRow extends Pick<Person, 'isPrivate' | 'followState' | 'followsViewer'> {
  summary: UserSummaryRow;
}

export function selectFollowState(followerId: Sql | string, followeeId: Sql | string): Sql {
  return sql`coalesce(
    (SELECT state FROM follows WHERE follower_id = ${followerId} AND followee_id = ${followeeId}),
    'none')`;
}

/** Selects the columns of a PersonRow from the users row that is aliased `person`. */
export function selectPersonColumns(viewerId: string): Sql {
  return sql`
    ${selectUserSummary(sql`person`)} AS summary,
    person.is_private,
    ${selectFollowState(viewerId, sql`person.id`)} AS follow_state,
    ${selectFollowState(sql`person.id`, viewerId)} = 'active' AS follows_viewer`;
}

export function toPerson(context: ServerContext, row: PersonRow): Person {
  const { summary, isPrivate, followState, followsViewer } = row;
  return { ...toUserSummary(context, summary), isPrivate, followState, followsViewer };
}
