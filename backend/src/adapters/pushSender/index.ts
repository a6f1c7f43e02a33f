import type { PushMessage } from '@afterglow/contract/notifications';
import { z } from 'zod';
import { readSettingGroup, type Settings } from '../../config';

const REQUEST_TIMEOUT_MS = 15_000;
const gatewayReplySchema = z.object({ invalidTokens: z.array(z.string()).default([]) });

export interface Push {
  /** What the installation's `PushChannel.register()` returned. */
  token: string;
  message: PushMessage;
}

export interface PushSender {
  sendPushes(pushes: Push[]): Promise<{ invalidTokens: string[] }>;
}

/** Posts pushes to the operator's own gateway. Returns null when none is set. */
export function createPushSender(settings: Settings): PushSender | null {
  const gateway = readSettingGroup(settings, ['PUSH_GATEWAY_URL', 'PUSH_GATEWAY_TOKEN']);
  if (!gateway) return null;
  return {
    async sendPushes(pushes) {
      const response = await fetch(gateway.PUSH_GATEWAY_URL, {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${gateway.PUSH_GATEWAY_TOKEN}`,
          'Content-Type': 'application/json',
        },
        body: JSON.stringify({ pushes }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`The push gateway returned status ${response.status}.`);
      return gatewayReplySchema.parse(await response.json());
    },
  };
}
