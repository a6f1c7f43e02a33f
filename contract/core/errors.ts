import { z } from 'zod';

export type ErrorDefinitions = Record<string, { status: number; message: string }>;

export const MAX_JSON_BODY_BYTES = 256 * 1024;

export const coreErrors = {
  invalid_request: { status: 400, message: 'The request is invalid.' },
  unauthorized: { status: 401, message: 'The session token is missing, expired or revoked.' },
  forbidden: { status: 403, message: 'This account may not perform this action.' },
  not_found: { status: 404, message: 'The resource does not exist.' },
  channel_not_joined: {
    status: 409,
    message: 'The socket has not joined this topic. Rejoin and retry.',
  },
  body_too_large: { status: 413, message: 'The JSON body exceeds the limit of 256 KB.' },
  rate_limited: { status: 429, message: 'Too many requests. Retry later.' },
  internal_error: { status: 500, message: 'The server failed to process the request.' },
  service_unavailable: { status: 503, message: 'The service is temporarily unavailable.' },
} as const satisfies ErrorDefinitions;

/** Some codes add fields to `error`, for example `fields` on `invalid_request`. */
export const errorResponseSchema = z.object({
  error: z.looseObject({ code: z.string(), message: z.string() }),
});
export type ErrorResponse = z.output<typeof errorResponseSchema>;
