import type { ApiErrorCode } from '@wakha/contract';

/** An error that is sent to the client as `{code, message}`. `message` is logged, so it must not contain user text. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}
