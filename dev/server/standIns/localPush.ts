import type { PushMessage } from '@afterglow/contract/notifications';
import { Router } from 'express';
import type { PushSender } from '../../../backend/src/adapters/pushSender';
import type { StandIn } from './standIn';

const MAX_QUEUED_PUSH_COUNT = 50;

/** Queues pushes by token until the local PushChannel takes them. */
export function createLocalPush(): StandIn<PushSender> {
  const queuesByToken = new Map<string, PushMessage[]>();
  return {
    adapter: {
      async sendPushes(pushes) {
        for (const { token, message } of pushes) {
          queuesByToken.set(
            token,
            [...(queuesByToken.get(token) ?? []), message].slice(-MAX_QUEUED_PUSH_COUNT),
          );
        }
        return { invalidTokens: [] };
      },
    },
    createRouter: () =>
      Router().post('/push/take', ({ body }, response) => {
        response.json(queuesByToken.get(body?.token) ?? []);
        queuesByToken.delete(body?.token);
      }),
  };
}
