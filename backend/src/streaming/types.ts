import type { StreamMode } from '@afterglow/contract/streaming';
import type { Clock } from '../clock';
import type { Settings } from '../config';
import type { Logger } from '../logger';
import type { StreamRole } from '../relay/protocol';

/** What a stream token is valid for. */
export interface StreamIdentity {
  roomId: string;
  userId: string;
  role: StreamRole;
}

export interface StreamAccess {
  mode: StreamMode;
  /** Only for publishers. */
  seat?: number | null;
  isMuted?: boolean | null;
  /** Only for viewers: the users whose sound they must not receive. */
  blockedUserIds?: string[] | null;
}

/** The state that all servers share. Relays and edges keep nothing that outlives a connection. */
export interface StreamRoomStore {
  /** Returns null to refuse `identity`. */
  findAccess(identity: StreamIdentity): Promise<StreamAccess | null>;
  findRelayUrl(roomId: string): Promise<string | null>;
  /** Stores `nextUrl` only if the room's relay is still `expectedUrl`. */
  replaceRelayUrl(roomId: string, expectedUrl: string | null, nextUrl: string): Promise<unknown>;
}

export interface StreamingOptions {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  rooms: StreamRoomStore;
}
