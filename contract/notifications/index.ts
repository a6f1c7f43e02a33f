import type { ErrorDefinitions } from '../core';

export const notificationRoutes = {};

export const notificationErrors = {} as const satisfies ErrorDefinitions;
