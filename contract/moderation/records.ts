import { z } from 'zod';
import { userSummarySchema } from '../accounts';
import { idSchema, languageSchema, pageQuerySchema, timestampSchema, topicSchema } from '../core';
import { createTextSchema, searchTextSchema } from '../text';
import { MAX_NOTE_CHARACTERS, noteSchema, reportReasonSchema } from './reports';
import { caseTargetTypeSchema } from './targets';

export const MAX_FILTER_WORD_CHARACTERS = 60;
export const MAX_FILTER_WORD_COUNT = 2000;
export const MAX_OVERVIEW_DAYS = 90;

export const suspensionMessageSchema = createTextSchema({ maxCharacters: MAX_NOTE_CHARACTERS });

/** The member sees `reason`. `note` is for staff only. */
export const justificationSchema = z.object({ reason: reportReasonSchema, note: noteSchema });
export type Justification = z.output<typeof justificationSchema>;

export const staffSummarySchema = z.object({ id: idSchema, name: z.string() });
export type StaffSummary = z.output<typeof staffSummarySchema>;

export const memberListingSchema = userSummarySchema.extend({
  email: z.string().nullable(),
  isStaff: z.boolean(),
  suspendedAt: timestampSchema.nullable(),
  deletedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type MemberListing = z.output<typeof memberListingSchema>;

export const memberRecordSchema = memberListingSchema.extend({
  bio: z.string(),
  language: languageSchema,
  suspensionReason: z.string().nullable(),
  followerCount: z.int(),
  /** The cases about this member, by state. */
  caseCounts: z.object({ open: z.int(), actioned: z.int(), dismissed: z.int() }),
  suspensionCount: z.int(),
  submittedReportCount: z.int(),
});
export type MemberRecord = z.output<typeof memberRecordSchema>;

export const memberQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema.default(''),
  scope: z.enum(['all', 'suspended', 'staff']).default('all'),
});
export type MemberQuery = z.output<typeof memberQuerySchema>;

export const hubListingSchema = z.object({
  id: idSchema,
  name: z.string(),
  topic: topicSchema,
  description: z.string(),
  owner: userSummarySchema,
  memberCount: z.int(),
  closedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type HubListing = z.output<typeof hubListingSchema>;

export const hubListingQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema.default(''),
  scope: z.enum(['all', 'closed']).default('all'),
});
export type HubListingQuery = z.output<typeof hubListingQuerySchema>;

export const filterWordSchema = z.object({
  id: idSchema,
  text: z.string(),
  createdAt: timestampSchema,
});
export type FilterWord = z.output<typeof filterWordSchema>;

export const newFilterWordsSchema = z.object({
  words: z
    .array(createTextSchema({ maxCharacters: MAX_FILTER_WORD_CHARACTERS, singleLine: true }))
    .min(1)
    .max(MAX_FILTER_WORD_COUNT),
});

export const AUDIT_ACTIONS = [
  'upholdCase',
  'dismissCase',
  'hideContent',
  'restoreContent',
  'suspendMember',
  'reinstateMember',
  'closeHub',
  'reopenHub',
  'watchLive',
  'endLive',
  'reviewRefund',
  'addWords',
  'removeWord',
  'signIn',
  'signOut',
  'grantRole',
  'revokeRole',
] as const;
export const auditActionSchema = z.enum(AUDIT_ACTIONS);
export type AuditAction = z.output<typeof auditActionSchema>;

export const auditEntrySchema = z.object({
  id: z.int(),
  action: auditActionSchema,
  /** Null for the operator's command, and after the staff member's account was purged. */
  staff: staffSummarySchema.nullable(),
  /** The account that the action concerns. `handle` is null if it never finished onboarding. */
  subject: staffSummarySchema.extend({ handle: z.string().nullable() }).nullable(),
  targetType: caseTargetTypeSchema.nullable(),
  caseId: idSchema.nullable(),
  caseNumber: z.int().nullable(),
  reason: reportReasonSchema.nullable(),
  note: z.string(),
  createdAt: timestampSchema,
});
export type AuditEntry = z.output<typeof auditEntrySchema>;

export const auditQuerySchema = pageQuerySchema.extend({
  action: auditActionSchema.optional(),
  staffId: idSchema.optional(),
  subjectId: idSchema.optional(),
});
export type AuditQuery = z.output<typeof auditQuerySchema>;

const overviewDaySchema = z.object({
  /** A UTC calendar day. */
  date: z.iso.date(),
  reportCount: z.int(),
  decisionCount: z.int(),
  medianDecisionSeconds: z.number().nullable(),
  newMemberCount: z.int(),
  liveCount: z.int(),
  crisisReferralCount: z.int(),
});
export type OverviewDay = z.output<typeof overviewDaySchema>;

export const overviewSchema = z.object({
  openCaseCount: z.int(),
  urgentCaseCount: z.int(),
  longestWaitSeconds: z.number().nullable(),
  medianDecisionSeconds: z.number().nullable(),
  memberCount: z.int(),
  suspendedMemberCount: z.int(),
  runningLiveCount: z.int(),
  days: z.array(overviewDaySchema),
});
export type Overview = z.output<typeof overviewSchema>;

export const badgeCountsSchema = z.object({
  openCaseCount: z.int(),
  runningLiveCount: z.int(),
  flaggedRefundCount: z.int(),
});
export type BadgeCounts = z.output<typeof badgeCountsSchema>;
