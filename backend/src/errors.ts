import { ERRORS, type ErrorCode } from '@afterglow/contract';
import type { ErrorResponse } from '@afterglow/contract/core';
import type { z } from 'zod';
import { isConnectionError, isForeignKeyViolation } from './db/databaseErrors';
import type { Logger } from './logger';

interface AppErrorOptions {
  /** Replaces the default message from the error table. */
  message?: string;
  /** Extra fields of the reply's `error` object. */
  details?: Record<string, unknown>;
}

/** A refusal that is sent to the client. Any other error becomes `internal_error`. */
export class AppError extends Error {
  readonly status: number;
  private readonly details?: Record<string, unknown>;

  constructor(
    readonly code: ErrorCode,
    options: AppErrorOptions = {},
  ) {
    super(options.message ?? ERRORS[code].message);
    this.status = ERRORS[code].status;
    this.details = options.details;
  }

  toJSON(): ErrorResponse['error'] {
    return { ...this.details, code: this.code, message: this.message };
  }
}

const MAX_REPORTED_ISSUE_COUNT = 10;

/** Validates client input, and throws `invalid_request` naming each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fields = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(issue => ({ path: issue.path.join('.') || 'input', message: issue.message }));
  const message = fields.map(field => `${field.path}: ${field.message}`).join('; ');
  throw new AppError('invalid_request', { message, details: { fields } });
}

/** Maps a thrown value to the error for the client, and logs it if it was unexpected. */
export function toAppError(error: unknown, logger: Logger): AppError {
  if (error instanceof AppError) return error;
  // The referenced row was deleted after the request had checked it.
  if (isForeignKeyViolation(error)) return new AppError('not_found');

  logger.error('Request handler failed', { error });
  return new AppError(isConnectionError(error) ? 'service_unavailable' : 'internal_error');
}
