import type { ReportTargetType } from '@afterglow/contract/moderation';

export type ModerationParams = {
  /** With `authorId`, the sheet offers to block that member. */
  Report: { targetType: ReportTargetType; targetId: string; authorId?: string };
  OwnReports: undefined;
};
