import type { ErrorDefinitions } from '../core';

export const postRoutes = {};

export const postErrors = {} as const satisfies ErrorDefinitions;
