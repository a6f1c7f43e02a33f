import type { ErrorDefinitions } from '../core';

export const liveRoutes = {};

export const liveErrors = {} as const satisfies ErrorDefinitions;
