import type { GiftSend, LiveGift, SessionGifts } from '@afterglow/contract/coins';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db';
import { AppError } from '../../errors';
import { toUserSummary } from '../accounts';
import { getVisibleLive, requireLiveAccess, roomItemEvent } from '../live';
import { findGift } from './catalog';
import { aggregateSessionGifts, chargeGift, findGiftSend, type GiftRequest } from './gifts.queries';

/** Returns the first result of a repeated request, or throws the reason for the refusal. */
async function resolveUnchargedGift(
  db: Queryable,
  { id, sessionId, senderId }: GiftRequest,
): Promise<GiftSend> {
  const existingSend = await findGiftSend(db, id);
  if (existingSend?.senderId === senderId) return existingSend;
  if (existingSend) throw new AppError('gift_id_taken');

  const { hostId } = await requireLiveAccess(db, { sessionId, userId: senderId });
  throw new AppError(hostId === senderId ? 'gift_to_self' : 'not_enough_coins');
}

export async function sendGift(context: ServerContext, request: GiftRequest): Promise<GiftSend> {
  const { db, bus, clock } = context;
  const { id, sessionId, senderId, giftId } = request;
  const gift = findGift(giftId);
  if (!gift) throw new AppError('not_found', { message: 'giftId: expected an id from GET /gifts' });

  const now = clock.now();
  const charge = await chargeGift(db, request, gift, now);
  if (!charge) return resolveUnchargedGift(db, request);

  const { hostId, coinBalance, sender } = charge;
  const content: LiveGift = { id, gift, sender: toUserSummary(context, sender) };
  await bus.publish(db, roomItemEvent, {
    sessionId,
    event: 'live:gift',
    authorId: senderId,
    content,
  });
  return { ...request, hostId, coins: gift.coinPrice, at: now.toISOString(), coinBalance };
}

export async function getSessionGifts(
  context: ServerContext,
  userId: string,
  sessionId: string,
): Promise<SessionGifts> {
  const { state } = await getVisibleLive(context, userId, sessionId);
  if (state === 'live') await requireLiveAccess(context.db, { sessionId, userId });

  const { supporters, ...totals } = await aggregateSessionGifts(context.db, userId, sessionId);
  return {
    ...totals,
    supporters: supporters.map(row => ({ ...row, user: toUserSummary(context, row.user) })),
  };
}
