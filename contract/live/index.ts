import type { ErrorDefinitions } from '../core';
import { MAX_SCHEDULE_DAYS, MAX_SCHEDULED_LIVE_COUNT } from './session';

export * from './room';
export * from './routes';
export * from './session';

export const liveErrors = {
  invalid_schedule_time: {
    status: 400,
    message: `scheduledAt must be within the next ${MAX_SCHEDULE_DAYS} days.`,
  },
  live_hub_not_joined: { status: 403, message: 'The host must be a member of the hub.' },
  removed_from_live: { status: 403, message: 'The host removed this account from the session.' },
  comments_muted: { status: 403, message: "The host muted this account's comments." },
  not_invited: { status: 403, message: 'This account has no invitation to speak.' },
  not_on_stage: { status: 403, message: 'The user has no seat on the stage.' },
  /** The error carries the `sessionId` of the running session. */
  already_live: { status: 409, message: 'The host already has a running session.' },
  too_many_scheduled_lives: {
    status: 409,
    message: `A host can have at most ${MAX_SCHEDULED_LIVE_COUNT} scheduled sessions.`,
  },
  live_not_started: { status: 409, message: 'The session has not started.' },
  live_ended: { status: 409, message: 'The session has ended.' },
  stage_unavailable: { status: 409, message: 'Only an audio session has a stage.' },
  stage_full: { status: 409, message: 'Every seat on the stage is taken.' },
} as const satisfies ErrorDefinitions;
