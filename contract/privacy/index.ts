import type { ErrorDefinitions } from '../core';

export const privacyRoutes = {};

export const privacyErrors = {} as const satisfies ErrorDefinitions;
