import type { ApiErrorCode, ErrorResponse } from '@wakha/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from '../ApiError';

const STATUS_BY_ERROR_CODE: Record<ApiErrorCode, number> = {
  invalid_request: 400,
  not_found: 404,
  payload_too_large: 413,
  audio_too_long: 413,
  unsupported_audio: 415,
  empty_audio: 422,
  rate_limited: 429,
  internal_error: 500,
  upstream_error: 502,
  overloaded: 503,
  upstream_timeout: 504,
};

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;

  // Fastify sets a 4xx `statusCode` on its body parsing and schema validation errors.
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new ApiError('payload_too_large', message);
  if (statusCode < 500) return new ApiError('invalid_request', message);
  return new ApiError('internal_error', 'Unexpected exception');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message } = convertToApiError(error);
  const status = STATUS_BY_ERROR_CODE[code];
  request.log[status >= 500 ? 'error' : 'info']({ err: error }, 'Request failed');

  // Node discards an unread body, but a partly read one would block the connection.
  if (request.raw.readableDidRead && !request.raw.complete) reply.header('connection', 'close');
  reply.status(status).send({ code, message } satisfies ErrorResponse);
}

export function handleUnknownRoute(): never {
  throw new ApiError('not_found', 'No route matches the method and path');
}
