// Turns any thrown value into the API's error body.
import {
  ApiError,
  HTTP_STATUS_BY_ERROR_CODE,
  type ErrorBody,
} from '@evenfare/shared/contract/errors';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isConnectivityError } from '../db/isConnectivityError.ts';
import {
  createInvalidFieldError,
  createUnavailableError,
} from '../services/errors.ts';
import { REQUEST_ID_HEADER } from './requestLog.ts';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isConnectivityError(error)) {
    return createUnavailableError();
  }
  // Express and its body parser set `status` on errors caused by the request.
  const status =
    error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) {
    return new ApiError(
      'too_large',
      'That is too large to send. The limit is 1 MB.'
    );
  }
  if (status < 500) {
    return createInvalidFieldError('body', 'The request could not be read.');
  }
  return new ApiError(
    'internal',
    'Something went wrong on our side. Please try again.'
  );
}

/** Builds the error body, and logs the error if it was unexpected. */
export function reportError(error: unknown, logger: Logger): ErrorBody {
  const { code, message, details } = convertToApiError(error);
  if (code === 'internal') {
    logger.error({ err: error }, 'Unhandled error');
  }
  return { code, message, details };
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const body = reportError(
      error,
      logger.child({ requestId: response.get(REQUEST_ID_HEADER) })
    );
    if (body.code === 'rate_limited') {
      response.set('Retry-After', String(body.details?.retryAfterS));
    }
    response.status(HTTP_STATUS_BY_ERROR_CODE[body.code]).json(body);
  };
}
