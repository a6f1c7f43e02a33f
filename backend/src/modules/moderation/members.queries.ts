import { normalizeIdentifier } from '@afterglow/contract/accounts';
import { idSchema, type Page } from '@afterglow/contract/core';
import type { MemberListing, MemberQuery, MemberRecord } from '@afterglow/contract/moderation';
import {
  buildBeforeCursorCondition,
  buildContainsCondition,
  buildPage,
  emptySql,
  sql,
  type Queryable,
  type Sql,
  type Transaction,
} from '../../db';
import { selectUserSummary, type UserSummaryRow } from '../accounts';

type MemberRow<Member> = Omit<Member, 'id' | 'handle' | 'displayName' | 'avatarUrl'> & {
  summary: UserSummaryRow;
};

const IS_STAFF = sql`users.id IN (SELECT user_id FROM staff_members)`;
const LISTING_COLUMNS = sql`
  ${selectUserSummary(sql`users`)} AS summary, email, ${IS_STAFF} AS is_staff, suspended_at,
  deleted_at, created_at`;
// Must match the expression of the index users_console_search.
const SEARCH_TEXT = sql`
  fold_search_text(handle COLLATE "default" || ' ' || display_name || ' ' || coalesce(email, ''))`;
const SCOPE_CONDITIONS: Record<MemberQuery['scope'], Sql> = {
  all: sql`TRUE`,
  suspended: sql`suspended_at IS NOT NULL`,
  staff: IS_STAFF,
};

/** An exact e-mail address or id finds only its account. An exact handle precedes partial matches. */
export async function searchMemberRows(
  db: Queryable,
  { q, scope, cursor, limit }: MemberQuery,
): Promise<Page<MemberRow<MemberListing>>> {
  const term = normalizeIdentifier(q).replace(/^@/, '');
  const isExactMatch = sql`(
    handle = ${term} OR email = ${term} OR id = ${idSchema.safeParse(term).data}::uuid)`;
  const selectMembers = sql`
    SELECT ${LISTING_COLUMNS} FROM users WHERE handle IS NOT NULL AND ${SCOPE_CONDITIONS[scope]}`;

  const exactRows =
    term && !cursor
      ? await db.queryRows<MemberRow<MemberListing>>(sql`${selectMembers} AND ${isExactMatch}`)
      : [];
  if (exactRows.some(row => row.summary.handle !== term))
    return { items: exactRows, nextCursor: null };

  const rows = await db.queryRows<MemberRow<MemberListing>>(sql`
    ${selectMembers} AND ${buildBeforeCursorCondition(sql`created_at, id`, cursor)}
      ${term ? sql`AND ${buildContainsCondition(SEARCH_TEXT, term)} AND ${isExactMatch} IS NOT TRUE` : emptySql}
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`);
  const page = buildPage(rows, limit, row => [row.createdAt, row.summary.id]);
  return { ...page, items: [...exactRows, ...page.items] };
}

export function findMemberRecordRow(
  db: Queryable,
  userId: string,
): Promise<MemberRow<MemberRecord> | null> {
  return db.queryOptional(sql`
    SELECT ${LISTING_COLUMNS}, bio, language, suspension_reason,
      coalesce((SELECT follower_count FROM follow_counts WHERE user_id = users.id), 0)
        AS follower_count,
      (SELECT json_build_object(
          'open', count(*) FILTER (WHERE state = 'open'),
          'actioned', count(*) FILTER (WHERE state = 'actioned'),
          'dismissed', count(*) FILTER (WHERE state = 'dismissed'))
        FROM report_cases WHERE author_id = users.id) AS case_counts,
      (SELECT count(*) FROM audit_entries WHERE subject_id = users.id AND action = 'suspendMember')
        AS suspension_count,
      (SELECT count(*) FROM reports WHERE reporter_id = users.id) AS submitted_report_count
    FROM users WHERE id = ${userId} AND handle IS NOT NULL`);
}

export function lockMember(
  transaction: Transaction,
  userId: string,
): Promise<{ isStaff: boolean; isSuspended: boolean } | null> {
  return transaction.queryOptional(sql`
    SELECT ${IS_STAFF} AS is_staff, suspended_at IS NOT NULL AS is_suspended
    FROM users WHERE id = ${userId} FOR NO KEY UPDATE`);
}
