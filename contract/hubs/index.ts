import type { ErrorDefinitions } from '../core';

export const hubRoutes = {};

export const hubErrors = {} as const satisfies ErrorDefinitions;
