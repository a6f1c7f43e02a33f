import { z } from 'zod';
import { userSummarySchema } from '../accounts';
import { idSchema, timestampSchema } from '../core';
import { streamGrantSchema, streamModeSchema } from '../streaming';
import { createTextSchema } from '../text';

export const MAX_LIVE_TITLE_CHARACTERS = 80;
export const HOST_TIMEOUT_SECONDS = 60;
export const MAX_SCHEDULE_DAYS = 30;
export const MAX_SCHEDULED_LIVE_COUNT = 10;

export const liveEndReasonSchema = z.enum(['host', 'disconnected', 'moderation', 'cancelled']);
export type LiveEndReason = z.output<typeof liveEndReasonSchema>;

export const liveSessionSchema = z.object({
  id: idSchema,
  hostId: idSchema,
  host: userSummarySchema,
  hubId: idSchema.nullable(),
  hubName: z.string().nullable(),
  title: z.string(),
  mode: streamModeSchema,
  state: z.enum(['scheduled', 'live', 'ended']),
  /** The topic of the session's channel. */
  roomName: z.string(),
  viewerCount: z.int(),
  viewerPeak: z.int(),
  /** Null until the session ends. */
  commentCount: z.int().nullable(),
  scheduledAt: timestampSchema.nullable(),
  startedAt: timestampSchema.nullable(),
  endedAt: timestampSchema.nullable(),
  endReason: liveEndReasonSchema.nullable(),
});
export type LiveSession = z.output<typeof liveSessionSchema>;

export const liveConnectionSchema = z.object({
  session: liveSessionSchema,
  stream: streamGrantSchema,
});
export type LiveConnection = z.output<typeof liveConnectionSchema>;

export const liveSetupSchema = z.object({
  title: createTextSchema({ maxCharacters: MAX_LIVE_TITLE_CHARACTERS, singleLine: true }),
  mode: streamModeSchema,
  hubId: idSchema.nullish(),
});
export type LiveSetup = z.output<typeof liveSetupSchema>;

export function getLiveTopic(sessionId: string): string {
  return `live:${sessionId}`;
}
