import { ApiError } from '@shiftlark/api';
import express, { type Express, type Router } from 'express';
import {
  createPayloadTooLargeError,
  sendErrorResponse,
} from './error-response';

const MAX_JSON_BYTE_COUNT = 2 ** 20;
const MAX_BINARY_BYTE_COUNT = 10 * 2 ** 20;

/** Wraps `router` with body parsing, size limits and the error format. */
export function createExpressApp(router: Router): Express {
  return (
    express()
      .disable('x-powered-by')
      .disable('etag')
      // The Functions runtime has already parsed the body, in which case the parsers below and their limits are skipped.
      .use((request, response, next) => {
        response.set('Cache-Control', 'no-store');
        const maxByteCount = request.is('json')
          ? MAX_JSON_BYTE_COUNT
          : MAX_BINARY_BYTE_COUNT;
        const { rawBody } = request as { rawBody?: Buffer };
        next(
          rawBody && rawBody.length > maxByteCount
            ? createPayloadTooLargeError(maxByteCount)
            : undefined,
        );
      })
      .use(
        express.json({ limit: MAX_JSON_BYTE_COUNT }),
        express.raw({ limit: MAX_BINARY_BYTE_COUNT }),
      )
      .use(router)
      .use(() => {
        throw new ApiError(
          'not_found',
          'No route matches the request method and path',
        );
      })
      .use(sendErrorResponse)
  );
}
