import { coinRoutes } from '@afterglow/contract/coins';
import type { ServerContext } from '../../context';
import { handleRoute, type RouteHandler } from '../../http';
import { COIN_PRODUCTS, GIFTS } from './catalog';
import { getSessionGifts, sendGift } from './gifts.service';
import { listLedgerEntries } from './ledger.service';
import { verifyPurchase } from './purchases.service';
import { receiveAppStoreNotification } from './refunds.service';

export function createCoinRoutes(context: ServerContext): RouteHandler[] {
  return [
    handleRoute(coinRoutes.sendGift, ({ userId, params, body }) =>
      sendGift(context, { ...body, sessionId: params.id, senderId: userId }),
    ),
    handleRoute(coinRoutes.listGifts, async () => ({ items: GIFTS, nextCursor: null })),
    handleRoute(coinRoutes.getSessionGifts, ({ userId, params }) =>
      getSessionGifts(context, userId, params.id),
    ),
    handleRoute(coinRoutes.listProducts, async ({ query }) => ({
      items: context.adapters.storeReceipts?.[query.store] ? COIN_PRODUCTS : [],
      nextCursor: null,
    })),
    handleRoute(coinRoutes.verifyPurchase, ({ userId, body }) =>
      verifyPurchase(context, userId, body),
    ),
    handleRoute(coinRoutes.listLedgerEntries, ({ userId, query }) =>
      listLedgerEntries(context, userId, query),
    ),
    handleRoute(coinRoutes.receiveAppStoreNotification, ({ body }) =>
      receiveAppStoreNotification(context, body.signedPayload),
    ),
  ];
}
