import type { ErrorDefinitions } from '../core';

export const streamingErrors = {} as const satisfies ErrorDefinitions;
