import { z } from 'zod';
import { userSummarySchema, type UserSummary } from '../accounts';
import { createPageSchema, defineRoute, idParamsSchema, idSchema, timestampSchema } from '../core';

export const MAX_TOP_SUPPORTERS = 20;

export const giftSchema = z.object({
  id: z.string(),
  name: z.string(),
  coinPrice: z.int(),
  /** Not an enum, because a server may offer gifts that are newer than the app. */
  animationKey: z.string(),
});
export type Gift = z.output<typeof giftSchema>;

const giftSendSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  senderId: idSchema,
  /** Null once the host's account has been purged. */
  hostId: idSchema.nullable(),
  giftId: z.string(),
  coins: z.int(),
  at: timestampSchema,
  /** The sender's balance at the time of the reply. */
  coinBalance: z.int(),
});
export type GiftSend = z.output<typeof giftSendSchema>;

const giftTotalsShape = { giftCount: z.int(), coinTotal: z.int() };

const supporterSchema = z.object({ user: userSummarySchema, ...giftTotalsShape });
export type Supporter = z.output<typeof supporterSchema>;

const sessionGiftsSchema = z.object({ ...giftTotalsShape, supporters: z.array(supporterSchema) });
export type SessionGifts = z.output<typeof sessionGiftsSchema>;

export interface LiveGift {
  /** The id of the GiftSend. */
  id: string;
  sender: UserSummary;
  gift: Gift;
}

/** Events on the `live:<id>` channel. */
export interface GiftLiveEvents {
  'live:gift': { items: LiveGift[] };
}

export const giftRoutes = {
  listGifts: defineRoute({
    method: 'get',
    path: '/gifts',
    summary: 'List the gifts, cheapest first',
    access: 'member',
    response: createPageSchema(giftSchema),
  }),
  sendGift: defineRoute({
    method: 'post',
    path: '/live/:id/gifts',
    summary: 'Send a gift to the host. A repeated id returns the first result',
    access: 'member',
    params: idParamsSchema,
    body: z.object({ id: idSchema, giftId: z.string().max(100) }),
    response: giftSendSchema,
  }),
  getSessionGifts: defineRoute({
    method: 'get',
    path: '/live/:id/supporters',
    summary: "Get a session's gift totals and top supporters",
    access: 'member',
    params: idParamsSchema,
    response: sessionGiftsSchema,
  }),
};
