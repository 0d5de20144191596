import type { FastifyLoggerOptions } from 'fastify';

import { ApiError } from '../ApiError';

export interface LogStream {
  write: (line: string) => void;
}

/** The message of a library's error can quote its input, so only the message of an `ApiError` is logged. */
function serializeError(error: unknown) {
  if (error instanceof ApiError) return { type: error.code, message: error.message, stack: '' };
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };

  const messageLineCount = error.message.split('\n').length;
  const stackFrames = error.stack?.split('\n').slice(messageLineCount) ?? [];
  return {
    type: error.name,
    message: 'code' in error ? String(error.code) : '',
    stack: stackFrames.join('\n'),
  };
}

/** A request is logged by its route pattern, which excludes the audio ID, the query and the client address. */
export function createLoggerOptions(stream: LogStream): FastifyLoggerOptions {
  return {
    stream,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      err: serializeError,
    },
  };
}
