import type { ErrorDefinitions } from '../core';

export const coinRoutes = {};

export const coinErrors = {} as const satisfies ErrorDefinitions;
