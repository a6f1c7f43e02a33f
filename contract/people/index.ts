import type { ErrorDefinitions } from '../core';

export const peopleRoutes = {};

export const peopleErrors = {} as const satisfies ErrorDefinitions;
