import { sql, type Sql } from '../../db';
import type { RecordFileName } from './archiveIndex.messages';

export interface RecordFile {
  name: RecordFileName;
  /** The select list. Only what it names leaves the database. */
  fields: Sql;
  condition?: Sql;
  /** Defaults to `created_at`. */
  sortKey?: Sql;
}

type UserColumnClass = {
  /** `purged`: the row is deleted with the user. `anonymised`: it stays, without the reference. */
  onPurge: 'purged' | 'anonymised';
} & ({ exportedAs: RecordFile } | { withheldAs: WithholdingReason });

type WithholdingReason =
  | 'credential'
  | 'staffRecord'
  | 'recordOfAnotherMember'
  /** A counter, an index or a copy of what is exported elsewhere. */
  | 'derived';

function exportAs(
  name: RecordFileName,
  fields: Sql,
  options: Pick<RecordFile, 'condition' | 'sortKey'> = {},
): UserColumnClass {
  return { onPurge: 'purged', exportedAs: { name, fields, ...options } };
}

function withholdAs(reason: WithholdingReason): UserColumnClass {
  return { onPurge: 'purged', withheldAs: reason };
}

function anonymiseOnPurge(columnClass: UserColumnClass): UserColumnClass {
  return { ...columnClass, onPurge: 'anonymised' };
}

/** Null for a blocked, suspended or deleted user alike. records.queries.ts defines the relation. */
function selectHandle(userId: Sql): Sql {
  return sql`(SELECT handle FROM users_visible_to_owner AS other WHERE other.id = ${userId})`;
}

function selectHubName(hubId: Sql): Sql {
  return sql`(SELECT name FROM hubs WHERE hubs.id = ${hubId})`;
}

const IS_NOT_DELETED = sql`status <> 'deleted'`;
const MESSAGE_RECIPIENT_ID = sql`(
  SELECT peer_id FROM conversation_members AS member
  WHERE member.conversation_id = messages.conversation_id AND member.user_id = messages.author_id)`;

/**
 * Every `table.column` that refers to a user. An export holds one file for each exported column,
 * with the rows in which that column is the owner's id. The schema test compares this table with
 * the database, and `onPurge` with each foreign key's ON DELETE action.
 */
