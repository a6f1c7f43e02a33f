import type { ErrorDefinitions } from '../core';

export const companionRoutes = {};

export const companionErrors = {} as const satisfies ErrorDefinitions;
