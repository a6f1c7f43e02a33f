import { createHmac } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { StreamGrant } from '@afterglow/contract/streaming';
import type { Router } from 'express';
import { ConfigurationError, type Settings } from '../config';
import type { CommandInput, CommandName } from '../relay/protocol';
import { CommandDelivery } from './delivery';
import { EdgePool } from './edgePool';
import { GrantIssuer } from './grants';
import { RelayClient, RelayUnreachableError } from './relayClient';
import { RelayPool } from './relayPool';
import { createStreamRouter } from './router';
import { SessionBroker } from './sessionBroker';
import type { StreamIdentity, StreamingOptions } from './types';

// A silent microphone still sends a packet every 400 ms.
const PRESENCE_WINDOW_MS = 700;

/**
 * Live media for a server. Call the methods that mute, remove or close after the change has
 * committed to the room store. They never reject.
 */
export interface Streaming {
  router: Router;
  issueGrant(identity: StreamIdentity): Promise<StreamGrant>;
  setPublisherMuted(roomId: string, userId: string, isMuted: boolean): Promise<void>;
  /** Applies the stored `blockedUserIds` to the user's open viewer sessions. */
  syncBlockedUsers(roomId: string, userId: string): Promise<void>;
  /** The user keeps playing the room. */
  removePublisher(roomId: string, userId: string): Promise<void>;
  removeUser(roomId: string, userId: string): Promise<void>;
  closeRoom(roomId: string): Promise<void>;
  /** The users whose media reaches the room's relay within 700 ms after the call. */
  listPublisherIds(roomId: string): Promise<string[]>;
  close(): Promise<void>;
}

function getRelaySecret({ RELAY_SECRET, RELAY_URLS, SERVER_SECRET }: Settings): string {
  if (RELAY_SECRET) return RELAY_SECRET;
  if (RELAY_URLS.length > 0)
    throw new ConfigurationError('RELAY_SECRET must be set when RELAY_URLS is set.');
  return createHmac('sha256', SERVER_SECRET).update('relay-secret').digest('hex');
}

export function createStreaming({ settings, clock, logger, rooms }: StreamingOptions): Streaming {
  const relaySecret = getRelaySecret(settings);
  const grants = new GrantIssuer(settings, clock);
  const client = new RelayClient(relaySecret);
  const delivery = new CommandDelivery(logger);
  const relays = new RelayPool(settings, relaySecret, client, logger);
  const edges = new EdgePool(settings, delivery, logger);
  const broker = new SessionBroker({ rooms, relaySecret, client, relays, edges, delivery });

  async function sendToRoomRelay<Name extends CommandName>(
    name: Name,
    input: CommandInput<Name> & { roomId: string },
  ) {
    const relayUrl = await rooms.findRelayUrl(input.roomId);
    return relayUrl ? client.sendCommand(relayUrl, name, input) : undefined;
  }

  async function listActivePublisherIds(roomId: string): Promise<string[]> {
    try {
      const input = { roomId, activeWithinMs: PRESENCE_WINDOW_MS };
      return (await sendToRoomRelay('listPublishers', input))?.userIds ?? [];
    } catch (error) {
      if (error instanceof RelayUnreachableError) return [];
      throw error;
    }
  }

  return {
    router: createStreamRouter(settings.PUBLIC_URL, grants, broker),

    issueGrant(identity) {
      relays.warmUp();
      return grants.issueGrant(identity);
    },

    setPublisherMuted: (roomId, userId, isMuted) =>
      delivery.deliver(async () => {
        // The stored state wins, so that a retry never undoes a later change.
        const access = await rooms.findAccess({ roomId, userId, role: 'publisher' });
        await sendToRoomRelay('setMuted', { roomId, userId, isMuted: access?.isMuted ?? isMuted });
      }),

    syncBlockedUsers: (roomId, userId) =>
      delivery.deliver(async () => {
        const access = await rooms.findAccess({ roomId, userId, role: 'viewer' });
        if (!access) return;
        const blockedUserIds = access.blockedUserIds ?? [];
        await sendToRoomRelay('setBlockedUsers', { roomId, userId, blockedUserIds });
      }),

    removePublisher: (roomId, userId) =>
      delivery.deliver(() => sendToRoomRelay('removePublisher', { roomId, userId })),

    async removeUser(roomId, userId) {
      await Promise.all([
        delivery.deliver(() => sendToRoomRelay('removeUser', { roomId, userId })),
        edges.deliverToAll(edge => edge.removeUser(roomId, userId)),
      ]);
    },

    async closeRoom(roomId) {
      await Promise.all([
        delivery.deliver(() => sendToRoomRelay('closeRoom', { roomId })),
        edges.deliverToAll(edge => edge.removePaths(roomId)),
      ]);
    },

    async listPublisherIds(roomId) {
      if (!(await rooms.findRelayUrl(roomId))) return [];
      await sleep(PRESENCE_WINDOW_MS);
      return listActivePublisherIds(roomId);
    },

    close() {
      delivery.close();
      return relays.close();
    },
  };
}
