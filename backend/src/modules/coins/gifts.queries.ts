import {
  MAX_TOP_SUPPORTERS,
  type Gift,
  type GiftSend,
  type SessionGifts,
  type Supporter,
} from '@afterglow/contract/coins';
import { isUniqueViolation, sql, type Database, type Queryable } from '../../db';
import { selectUserSummary, type UserSummaryRow } from '../accounts';
import { selectJoinableLive } from '../live';

export interface GiftRequest {
  id: string;
  sessionId: string;
  senderId: string;
  giftId: string;
}

interface GiftChargeRow {
  hostId: string;
  coinBalance: number;
  sender: UserSummaryRow;
}

type SessionGiftsRow = Omit<SessionGifts, 'supporters'> & {
  supporters: (Omit<Supporter, 'user'> & { user: UserSummaryRow })[];
};

const ADD_GIFT_TO_TOTAL = sql`
  SET gift_count = total.gift_count + 1, coin_total = total.coin_total + excluded.coin_total`;

/**
 * Checks access and balance, debits, and records the gift in one statement, which locks the
 * sender's rows and one of the room's 256 totals. Returns null, with nothing written, if a check
 * fails or the id exists.
 */
export async function chargeGift(
  db: Database,
  { id, sessionId, senderId }: GiftRequest,
  gift: Gift,
  now: Date,
): Promise<GiftChargeRow | null> {
  try {
    return await db.queryOptional(sql`
      WITH debit AS (
        UPDATE users AS sender SET coin_balance = sender.coin_balance - ${gift.coinPrice}
        FROM (${selectJoinableLive(sessionId, senderId)}) AS room
        WHERE sender.id = ${senderId} AND sender.id <> room.host_id
          AND sender.coin_balance >= ${gift.coinPrice}
          AND NOT EXISTS (SELECT FROM gift_sends WHERE id = ${id})
        RETURNING sender.id AS sender_id, room.id AS session_id, room.host_id, sender.coin_balance,
          ${selectUserSummary(sql`sender`)} AS sender
      ), gift_send AS (
        INSERT INTO gift_sends (id, session_id, sender_id, gift_id, coins, created_at)
        SELECT ${id}, session_id, sender_id, ${gift.id}, ${gift.coinPrice}, ${now} FROM debit
        RETURNING id, coins, created_at
      ), gift_total AS (
        INSERT INTO gift_totals AS total (session_id, sender_id, gift_count, coin_total)
        SELECT session_id, sender_id, 1, coins FROM debit, gift_send
        ON CONFLICT (session_id, sender_id) DO UPDATE ${ADD_GIFT_TO_TOTAL}
      ), room_total AS (
        INSERT INTO gift_room_totals AS total (session_id, shard, gift_count, coin_total)
        SELECT session_id, get_byte(uuid_send(sender_id), 0), 1, coins FROM debit, gift_send
        ON CONFLICT (session_id, shard) DO UPDATE ${ADD_GIFT_TO_TOTAL}
      ), ledger_entry AS (
        INSERT INTO coin_ledger (user_id, kind, amount, balance_after, gift_send_id, created_at)
        SELECT sender_id, 'gift', -coins, coin_balance, id, created_at FROM debit, gift_send
      )
      SELECT host_id, coin_balance, sender FROM debit`);
  } catch (error) {
    // A concurrent request with the same id committed first.
    if (isUniqueViolation(error, 'gift_sends_pkey')) return null;
    throw error;
  }
}

/** Returns null for an unused id, and a row with another `senderId` for another member's gift. */
export function findGiftSend(db: Queryable, id: string): Promise<GiftSend | null> {
  return db.queryOptional(sql`
    SELECT gift_send.id, gift_send.session_id, gift_send.sender_id, live.host_id, gift_send.gift_id,
      gift_send.coins, gift_send.created_at AS at, sender.coin_balance
    FROM gift_sends AS gift_send
    LEFT JOIN live_sessions AS live ON live.id = gift_send.session_id
    LEFT JOIN users AS sender ON sender.id = gift_send.sender_id
    WHERE gift_send.id = ${id}`);
}

/** The totals count every gift. The supporters are only those whom the viewer may see. */
export function aggregateSessionGifts(
  db: Queryable,
  viewerId: string,
  sessionId: string,
): Promise<SessionGiftsRow> {
  return db.queryOne(sql`
    WITH top_senders AS (
      SELECT sender.*, gift_count, coin_total FROM gift_totals
      CROSS JOIN LATERAL (SELECT * FROM visible_users(${viewerId}) WHERE id = sender_id LIMIT 1) AS sender
      WHERE session_id = ${sessionId}
      ORDER BY coin_total DESC, sender_id LIMIT ${MAX_TOP_SUPPORTERS}
    )
    SELECT coalesce(sum(gift_count), 0)::bigint AS gift_count,
      coalesce(sum(coin_total), 0)::bigint AS coin_total,
      to_json(ARRAY(
        SELECT json_build_object('user', ${selectUserSummary(sql`top_senders`)},
          'giftCount', top_senders.gift_count, 'coinTotal', top_senders.coin_total)
        FROM top_senders ORDER BY top_senders.coin_total DESC, top_senders.id)) AS supporters
    FROM gift_room_totals WHERE session_id = ${sessionId}`);
}
