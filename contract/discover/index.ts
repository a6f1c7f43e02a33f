import type { ErrorDefinitions } from '../core';

export const discoverRoutes = {};

export const discoverErrors = {} as const satisfies ErrorDefinitions;