export const USER_COLUMNS: Record<`${string}.${string}`, UserColumnClass> = {
  'users.id': exportAs(
    'account',
    sql`
    id, email, handle, display_name, bio, avatar_media_id, interests, is_private, dm_policy,
    tracking_consent, notification_prefs, language, time_zone, region, coin_balance, status,
    suspension_reason, deleted_at, created_at`,
  ),
  'users.email': withholdAs('derived'),
  'users.handle': withholdAs('derived'),
  'user_identities.user_id': exportAs('sign-in-methods', sql`provider, subject, created_at`),
  'sessions.user_id': exportAs('devices', sql`device_name, created_at, last_used_at`),
  'email_codes.email': withholdAs('credential'),

  // deleteMediaOfOwner() marks the rows first, and a job deletes them with their files.
  'media.owner_id': anonymiseOnPurge(
    exportAs('media', sql`id, purpose, kind, status, width, height, duration_sec, created_at`, {
      condition: sql`deleted_at IS NULL`,
    }),
  ),

  'follows.follower_id': exportAs(
    'following',
    sql`${selectHandle(sql`followee_id`)} AS handle, state, created_at`,
  ),
  'follows.followee_id': exportAs(
    'followers',
    sql`${selectHandle(sql`follower_id`)} AS handle, state, created_at`,
  ),
  // An index for feed paging. Exporting it would reveal the follows that a block ended.
  'ended_follows.follower_id': withholdAs('derived'),
  'ended_follows.followee_id': withholdAs('recordOfAnotherMember'),
  'follow_counts.user_id': withholdAs('derived'),
  'blocks.blocker_id': exportAs(
    'blocked',
    sql`(SELECT handle FROM users WHERE id = blocked_id AND status = 'active'), created_at`,
  ),
  'blocks.blocked_id': withholdAs('recordOfAnotherMember'),

  'posts.author_id': exportAs(
    'posts',
    sql`
    id, kind, caption, tags, media_ids, visibility, status, hidden_reason, created_at, expires_at`,
    { condition: IS_NOT_DELETED },
  ),
  'comments.author_id': exportAs(
    'comments',
    sql`id, post_id, text, status, hidden_reason, created_at`,
    { condition: IS_NOT_DELETED },
  ),
  'likes.user_id': exportAs('likes', sql`post_id, created_at`),
  'withdrawn_likes.user_id': exportAs('withdrawn-likes', sql`post_id`, { sortKey: sql`post_id` }),
  'story_views.viewer_id': exportAs('story-views', sql`post_id, viewed_at`, {
    sortKey: sql`viewed_at`,
  }),
  'feed_entries.author_id': withholdAs('derived'),
  'author_post_counts.author_id': withholdAs('derived'),
  'post_tags.author_id': withholdAs('derived'),

  'conversation_members.user_id': exportAs(
    'conversations',
    sql`
    conversation_id, ${selectHubName(sql`conversation_id`)} AS hub,
    ${selectHandle(sql`peer_id`)} AS with_handle, role, muted, joined_at`,
    { sortKey: sql`joined_at` },
  ),
  'conversation_members.peer_id': withholdAs('recordOfAnotherMember'),
  'messages.author_id': exportAs(
    'messages',
    sql`
    id, conversation_id, ${selectHubName(sql`conversation_id`)} AS hub,
    ${selectHandle(MESSAGE_RECIPIENT_ID)} AS to_handle,
    kind, body, media_id, reply_to_id, story_id, status, created_at`,
    { condition: IS_NOT_DELETED, sortKey: sql`conversation_id, sequence` },
  ),
  'message_reactions.user_id': exportAs('reactions', sql`message_id, emoji, created_at`),
  'hubs.owner_id': exportAs('hubs', sql`id, name, topic, description, rules, created_at`),
  'hub_bans.user_id': exportAs('hub-bans', sql`${selectHubName(sql`hub_id`)} AS hub, created_at`),

  'live_sessions.host_id': exportAs(
    'lives',
    sql`id, title, mode, state, viewer_peak, scheduled_at, started_at, ended_at, end_reason`,
    { sortKey: sql`coalesce(started_at, scheduled_at)` },
  ),
  'live_participants.user_id': exportAs('live-attendance', sql`session_id, joined_at`, {
    sortKey: sql`joined_at`,
  }),
  'live_comments.user_id': exportAs('live-comments', sql`session_id, text, created_at`),

  // Google's store_transaction_id is a token, and flagged_at is a staff record.
  'coin_purchases.user_id': anonymiseOnPurge(
    exportAs('purchases', sql`store, product_id, coins, state, refunded_coins, created_at`),
  ),
  'gift_sends.sender_id': anonymiseOnPurge(
    exportAs('gifts', sql`session_id, gift_id, coins, created_at`),
  ),
  'gift_totals.sender_id': anonymiseOnPurge(withholdAs('derived')),
  'coin_ledger.user_id': exportAs('coin-history', sql`kind, amount, balance_after, created_at`, {
    sortKey: sql`id`,
  }),

  'ai_messages.user_id': exportAs('wisp', sql`role, mood, text, flagged, at`, {
    sortKey: sql`sequence_number`,
  }),
  'ai_quota_days.user_id': withholdAs('derived'),
  'ai_quota_reservations.user_id': withholdAs('derived'),

  'notifications.recipient_id': exportAs(
    'notifications',
    sql`kind, post_id, notice, is_read, created_at`,
  ),
  'notifications.actor_id': withholdAs('recordOfAnotherMember'),
  'notifications.subject_id': withholdAs('recordOfAnotherMember'),

  'reports.reporter_id': anonymiseOnPurge(
    exportAs(
      'reports',
      sql`
    (SELECT target_type FROM report_cases WHERE id = case_id),
    (SELECT state FROM report_cases WHERE id = case_id), reason, note, created_at`,
    ),
  ),
  'report_cases.author_id': anonymiseOnPurge(withholdAs('staffRecord')),
  'report_cases.decided_by': anonymiseOnPurge(withholdAs('staffRecord')),
  'report_cases.target_id': withholdAs('staffRecord'),
  'audit_entries.staff_id': anonymiseOnPurge(withholdAs('staffRecord')),
  'audit_entries.subject_id': anonymiseOnPurge(withholdAs('staffRecord')),
  'audit_entries.target_id': anonymiseOnPurge(withholdAs('staffRecord')),
  'staff_members.user_id': withholdAs('staffRecord'),
  'staff_members.email': withholdAs('staffRecord'),
  'staff_sessions.user_id': withholdAs('credential'),

  'data_exports.user_id': withholdAs('derived'),
};
