import { availableParallelism } from 'node:os';

import { execa } from 'execa';
import PQueue from 'p-queue';

import { ApiError } from '../ApiError';

// ffmpeg is CPU-bound, so more processes than cores would only add memory. The adapter limits bound this queue.
const processQueue = new PQueue({ concurrency: availableParallelism() });

interface FfmpegOptions {
  input?: Buffer;
  /** A queued process with a higher value starts first. */
  priority?: number;
  signal: AbortSignal;
}

/** Returns ffmpeg's standard output, or null when ffmpeg rejects the input. */
export async function runFfmpeg(
  ffmpegArguments: string[],
  { input, priority = 0, signal }: FfmpegOptions,
): Promise<Buffer | null> {
  function startProcess() {
    signal.throwIfAborted();
    return execa('ffmpeg', ['-nostdin', '-loglevel', 'quiet', ...ffmpegArguments], {
      input,
      encoding: 'buffer',
      stripFinalNewline: false,
      cancelSignal: signal,
      killSignal: 'SIGKILL',
      reject: false,
    });
  }

  const result = await processQueue.add(startProcess, { priority });
  signal.throwIfAborted();

  if (result.exitCode === undefined) {
    throw new ApiError('internal_error', `ffmpeg failed to run: ${String(result.code ?? result.signal)}`);
  }
  return result.exitCode === 0 ? Buffer.from(result.stdout) : null;
}
