import { z } from 'zod';
import { userSummarySchema } from '../accounts';
import { idSchema, pageQuerySchema, timestampSchema } from '../core';
import { mediaSchema } from '../media';
import {
  auditEntrySchema,
  memberRecordSchema,
  staffSummarySchema,
  suspensionMessageSchema,
} from './records';
import { noteSchema, REPORT_REASONS, reportReasonSchema, reportStateSchema } from './reports';
import { caseTargetTypeSchema, targetStatusSchema } from './targets';

export const CASE_REASONS = [...REPORT_REASONS, 'wordFilter'] as const;
export const caseReasonSchema = z.enum(CASE_REASONS);
export type CaseReason = z.output<typeof caseReasonSchema>;

/** In queue order. */
export const PRIORITIES = ['urgent', 'high', 'medium', 'low'] as const;
export type Priority = (typeof PRIORITIES)[number];

/** A case groups the reports about one target until staff decide them together. */
export const caseSummarySchema = z.object({
  id: idSchema,
  number: z.int(),
  targetType: caseTargetTypeSchema,
  targetId: idSchema,
  /** Null for a companion reply, and after the author's account was purged. */
  author: userSummarySchema.nullable(),
  state: reportStateSchema,
  priority: z.enum(PRIORITIES),
  /** Most severe first. */
  reasons: z.array(z.object({ reason: caseReasonSchema, reportCount: z.int() })),
  reportCount: z.int(),
  /** Empty once the case is decided. */
  excerpt: z.string(),
  createdAt: timestampSchema,
  decidedAt: timestampSchema.nullable(),
  decidedBy: staffSummarySchema.nullable(),
});
export type CaseSummary = z.output<typeof caseSummarySchema>;

const evidenceItemSchema = z.object({
  kind: z.enum([
    'post',
    'reel',
    'story',
    'voice',
    'comment',
    'message',
    'user',
    'hub',
    'session',
    'liveComment',
    'aiMessage',
  ]),
  /** False for an item that only gives context. */
  isTarget: z.boolean(),
  author: userSummarySchema.omit({ avatarUrl: true }).nullable(),
  text: z.string(),
  media: z.array(mediaSchema),
  createdAt: timestampSchema.nullable(),
});
export type EvidenceItem = z.output<typeof evidenceItemSchema>;

const evidenceSchema = z.object({
  capturedAt: timestampSchema,
  /** Null for a direct message and for content outside hubs. */
  hubName: z.string().nullable(),
  items: z.array(evidenceItemSchema),
});
export type Evidence = z.output<typeof evidenceSchema>;

const caseReportSchema = z.object({
  id: idSchema,
  /** Null for the word filter, and after the reporter's account was purged. */
  reporter: userSummarySchema.nullable(),
  reason: caseReasonSchema,
  /** For the word filter, the words that matched. */
  note: z.string(),
  createdAt: timestampSchema,
});
export type CaseReport = z.output<typeof caseReportSchema>;

export const caseDetailSchema = caseSummarySchema.extend({
  targetStatus: targetStatusSchema,
  /** Open: the versions that were reported, oldest first. Decided: the target as it is now. */
  evidence: z.array(evidenceSchema),
  reports: z.array(caseReportSchema),
  authorRecord: memberRecordSchema.nullable(),
  history: z.array(auditEntrySchema),
});
export type CaseDetail = z.output<typeof caseDetailSchema>;

export const caseFilterSchema = z.object({
  state: reportStateSchema.default('open'),
  targetType: caseTargetTypeSchema.optional(),
  reason: caseReasonSchema.optional(),
});
export type CaseFilter = z.output<typeof caseFilterSchema>;

export const caseQuerySchema = pageQuerySchema.extend(caseFilterSchema.shape);
export type CaseQuery = z.output<typeof caseQuerySchema>;

export const decisionSchema = z.discriminatedUnion('state', [
  z.object({
    state: z.literal('dismissed'),
    /** The count that the moderator saw, so that no report is dismissed unread. */
    reportCount: z.int(),
  }),
  z.object({
    state: z.literal('actioned'),
    reason: reportReasonSchema,
    shouldRemoveTarget: z.boolean(),
    /** When present, the author is suspended and sees this text. */
    suspensionMessage: suspensionMessageSchema.optional(),
    /** For staff only. */
    note: noteSchema,
  }),
]);
export type Decision = z.output<typeof decisionSchema>;
