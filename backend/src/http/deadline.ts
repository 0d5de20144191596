import { once } from 'node:events';

import { REQUEST_TIMEOUT_MS } from '@wakha/contract';
import type { FastifyReply } from 'fastify';

import { ApiError } from '../ApiError';

/** Covers connection setup and the response on a slow link, both of which count against the app's timeout. */
const NETWORK_MARGIN_MS = 2000;

interface DeadlineOptions {
  /** The task is cancelled when the client of this reply disconnects. Omitted for a background task. */
  reply?: FastifyReply;
  appTimeoutMs?: number;
}

async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  await once(signal, 'abort');
  throw signal.reason;
}

/** Rejects with `upstream_timeout` shortly before `appTimeoutMs`, even if the task ignores its signal. */
export async function runWithDeadline<Result>(
  runTask: (signal: AbortSignal) => Promise<Result>,
  { reply, appTimeoutMs = REQUEST_TIMEOUT_MS }: DeadlineOptions = {},
): Promise<Result> {
  const controller = new AbortController();
  const deadlineMs = appTimeoutMs - NETWORK_MARGIN_MS;
  const timer = setTimeout(() => {
    controller.abort(new ApiError('upstream_timeout', `The deadline of ${deadlineMs} ms was exceeded`));
  }, deadlineMs);
  reply?.raw.once('close', () => {
    controller.abort(new ApiError('invalid_request', 'The client disconnected before the response'));
  });

  try {
    return await Promise.race([rejectOnAbort(controller.signal), runTask(controller.signal)]);
  } finally {
    clearTimeout(timer);
    // Cancels inference requests that are still running, such as the other segments after one has failed.
    controller.abort();
  }
}
