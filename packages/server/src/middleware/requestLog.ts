// Logs and times each request under its route pattern. URLs are never logged,
// because they hold share tokens, coordinates and search text.
import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { requestDurationHistogram } from '../metrics.ts';

export const REQUEST_ID_HEADER = 'X-Request-Id';

export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const stopTimer = requestDurationHistogram.startTimer();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.on('finish', () => {
      const route = request.route as { path: string } | undefined;
      const labels = {
        method: request.method,
        route: route?.path ?? 'unmatched',
        status: response.statusCode,
      };
      const durationMs = Math.round(stopTimer(labels) * 1000);
      logger.info({ requestId, ...labels, durationMs }, 'Request completed');
    });
    next();
  };
}
