import { z } from 'zod';
import { idSchema } from '../core';
import { REPORT_TARGET_TYPES } from './reports';

/** Only the word filter opens a `liveComment` case: one viewer's comments in session `targetId`. */
export const CASE_TARGET_TYPES = [...REPORT_TARGET_TYPES, 'liveComment'] as const;
export const caseTargetTypeSchema = z.enum(CASE_TARGET_TYPES);
export type CaseTargetType = z.output<typeof caseTargetTypeSchema>;

/** `removed` is by staff and can be restored. `running` and `ended` apply to live sessions. */
export const targetStatusSchema = z.enum(['visible', 'removed', 'deleted', 'running', 'ended']);
export type TargetStatus = z.output<typeof targetStatusSchema>;

/** Removal hides a post, comment or message, closes a hub, and ends a live session. */
export const removableTargetSchema = z.object({
  targetType: z.enum(['post', 'comment', 'message', 'hub', 'session']),
  targetId: idSchema,
});
export type RemovableTarget = z.output<typeof removableTargetSchema>;

export const restorableTargetSchema = removableTargetSchema.extend({
  targetType: removableTargetSchema.shape.targetType.exclude(['session']),
});
export type RestorableTarget = z.output<typeof restorableTargetSchema>;
