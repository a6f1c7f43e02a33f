import { z } from 'zod';
import { userSummarySchema, type UserSummary } from '../accounts';
import { idSchema } from '../core';
import { createTextSchema } from '../text';
import type { LiveSession } from './session';

export const MAX_LIVE_COMMENT_CHARACTERS = 200;
// Fits 200 of the longest emoji, but not thousands of combining marks sent to every viewer.
const MAX_LIVE_COMMENT_CODE_UNITS = 3000;
export const LIVE_COMMENT_RETENTION_DAYS = 7;
export const MAX_REACTIONS_PER_PUSH = 20;

export const REACTION_KINDS = ['sparkles', 'thumbsUp', 'laugh', 'fire', 'heart'] as const;
export type ReactionKind = (typeof REACTION_KINDS)[number];
export type ReactionCounts = Partial<Record<ReactionKind, number>>;

/** One user's status in a running session. */
export const participationSchema = z.object({
  seat: z.int().nullable(),
  isHandRaised: z.boolean(),
  isInvited: z.boolean(),
  isMutedByHost: z.boolean(),
  isCommentMuted: z.boolean(),
});
export type Participation = z.output<typeof participationSchema>;

export const liveViewerSchema = z.object({
  user: userSummarySchema,
  /** Null unless the host is asking. */
  participation: participationSchema.nullable(),
});
export type LiveViewer = z.output<typeof liveViewerSchema>;

export interface Speaker {
  user: UserSummary;
  seat: number;
  isSelfMuted: boolean;
  isMutedByHost: boolean;
}

export interface Stage {
  speakers: Speaker[];
  /** The first few of `raisedHandCount`, oldest first. */
  raisedHands: UserSummary[];
  raisedHandCount: number;
}

export interface LiveComment {
  id: string;
  sessionId: string;
  userId: string;
  author: UserSummary;
  text: string;
  at: string;
}

/** The payload of a `live:comment` push. Its reply is the stored LiveComment. */
export const liveCommentPushSchema = z.object({
  id: idSchema.optional(),
  text: createTextSchema({ maxCharacters: MAX_LIVE_COMMENT_CHARACTERS, singleLine: true }).max(
    MAX_LIVE_COMMENT_CODE_UNITS,
  ),
});

/** The payload of a `live:reaction` push. */
export const liveReactionPushSchema = z.object({
  kind: z.enum(REACTION_KINDS).default('heart'),
  count: z.int().min(1).max(MAX_REACTIONS_PER_PUSH).default(1),
});

export interface LiveJoinReply {
  session: LiveSession;
  stage: Stage;
  participation: Participation;
}

/** Events on the `live:<id>` channel. The coins contract declares `live:gift`. */
export interface LiveEvents {
  'live:comment': { items: LiveComment[] };
  /** Includes the recipient's own reactions. */
  'live:reaction': { counts: ReactionCounts };
  'live:viewers': { viewerCount: number };
  'live:stage': Stage;
  /** Sent only to the user whom it describes. */
  'live:participation': Participation;
  'live:ended': LiveSession;
}
