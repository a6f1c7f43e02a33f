import {
  AI_REPLY_TIMEOUT_SECONDS,
  DAILY_AI_MESSAGE_LIMIT,
  type CompanionStatus,
} from '@afterglow/contract/companion';
import { addMilliseconds, SECOND_MS } from '../../clock';
import type { ServerContext } from '../../context';
import { isNoticeDue } from './messages.queries';
import { getQuotaRow, insertReservation, upsertQuotaDay } from './quota.queries';
import { getCurrentDay } from './quotaDay';

const PENDING_RESERVATION_MS = 2 * AI_REPLY_TIMEOUT_SECONDS * SECOND_MS;

export async function getCompanionStatus(
  { db, clock }: ServerContext,
  userId: string,
): Promise<CompanionStatus> {
  const now = clock.now();
  const quota = await getQuotaRow(db, userId, now);
  return {
    remainingCount: Math.max(0, DAILY_AI_MESSAGE_LIMIT - quota.usedCount),
    resetsAt: getCurrentDay(quota, now).resetsAt,
    isNoticeDue: await isNoticeDue(db, userId, now),
  };
}

/** `reservationId` is null when the day's messages are used up. */
export function reserveMessage(
  { db, clock }: ServerContext,
  userId: string,
): Promise<{ reservationId: string | null; resetsAt: string }> {
  return db.runTransaction(async transaction => {
    const now = clock.now();
    const day = getCurrentDay(await getQuotaRow(transaction, userId, now), now);
    await upsertQuotaDay(transaction, userId, day, now);

    // Read again under the row lock, which serializes the member's parallel sends.
    const quota = await getQuotaRow(transaction, userId, now);
    const { resetsAt } = getCurrentDay(quota, now);
    if (quota.usedCount >= DAILY_AI_MESSAGE_LIMIT) return { reservationId: null, resetsAt };

    const reservation = await insertReservation(
      transaction,
      userId,
      addMilliseconds(now, PENDING_RESERVATION_MS),
    );
    return { reservationId: reservation.id, resetsAt };
  });
}
