import type { ErrorDefinitions } from '../core';

export const chatRoutes = {};

export const chatErrors = {} as const satisfies ErrorDefinitions;
