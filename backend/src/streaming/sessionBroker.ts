import { isDeepStrictEqual } from 'node:util';
import { HOST_SEAT } from '@afterglow/contract/streaming';
import { AppError } from '../errors';
import { type CommandInput, createEdgeToken, type OpenSessionResult } from '../relay/protocol';
import type { CommandDelivery } from './delivery';
import { type EdgePool, isEdgeSessionId } from './edgePool';
import { type RelayClient, RelayUnreachableError } from './relayClient';
import type { RelayPool } from './relayPool';
import type { StreamIdentity, StreamRoomStore } from './types';

interface BrokerDependencies {
  rooms: StreamRoomStore;
  relaySecret: string;
  client: RelayClient;
  relays: RelayPool;
  edges: EdgePool;
  delivery: CommandDelivery;
}

interface StreamSession {
  sessionId: string;
  answer: string;
}

/** Authorizes each offer and passes it to the room's relay, or to an edge if the relay is full. */
export class SessionBroker {
  constructor(private readonly dependencies: BrokerDependencies) {}

  async openSession(identity: StreamIdentity, offer: string): Promise<StreamSession> {
    const { client, delivery } = this.dependencies;
    const input = { ...identity, ...(await this.requireAccess(identity)), offer };
    const { relayUrl, result } = await this.openOnRelay(input);
    const session = await this.completeSession(input, relayUrl, result);

    // A removal, mute or block that committed meanwhile found no session to act on.
    try {
      const { isMuted, blockedUserIds } = await this.requireAccess(identity);
      if (isMuted !== input.isMuted) {
        await client.sendCommand(relayUrl, 'setMuted', { ...identity, isMuted });
      }
      if (!isDeepStrictEqual(blockedUserIds, input.blockedUserIds)) {
        await client.sendCommand(relayUrl, 'setBlockedUsers', { ...identity, blockedUserIds });
      }
    } catch (error) {
      await delivery.deliver(() =>
        this.closeSessionAt(relayUrl, identity.roomId, session.sessionId),
      );
      throw error;
    }
    return session;
  }

  async closeSession(roomId: string, sessionId: string): Promise<{ wasReplaced: boolean }> {
    const relayUrl = await this.dependencies.rooms.findRelayUrl(roomId);
    if (!relayUrl) throw new AppError('not_found');
    return this.closeSessionAt(relayUrl, roomId, sessionId).catch((error: unknown) => {
      if (!(error instanceof RelayUnreachableError)) throw error;
      return { wasReplaced: false };
    });
  }

  private async closeSessionAt(
    relayUrl: string,
    roomId: string,
    sessionId: string,
  ): Promise<{ wasReplaced: boolean }> {
    const { client, edges } = this.dependencies;
    if (!isEdgeSessionId(sessionId))
      return client.sendCommand(relayUrl, 'closeSession', { roomId, sessionId });
    await edges.closeSession(roomId, sessionId);
    return { wasReplaced: false };
  }

  private async requireAccess(identity: StreamIdentity) {
    const access = await this.dependencies.rooms.findAccess(identity);
    if (!access) throw new AppError('stream_access_denied');
    return {
      mode: access.mode,
      seat: access.seat ?? HOST_SEAT,
      isMuted: access.isMuted ?? false,
      blockedUserIds: access.blockedUserIds ?? [],
    };
  }

  /** Places the room on a relay if it has none, or if its relay does not answer. */
  private async openOnRelay(
    input: CommandInput<'openSession'>,
  ): Promise<{ relayUrl: string; result: OpenSessionResult }> {
    const { rooms, client, relays, delivery } = this.dependencies;
    const { roomId } = input;
    const openAt = async (relayUrl: string) => ({
      relayUrl,
      result: await client.sendCommand(relayUrl, 'openSession', input),
    });

    const previousUrl = await rooms.findRelayUrl(roomId);
    try {
      if (previousUrl) return await openAt(previousUrl);
    } catch (error) {
      if (!(error instanceof RelayUnreachableError)) throw error;
    }

    // Another server may place the room at the same time. The stored URL decides.
    await rooms.replaceRelayUrl(roomId, previousUrl, await relays.selectRelay());
    const relayUrl = await rooms.findRelayUrl(roomId);
    if (!relayUrl) throw new AppError('stream_access_denied');
    if (previousUrl) {
      // If the previous relay was only slow, its peers must reconnect to follow the room.
      void delivery.deliver(async () => {
        if ((await rooms.findRelayUrl(roomId)) !== previousUrl) {
          await client.sendCommand(previousUrl, 'closeRoom', { roomId });
        }
      });
    }
    return openAt(relayUrl).catch((error: unknown) => {
      throw error instanceof RelayUnreachableError ? new AppError('service_unavailable') : error;
    });
  }

  private async completeSession(
    { roomId, userId, role, offer }: CommandInput<'openSession'>,
    relayUrl: string,
    result: OpenSessionResult,
  ): Promise<StreamSession> {
    const { edges, relaySecret } = this.dependencies;
    if (result.outcome === 'invalid_offer')
      throw new AppError('invalid_offer', { message: result.reason });

    const { videoSourceId } = result;
    if (result.outcome === 'opened') {
      // An edge detects a lost source only after a timeout, during which its viewers would stall.
      if (role === 'publisher' && videoSourceId) {
        void edges.deliverToAll(edge => edge.removePaths(roomId, videoSourceId));
      }
      return result;
    }

    const token = createEdgeToken(relaySecret, roomId);
    const edgeSession =
      videoSourceId &&
      (await edges.openSession({ roomId, videoSourceId, relayUrl, token }, userId, offer));
    if (!edgeSession) throw new AppError('room_full');
    return edgeSession;
  }
}
