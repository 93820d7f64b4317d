import type { ErrorRequestHandler } from 'express';

import { isConnectionError } from '../db/connection-errors';
import type { Logger } from '../logger';
import { ProviderError } from '../providers/provider-error';
import { ApiError } from './api-error';

/** Returns the refusal for any thrown value, and logs failures that are not the client's. */
export function convertToApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const status = getClientErrorStatus(error);
  if (status === 413) {
    return new ApiError(413, 'payloadTooLarge', 'body: exceeds the size limit of this call');
  }
  if (status !== null) {
    return new ApiError(status, 'invalidInput', 'The request body or URL is malformed.');
  }

  logger.error({ err: error }, 'request failed');
  if (error instanceof ProviderError) {
    return new ApiError(502, 'providerFailed', 'That didn’t work this time. Please try again.');
  }
  if (isConnectionError(error)) {
    return new ApiError(503, 'unavailable', 'We’re briefly unavailable. Please try again soon.');
  }
  return new ApiError(500, 'internalError', 'Something went wrong on our side. Please try again.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    const { status, code, message, headers } = convertToApiError(error, logger);
    if (response.headersSent) {
      next(new Error(`response interrupted, code=${code}`));
      return;
    }
    response.status(status).set(headers).json({ code, message });
  };
}

/** Express and its body parsers mark a malformed request with a 4xx `status`. */
function getClientErrorStatus(error: unknown): number | null {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  return status >= 400 && status < 500 ? status : null;
}
