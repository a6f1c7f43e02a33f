import type { ErrorRequestHandler, RequestHandler } from 'express';
import { AppError, toAppError } from '../errors';
import type { Logger } from '../logger';

export const rejectUnknownRoute: RequestHandler = () => {
  throw new AppError('not_found');
};

/** Express and its body parser report a malformed request with a 4xx `status`. */
function mapExpressError(error: unknown): unknown {
  if (error instanceof AppError) return error;
  const { status = 500, type, limit } = error as { status?: number; type?: string; limit?: number };
  if (status === 413 && limit) {
    return new AppError('body_too_large', {
      message: `The body exceeds the limit of ${limit / 1024} KB.`,
    });
  }
  if (type === 'entity.parse.failed') {
    return new AppError('invalid_request', { message: 'The body is not a valid JSON object.' });
  }
  if (status === 404) return new AppError('not_found');
  return status >= 400 && status < 500 ? new AppError('invalid_request') : error;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const appError = toAppError(mapExpressError(error), logger);
    if (response.headersSent) response.destroy();
    else response.status(appError.status).type('json').json({ error: appError });
  };
}
