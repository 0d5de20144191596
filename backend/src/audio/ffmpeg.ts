import { availableParallelism } from 'node:os';

import { execa } from 'execa';
import pLimit from 'p-limit';

import { ApiError } from '../ApiError';

// ffmpeg is CPU-bound, so more processes than cores would only add memory. The adapter limits bound this queue.
const enqueueProcess = pLimit(availableParallelism());

/** Returns ffmpeg's standard output, or null when ffmpeg rejects the input. */
export async function runFfmpeg(
  ffmpegArguments: string[],
  { input, signal }: { input?: Buffer; signal: AbortSignal },
): Promise<Buffer | null> {
  const result = await enqueueProcess(() => {
    signal.throwIfAborted();
    return execa('ffmpeg', ['-nostdin', '-loglevel', 'quiet', ...ffmpegArguments], {
      input,
      encoding: 'buffer',
      stripFinalNewline: false,
      cancelSignal: signal,
      killSignal: 'SIGKILL',
      reject: false,
    });
  });
  signal.throwIfAborted();

  if (result.exitCode === undefined) {
    throw new ApiError('internal_error', `ffmpeg failed to run: ${String(result.code ?? result.signal)}`);
  }
  return result.exitCode === 0 ? Buffer.from(result.stdout) : null;
}
