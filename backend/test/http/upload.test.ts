import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { type IncomingMessage, request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';

import { INSTALL_ID_HEADER, MAX_AUDIO_BYTES, REQUEST_TIMEOUT_MS } from '@wakha/contract';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { SPEECH_WAV } from '../support/audioSamples';
import { INSTALL_ID, readError, startTestBackend } from '../support/testBackend';

beforeEach(async () => {
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'wakha-test-'));
  vi.stubEnv('TMPDIR', temporaryDirectory);
  return () => rm(temporaryDirectory, { recursive: true });
});

/** Sends `content` and leaves the request body unfinished. */
function startUpload(baseUrl: string, content: Buffer, headers: Record<string, number> = {}) {
  const upload = request(`${baseUrl}/transcribe?candidateLanguages=en`, {
    method: 'POST',
    headers: { [INSTALL_ID_HEADER]: INSTALL_ID, 'content-type': 'application/octet-stream', ...headers },
  });
  // An unfinished request always ends with a connection error.
  void once(upload, 'error');
  const response = new Promise<IncomingMessage>((resolve) => upload.once('response', resolve));
  upload.write(content);
  return { upload, responseBody: response.then(json) };
}

test('rejects an empty body as empty_audio', async () => {
  const backend = await startTestBackend();

  const response = await backend.uploadAudio('en', { body: '' });

  expect(await readError(response)).toEqual({ status: 422, code: 'empty_audio' });
});

test('rejects a declared size over 20 MB without waiting for the body', async () => {
  const backend = await startTestBackend();

  const { responseBody } = startUpload(backend.baseUrl, SPEECH_WAV, {
    'content-length': MAX_AUDIO_BYTES + 1,
  });

  expect(await responseBody).toMatchObject({ code: 'payload_too_large' });
});

test('rejects a chunked body as soon as it exceeds 20 MB', async () => {
  const backend = await startTestBackend();

  const { responseBody } = startUpload(backend.baseUrl, Buffer.alloc(MAX_AUDIO_BYTES + 1));

  expect(await responseBody).toMatchObject({ code: 'payload_too_large' });
});

test.each([
  ['a transcript', SPEECH_WAV, 200],
  ['an error', 'This is not audio.', 415],
])('leaves no temporary file after %s', async (_description, body, expectedStatus) => {
  const backend = await startTestBackend();

  const response = await backend.uploadAudio('en', { body });

  expect(response.status).toBe(expectedStatus);
  expect(await readdir(tmpdir())).toEqual([]);
});

test('removes the temporary file when the client disconnects during the upload', async () => {
  const backend = await startTestBackend();
  const { upload } = startUpload(backend.baseUrl, SPEECH_WAV);
  await expect.poll(() => readdir(tmpdir())).toHaveLength(1);

  upload.destroy();

  await expect.poll(() => readdir(tmpdir())).toEqual([]);
});

test('ends a stalled upload at the deadline', async () => {
  const backend = await startTestBackend();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const { responseBody } = startUpload(backend.baseUrl, SPEECH_WAV);
  await expect.poll(() => readdir(tmpdir())).toHaveLength(1);

  vi.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  expect(await responseBody).toMatchObject({ code: 'upstream_timeout' });
  await expect.poll(() => readdir(tmpdir())).toEqual([]);
});
