import type { ErrorDefinitions } from '../core';

export const moderationRoutes = {};

export const moderationErrors = {} as const satisfies ErrorDefinitions;
