import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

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
  body: AsyncIterable<Buffer>,
  processFile: (filePath: string) => Promise<Result>,
): Promise<Result> {
  const filePath = join(tmpdir(), `wakha-upload-${randomUUID()}`);
  try {
    await writeFile(filePath, readWithinSizeLimit(body), { flag: 'wx', mode: 0o600 });
    return await processFile(filePath);
  } finally {
    await rm(filePath, { force: true });
  }
}
