import { MAX_AUDIO_SECONDS } from '@wakha/contract';
import { expect, test } from 'vitest';

import { BYTES_PER_SECOND, encodeWav } from '../../src/audio/pcm';
import {
  LONG_AUDIO_SECONDS,
  MAX_CONCURRENT_LONG_AUDIO,
  MAX_CONCURRENT_SEGMENTS,
} from '../../src/transcription/inferenceTranscriber';
import { createSilence, repeatSpeech } from '../support/audioSamples';
import { type RecordedRequest, withholdResponse } from '../support/mockInferenceServer';
import { readError, startTestBackend } from '../support/testBackend';

const TWO_SEGMENT_WAV = encodeWav(repeatSpeech(35));

function isFirstSegment({ body }: RecordedRequest): boolean {
  return Buffer.isBuffer(body.file) && body.file.length > 20 * BYTES_PER_SECOND;
}

test('joins segment transcripts in audio order when the second finishes first', async () => {
  const backend = await startTestBackend();
  backend.whisperServer.setHandler(async (request) => {
    if (!isFirstSegment(request)) return { body: { text: 'Second part.' } };
    await expect.poll(() => backend.whisperServer.requests).toHaveLength(2);
    return { body: { text: 'First part.' } };
  });

  const response = await backend.uploadAudio('en', { body: TWO_SEGMENT_WAV });

  expect(await response.json()).toEqual({ text: 'First part. Second part.', lang: 'en' });
});

test('transcribes every segment after detecting the language of the first', async () => {
  const backend = await startTestBackend();
  backend.whisperServer.setHandler((request) => ({
    body: { text: isFirstSegment(request) ? 'First part.' : 'Second part.', language: 'en' },
  }));

  const response = await backend.uploadAudio('ar-MA,en', { body: TWO_SEGMENT_WAV });

  expect(await response.json()).toEqual({ text: 'First part. Second part.', lang: 'en' });
});

test('returns no partial transcript when one segment fails', async () => {
  const backend = await startTestBackend();
  backend.whisperServer.setHandler((request) => ({
    status: isFirstSegment(request) ? 200 : 500,
    body: { text: 'First part.' },
  }));

  const response = await backend.uploadAudio('en', { body: TWO_SEGMENT_WAV });

  expect(await readError(response)).toEqual({ status: 502, code: 'upstream_error' });
});

test('does not send silent segments to the recognizer', async () => {
  const backend = await startTestBackend();

  await backend.uploadAudio('en', { body: encodeWav(Buffer.concat([repeatSpeech(10), createSilence(70)])) });

  expect(backend.whisperServer.requests).toHaveLength(1);
});

test('bounds the concurrent segment requests of a five-minute recording', async () => {
  const backend = await startTestBackend();
  let activeCount = 0;
  let maxActiveCount = 0;
  backend.arabicServer.setHandler(async () => {
    activeCount += 1;
    maxActiveCount = Math.max(maxActiveCount, activeCount);
    await expect.poll(() => maxActiveCount).toBeGreaterThanOrEqual(MAX_CONCURRENT_SEGMENTS);
    activeCount -= 1;
    return { body: { text: 'واخا' } };
  });

  const response = await backend.uploadAudio('ar-MA', { body: encodeWav(repeatSpeech(MAX_AUDIO_SECONDS)) });

  expect(response.status).toBe(200);
  expect(maxActiveCount).toBe(MAX_CONCURRENT_SEGMENTS);
});

test('rejects long audio beyond its concurrency limit', async () => {
  const backend = await startTestBackend();
  backend.arabicServer.setHandler(withholdResponse);
  const body = encodeWav(repeatSpeech(LONG_AUDIO_SECONDS + 1));

  const uploads = Array.from({ length: MAX_CONCURRENT_LONG_AUDIO + 1 }, () =>
    backend.uploadAudio('ar-MA', { body }),
  );

  expect(await readError(await Promise.race(uploads))).toEqual({ status: 503, code: 'overloaded' });
});
