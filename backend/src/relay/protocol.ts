import { createHmac } from 'node:crypto';
import { SEAT_COUNT, streamModeSchema } from '@afterglow/contract/streaming';
import { z } from 'zod';

const streamRoleSchema = z.enum(['publisher', 'viewer']);
export type StreamRole = z.output<typeof streamRoleSchema>;

const roomSchema = z.object({ roomId: z.string() });
const memberSchema = roomSchema.extend({ userId: z.string() });

/** A server sends each command as `POST /commands/<name>` with the relay secret as bearer token. */
export const commandSchemas = {
  openSession: memberSchema.extend({
    role: streamRoleSchema,
    mode: streamModeSchema,
    seat: z.int().min(0).lt(SEAT_COUNT),
    isMuted: z.boolean(),
    blockedUserIds: z.array(z.string()),
    offer: z.string(),
  }),
  closeSession: roomSchema.extend({ sessionId: z.string() }),
  setMuted: memberSchema.extend({ isMuted: z.boolean() }),
  setBlockedUsers: memberSchema.extend({ blockedUserIds: z.array(z.string()) }),
  removePublisher: memberSchema,
  removeUser: memberSchema,
  closeRoom: roomSchema,
  listPublishers: roomSchema.extend({ activeWithinMs: z.number() }),
  getLoad: z.object({}),
};

export type CommandName = keyof typeof commandSchemas;
export type CommandInput<Name extends CommandName> = z.output<(typeof commandSchemas)[Name]>;

/**
 * `videoSourceId` is null while the room has no video. It changes whenever an edge that pulls the
 * room must connect again.
 */
export type OpenSessionResult =
  | { outcome: 'opened'; sessionId: string; answer: string; videoSourceId: string | null }
  | { outcome: 'room_full'; videoSourceId: string | null }
  | { outcome: 'invalid_offer'; reason: string };

export interface RelayLoad {
  sessionCount: number;
  isOverloaded: boolean;
}

export interface CommandResults {
  openSession: OpenSessionResult;
  closeSession: { wasReplaced: boolean };
  setMuted: void;
  setBlockedUsers: void;
  removePublisher: void;
  removeUser: void;
  closeRoom: void;
  listPublishers: { userIds: string[] };
  getLoad: RelayLoad & { pid: number };
}

export type CommandHandlers = {
  [Name in CommandName]: (input: CommandInput<Name>) => CommandResults[Name];
};

/** The IPC message of a child relay that has started listening. */
export interface RelayReadyMessage {
  controlUrl: string;
}

/** The bearer token with which an edge pulls one room from `/rooms/<roomId>/whep`. */
export function createEdgeToken(relaySecret: string, roomId: string): string {
  return createHmac('sha256', relaySecret).update(`edge:${roomId}`).digest('hex');
}
