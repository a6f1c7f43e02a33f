import { ApiError, isApiError, isRefusal, UnreachableError } from '#shared/api';
import type { OutboxFailure } from './types';

export const MAX_RETRY_COUNT = 3;

/** Thrown by a handler to fail its item without retries, for a reason other than an ApiError. */
export class PermanentSendError extends Error {
  override readonly name = 'PermanentSendError';

  constructor(
    readonly code: string,
    message: string = code,
  ) {
    super(message);
  }
}

/** `wait` repeats the send without using a retry, because the item is not the cause. */
export function chooseErrorAction(
  error: unknown,
  retryCount: number,
  isPaused: boolean,
): 'wait' | 'retry' | 'fail' {
  if (error instanceof UnreachableError) return 'wait';
  if (isApiError(error, 'unauthorized', 'rate_limited', 'service_unavailable')) return 'wait';
  if (error instanceof PermanentSendError || isRefusal(error)) return 'fail';
  if (isPaused) return 'wait';
  return retryCount < MAX_RETRY_COUNT ? 'retry' : 'fail';
}

export function describeFailure(error: unknown): OutboxFailure {
  if (error instanceof ApiError) {
    return { code: error.code, message: error.message, details: error.details };
  }
  if (error instanceof PermanentSendError) return { code: error.code, message: error.message };
  return { code: 'internal_error', message: String(error) };
}
