import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { OAuth2Client } from 'google-auth-library';
import { createGooglePlayVerifier } from '../../../src/adapters/storeReceipts/googlePlay';

const PACKAGE_NAME = 'app.afterglow.test';
const ACCESS_TOKEN = 'test-access-token';
const MAX_PAGE_SIZE = 1000;

export interface FakePurchase {
  productId: string;
  /** The ProductPurchase resource. */
  resource: Record<string, unknown>;
  /** Statuses with which the next requests fail, by HTTP method. */
  failureStatuses: { GET: number[]; POST: number[] };
  consumeRequestCount: number;
}

/** The purchases endpoints of the Google Play Developer API, on loopback. */
export class FakeGooglePlay {
  readonly purchasesByToken = new Map<string, FakePurchase>();
  voidedPurchases: { purchaseToken: string; voidedQuantity?: number }[] = [];
  private httpServer: Server;

  async start(): Promise<void> {
    this.httpServer = express()
      .use((request, response, next) => {
        if (request.headers.authorization === `Bearer ${ACCESS_TOKEN}`) next();
        else response.sendStatus(401);
      })
      .use(`/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`, this.createRouter())
      .listen(0, '127.0.0.1');
    await once(this.httpServer, 'listening');
  }

  stop(): void {
    this.httpServer.close().closeAllConnections();
  }

  /** The client has an access token and no refresh token, so it contacts no token endpoint. */
  createVerifier() {
    const { port } = this.httpServer.address() as AddressInfo;
    return createGooglePlayVerifier({
      baseUrl: `http://127.0.0.1:${port}`,
      packageName: PACKAGE_NAME,
      authClient: new OAuth2Client({
        credentials: { access_token: ACCESS_TOKEN },
        transporterOptions: { noProxy: ['127.0.0.1'] },
      }),
    });
  }

  private createRouter() {
    return express
      .Router()
      .param('token', (request, response, next, token) => {
        const purchase = this.purchasesByToken.get(token);
        if (purchase?.productId !== request.params.productId) return response.sendStatus(400);
        if (request.method === 'POST') purchase.consumeRequestCount += 1;
        const failureStatus = purchase.failureStatuses[request.method].shift();
        if (failureStatus) return response.sendStatus(failureStatus);
        response.locals.resource = purchase.resource;
        next();
      })
      .get('/products/:productId/tokens/:token', (_request, response) => {
        response.json(response.locals.resource);
      })
      .post('/products/:productId/tokens/:token\\:consume', (_request, response) => {
        response.locals.resource.consumptionState = 1;
        response.sendStatus(204);
      })
      .get('/voidedpurchases', ({ query }, response) => {
        const matches = this.voidedPurchases.filter(
          ({ voidedQuantity }) =>
            !voidedQuantity || query.includeQuantityBasedPartialRefund === 'true',
        );
        const startIndex = Number(query.token ?? 0);
        const endIndex = startIndex + Math.min(Number(query.maxResults), MAX_PAGE_SIZE);
        response.json({
          voidedPurchases: matches.length > 0 ? matches.slice(startIndex, endIndex) : undefined,
          tokenPagination:
            endIndex < matches.length ? { nextPageToken: String(endIndex) } : undefined,
        });
      });
  }
}
