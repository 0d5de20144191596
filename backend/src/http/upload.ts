import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { MAX_AUDIO_BYTES } from '@wakha/contract';

import { ApiError } from '../ApiError';

export function assertUploadSize(byteCount: number): void {
  if (byteCount > MAX_AUDIO_BYTES) {
    throw new ApiError('payload_too_large', `Audio exceeds the limit of ${MAX_AUDIO_BYTES} bytes`);
  }
}

async function* readWithinSizeLimit(body: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    assertUploadSize(byteCount);
    yield chunk;
  }
  if (byteCount === 0) throw new ApiError('empty_audio', 'The request body is empty');
}

/**
 * Streams `body` to a temporary file that exists until `processFile` settles. M4A needs seekable input, and a file
 * keeps slow uploads out of memory.
 */
export async function processUpload<Result>(
  body: Readable,
  signal: AbortSignal,
  processFile: (filePath: string) => Promise<Result>,
): Promise<Result> {
  const filePath = join(tmpdir(), `wakha-upload-${randomUUID()}`);
  const writeChunks = (chunks: AsyncIterable<Buffer>) =>
    writeFile(filePath, chunks, { flag: 'wx', mode: 0o600 });
  try {
    await pipeline(body, readWithinSizeLimit, writeChunks, { signal });
    return await processFile(filePath);
  } finally {
    await rm(filePath, { force: true });
  }
}
