import { z } from 'zod';
import type { ErrorDefinitions } from '../core';

export const SEAT_COUNT = 9;
export const HOST_SEAT = 0;
export const MAX_OFFER_BYTES = 64 * 1024;

export const streamModeSchema = z.enum(['audio', 'video']);
export type StreamMode = z.output<typeof streamModeSchema>;

export const iceServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
});
export type IceServer = z.output<typeof iceServerSchema>;

/** `url` is a WHIP address for a publisher and a WHEP address for a viewer. */
export const streamGrantSchema = z.object({
  url: z.string(),
  token: z.string(),
  iceServers: z.array(iceServerSchema),
});
export type StreamGrant = z.output<typeof streamGrantSchema>;

export const streamingErrors = {
  invalid_offer: { status: 400, message: 'The SDP offer is malformed or has no supported codec.' },
  invalid_stream_token: {
    status: 401,
    message: 'The stream token is missing, expired, or for another room or role.',
  },
  stream_access_denied: { status: 403, message: 'This account has no access to the room.' },
  stream_replaced: { status: 409, message: 'A newer connection replaced this session.' },
  room_full: { status: 503, message: 'This room is full.' },
} as const satisfies ErrorDefinitions;
