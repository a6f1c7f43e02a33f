import axios from 'axios';
import { v4 as generateUuid } from 'uuid';
import type { Device, PushChannel, PushMessage } from '#shared/device';

const TOKEN_KEY = 'localPush:token';
const POLL_INTERVAL_MS = 1000;

/** Polls the dev server for the pushes that it has sent to this installation's token. */
export function createLocalPushChannel({ serverUrl, storage }: Device): PushChannel {
  async function takePushes(): Promise<PushMessage[]> {
    const token = await storage.getItem(TOKEN_KEY);
    return token
      ? (await axios.post<PushMessage[]>(`${serverUrl}/dev/push/take`, { token })).data
      : [];
  }

  return {
    async register() {
      const token = (await storage.getItem(TOKEN_KEY)) ?? generateUuid();
      await storage.setItem(TOKEN_KEY, token);
      return token;
    },

    onMessage(listener) {
      const timer = setInterval(async () => {
        // While the phone is offline the pushes wait on the server, as with a real service.
        const messages = await takePushes().catch(() => []);
        messages.forEach(message => listener(message));
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
