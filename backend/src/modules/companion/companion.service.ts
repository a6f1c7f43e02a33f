import { randomUUID } from 'node:crypto';
import type { AiMessageRequest, AiReply } from '@afterglow/contract/companion';
import type { ReplyRequest } from '../../adapters/languageModel';
import type { ServerContext } from '../../context';
import { AppError } from '../../errors';
import { insertExchange, listExchangeMessages, type Exchange } from './messages.queries';
import { buildReplyRequest, generateReply, screenMessage } from './model.service';
import {
  deleteReservation,
  extendReservation,
  incrementRefusedCount,
  lockQuotaDay,
} from './quota.queries';
import { getCompanionStatus, reserveMessage } from './quota.service';
import { incrementReferralCount } from './referrals.queries';

// Bounds the model's work for one member. The phrase rules screen every message regardless.
const MAX_MODEL_SCREENED_REFUSAL_COUNT = 50;

async function findStoredReply(
  context: ServerContext,
  userId: string,
  requestId: string,
): Promise<AiReply | null> {
  const messages = await listExchangeMessages(context.db, userId, requestId);
  const reply = messages.at(-1);
  if (!reply) return null;
  const status = await getCompanionStatus(context, userId);
  return { reply: reply.text, flagged: reply.flagged, crisisCard: reply.flagged, messages, status };
}

async function screenRefusedMessage(
  context: ServerContext,
  userId: string,
  request: ReplyRequest,
): Promise<boolean> {
  const { refusedCount } = await incrementRefusedCount(context.db, userId);
  return refusedCount > MAX_MODEL_SCREENED_REFUSAL_COUNT
    ? request.isFlagged
    : screenMessage(context, request);
}

function storeExchange(
  { db, clock }: ServerContext,
  exchange: Exchange,
  reservationId: string,
  resetsAt: string,
): Promise<void> {
  return db.runTransaction(async transaction => {
    // The lock keeps each reply next to its message in the history.
    await lockQuotaDay(transaction, exchange.userId);
    const isInserted = await insertExchange(transaction, exchange, clock.now());
    if (isInserted) await extendReservation(transaction, reservationId, resetsAt);
    else await deleteReservation(transaction, reservationId);
  });
}

export async function sendCompanionMessage(
  context: ServerContext,
  userId: string,
  message: AiMessageRequest,
): Promise<AiReply> {
  const requestId = message.id ?? randomUUID();
  const earlierReply = await findStoredReply(context, userId, requestId);
  if (earlierReply) return earlierReply;

  const request = await buildReplyRequest(context, userId, message);
  const { reservationId, resetsAt } = await reserveMessage(context, userId);
  const [flagged, reply] = reservationId
    ? await Promise.all([screenMessage(context, request), generateReply(context, request)])
    : [await screenRefusedMessage(context, userId, request), null];
  if (flagged) await incrementReferralCount(context.db, context.clock.now());
  if (!reservationId)
    throw new AppError('ai_limit_reached', { details: { crisisCard: flagged, resetsAt } });

  if (reply) {
    const exchange = { userId, requestId, text: request.text, mood: request.mood, reply, flagged };
    await storeExchange(context, exchange, reservationId, resetsAt);
  } else {
    await deleteReservation(context.db, reservationId);
  }
  const storedReply = await findStoredReply(context, userId, requestId);
  if (!storedReply) throw new AppError('ai_unavailable', { details: { crisisCard: flagged } });
  return storedReply;
}
