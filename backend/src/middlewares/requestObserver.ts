import type { RequestHandler } from 'express';
import { Histogram } from 'prom-client';
import type { ServerContext } from '../context';

/** Records the route pattern, never the URL, which can hold search text or a media signature. */
export function createRequestObserver({ metrics, logger }: ServerContext): RequestHandler {
  const durationHistogram = new Histogram({
    name: 'afterglow_http_request_duration_seconds',
    help: 'Time from receiving a request to the end of its reply.',
    labelNames: ['method', 'route', 'status'],
    registers: [metrics],
  });
  const isLogEnabled = logger.isLevelEnabled('http');

  return (request, response, next) => {
    const stopTimer = durationHistogram.startTimer();
    response.on('finish', () => {
      const route = String(request.route?.path ?? 'other');
      const labels = { method: request.method, route, status: response.statusCode };
      const durationSeconds = stopTimer(labels);
      if (isLogEnabled) logger.http('Request finished', { ...labels, durationSeconds });
    });
    next();
  };
}
