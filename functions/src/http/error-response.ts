import { ApiError, type ErrorCode } from '@shiftlark/api';
import type { ErrorRequestHandler } from 'express';
import * as logger from 'firebase-functions/logger';

/** Every other code is a refusal by a business rule: 409. */
const STATUS_BY_CODE: Partial<Record<ErrorCode, number>> = {
  invalid_input: 400,
  unauthenticated: 401,
  org_access_denied: 403,
  two_step_required: 403,
  role_required: 403,
  feature_disabled: 403,
  employment_ended: 403,
  self_decision_denied: 403,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal: 500,
  mail_unavailable: 503,
  storage_unavailable: 503,
};

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Express and body-parser attach `status` to errors that the request caused.
  const { status = 500, limit = 0 } = error as {
    status?: number;
    limit?: number;
  };
  if (status === 413) return createPayloadTooLargeError(limit);
  if (status < 500)
    return new ApiError(
      'invalid_input',
      'The request URL or body is malformed',
    );
  logger.error('Unhandled error in a request', error);
  return new ApiError('internal', 'Internal server error');
}

export function createPayloadTooLargeError(maxByteCount: number): ApiError {
  return new ApiError(
    'payload_too_large',
    `The request body exceeds ${maxByteCount} bytes`,
    {
      maxMegabytes: maxByteCount / 2 ** 20,
    },
  );
}

export const sendErrorResponse: ErrorRequestHandler = (
  error,
  _request,
  response,
  _next,
) => {
  const { code, message, details } = toApiError(error);
  response.status(STATUS_BY_CODE[code] ?? 409).json({ code, message, details });
};
