import type { ErrorDefinitions } from '../core';
import { consoleRoutes } from './consoleRoutes';
import { contentCheckRoutes } from './contentCheck';
import { MAX_FILTER_WORD_COUNT } from './records';
import { reportRoutes } from './reports';

export * from './cases';
export * from './consoleRoutes';
export * from './contentCheck';
export * from './events';
export * from './records';
export * from './reports';
export * from './targets';

export const moderationRoutes = { ...reportRoutes, ...contentCheckRoutes, ...consoleRoutes };

export const moderationErrors = {
  cannot_report_self: { status: 400, message: 'The target belongs to the reporter.' },
  not_staff: { status: 403, message: 'This e-mail address does not have the staff role.' },
  case_already_decided: { status: 409, message: 'Another moderator has decided this case.' },
  case_has_new_reports: {
    status: 409,
    message: 'The case has new reports. Review them before dismissing it.',
  },
  cannot_suspend_staff: {
    status: 409,
    message: 'The operator must revoke the staff role before this account can be suspended.',
  },
  too_many_filter_words: {
    status: 409,
    message: `The word filter is limited to ${MAX_FILTER_WORD_COUNT} entries.`,
  },
} as const satisfies ErrorDefinitions;
