import { ERRORS, type ErrorCode } from '@afterglow/contract';
import { errorResponseSchema, type ErrorResponse } from '@afterglow/contract/core';

/** The server received the request and answered with an error. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;
  /** The fields that some codes add, for example `email` on `email_code_required`. */
  readonly details: Record<string, unknown>;

  /** A channel reply has no HTTP status, so `status` defaults to the contract's for the code. */
  constructor({ code, message, ...details }: ErrorResponse['error'], status?: number) {
    super(message);
    this.code = code as ErrorCode;
    this.status = status ?? (code in ERRORS ? ERRORS[this.code].status : 400);
    this.details = details;
  }
}

/** No answer arrived from the server. The request may or may not have been applied. */
export class UnreachableError extends Error {
  override readonly name = 'UnreachableError';
  readonly code = 'network_error';

  constructor(message = 'The server is unreachable.') {
    super(message);
  }
}

const GATEWAY_STATUSES = [502, 503, 504];

export function createApiError(code: ErrorCode): ApiError {
  return new ApiError({ code, message: ERRORS[code].message });
}

/** Converts a non-2xx response. A body outside the contract comes from a proxy, not the server. */
export function parseErrorResponse(status: number, body: unknown): ApiError | UnreachableError {
  const parsedBody = errorResponseSchema.safeParse(body);
  if (parsedBody.success) return new ApiError(parsedBody.data.error, status);
  if (GATEWAY_STATUSES.includes(status)) return new UnreachableError(`Gateway status ${status}.`);
  return new ApiError({ code: 'internal_error', message: `Unexpected response status ${status}.` });
}

export function isApiError(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && (codes.length === 0 || codes.includes(error.code));
}

/** True when repeating the same request would get the same error. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status < 500 && error.code !== 'rate_limited';
}
