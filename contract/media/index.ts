import type { ErrorDefinitions } from '../core';

export const mediaRoutes = {};

export const mediaErrors = {} as const satisfies ErrorDefinitions;
