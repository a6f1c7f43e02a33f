import { MAX_OFFER_BYTES } from '@afterglow/contract/streaming';
import express, { Router } from 'express';
import { z } from 'zod';
import { AppError, parseInput } from '../errors';
import { readBearerToken } from '../http';
import { type GrantIssuer, PROTOCOL_BY_ROLE } from './grants';
import type { SessionBroker } from './sessionBroker';

const SDP_CONTENT_TYPE = 'application/sdp';
// RFC 9725 requires CORS. These routes read no cookie, so any origin is safe.
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'POST, DELETE',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type',
  'Access-Control-Expose-Headers': 'Location',
};

const sessionParamsSchema = z.object({ roomId: z.guid(), sessionId: z.string().max(128) });

/** WHIP and WHEP on the server's origin, so that relays and edges need no public HTTP port. */
export function createStreamRouter(
  publicUrl: string,
  grants: GrantIssuer,
  broker: SessionBroker,
): Router {
  const router = Router();
  const readOffer = express.text({ type: SDP_CONTENT_TYPE, limit: MAX_OFFER_BYTES });

  router.use('/streams', (request, response, next) => {
    response.set(CORS_HEADERS);
    if (request.method === 'OPTIONS') response.set('Accept-Post', SDP_CONTENT_TYPE).sendStatus(204);
    else next();
  });

  for (const role of ['publisher', 'viewer'] as const) {
    router.post<{ roomId: string }>(
      `/streams/:roomId/${PROTOCOL_BY_ROLE[role]}`,
      readOffer,
      async (request, response) => {
        const { roomId } = request.params;
        const identity = await grants.verifyToken(readBearerToken(request), roomId, role);
        if (typeof request.body !== 'string') {
          throw new AppError('invalid_offer', {
            message: `Content-Type must be ${SDP_CONTENT_TYPE}.`,
          });
        }
        const { sessionId, answer } = await broker.openSession(identity, request.body);
        response
          .writeHead(201, {
            'Content-Type': SDP_CONTENT_TYPE,
            Location: `${publicUrl}/streams/${roomId}/sessions/${sessionId}`,
          })
          .end(answer);
      },
    );
  }

  // The token has usually expired by now. The random session id is the credential.
  router.delete('/streams/:roomId/sessions/:sessionId', async (request, response) => {
    const { roomId, sessionId } = parseInput(sessionParamsSchema, request.params);
    const { wasReplaced } = await broker.closeSession(roomId, sessionId);
    if (wasReplaced) throw new AppError('stream_replaced');
    response.end();
  });

  return router;
}
