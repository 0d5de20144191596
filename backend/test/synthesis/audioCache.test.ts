import { expect, onTestFinished, test, vi } from 'vitest';

import { AUDIO_TTL_MS, createAudioCache, MAX_CACHE_BYTES } from '../../src/synthesis/audioCache';

const AUDIO = Buffer.from('audio');

async function createCacheWithAudio(audio: Buffer) {
  const cache = createAudioCache();
  const id = cache.addAudio(Promise.resolve(audio));
  await cache.getAudio(id);
  return { cache, id };
}

test('returns completed audio by its ID', async () => {
  const { cache, id } = await createCacheWithAudio(AUDIO);

  expect(await cache.getAudio(id)).toBe(AUDIO);
});

test('passes a synthesis failure to a waiting caller', async () => {
  const cache = createAudioCache();

  const id = cache.addAudio(Promise.reject(new Error('Synthesis failed')));

  await expect(cache.getAudio(id)).rejects.toThrow('Synthesis failed');
});

test('expires audio after its TTL', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'Date'] });
  vi.spyOn(performance, 'now').mockImplementation(() => Date.now());
  onTestFinished(() => void vi.useRealTimers().restoreAllMocks());
  const { cache, id } = await createCacheWithAudio(AUDIO);

  vi.advanceTimersByTime(AUDIO_TTL_MS + 1);

  expect(await cache.getAudio(id)).toBeUndefined();
});

test('evicts the oldest audio beyond the size limit', async () => {
  const { cache, id } = await createCacheWithAudio(AUDIO);

  await cache.getAudio(cache.addAudio(Promise.resolve(Buffer.alloc(MAX_CACHE_BYTES))));

  expect(await cache.getAudio(id)).toBeUndefined();
});
