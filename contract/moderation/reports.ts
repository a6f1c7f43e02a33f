import { z } from 'zod';
import { createPageSchema, defineRoute, idSchema, pageQuerySchema, timestampSchema } from '../core';
import { createTextSchema } from '../text';

export const MAX_NOTE_CHARACTERS = 500;

export const REPORT_TARGET_TYPES = [
  'post',
  'comment',
  'message',
  'user',
  'hub',
  'session',
  'aiMessage',
] as const;
export const reportTargetTypeSchema = z.enum(REPORT_TARGET_TYPES);
export type ReportTargetType = z.output<typeof reportTargetTypeSchema>;

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'hate',
  'violence',
  'sexualContent',
  'childSafety',
  'selfHarm',
  'scam',
  'impersonation',
  'privacy',
  'other',
] as const;
export const reportReasonSchema = z.enum(REPORT_REASONS);
export type ReportReason = z.output<typeof reportReasonSchema>;

export const REPORT_STATES = ['open', 'actioned', 'dismissed'] as const;
export const reportStateSchema = z.enum(REPORT_STATES);
export type ReportState = z.output<typeof reportStateSchema>;

export const noteSchema = createTextSchema({
  maxCharacters: MAX_NOTE_CHARACTERS,
  allowEmpty: true,
}).default('');

export const newReportSchema = z.object({
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
  reason: reportReasonSchema,
  note: noteSchema,
});
export type NewReport = z.output<typeof newReportSchema>;

export const reportSchema = z.object({
  id: idSchema,
  reporterId: idSchema,
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
  reason: reportReasonSchema,
  note: z.string(),
  state: reportStateSchema,
  createdAt: timestampSchema,
  decidedAt: timestampSchema.nullable(),
});
export type Report = z.output<typeof reportSchema>;

const submittedReportSchema = reportSchema.extend({
  /** The member had already reported this target, and this is that earlier report. */
  isDuplicate: z.boolean(),
});
export type SubmittedReport = z.output<typeof submittedReportSchema>;

export const reportRoutes = {
  createReport: defineRoute({
    method: 'post',
    path: '/reports',
    summary: 'Report content or a member',
    access: 'member',
    body: newReportSchema,
    response: submittedReportSchema,
  }),
  listOwnReports: defineRoute({
    method: 'get',
    path: '/reports',
    summary: 'List the own reports and their outcomes',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(reportSchema),
  }),
};
