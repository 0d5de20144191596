import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

import { execa } from 'execa';
import { expect, test, vi } from 'vitest';

import { decodeAudio } from '../../src/audio/decodeAudio';
import { encodeMp3 } from '../../src/audio/encodeMp3';
import { SPEECH_WAV } from '../support/audioSamples';

vi.mock('execa', { spy: true });

const UPLOAD_PATH = fileURLToPath(new URL('../fixtures/speech.m4a', import.meta.url));

test('starts encoding before a queued upload when every core is busy', async () => {
  const { signal } = new AbortController();
  const coreCount = availableParallelism();
  const uploads = Array.from({ length: coreCount + 1 }, () => decodeAudio(UPLOAD_PATH, signal));

  await Promise.all([...uploads, encodeMp3(SPEECH_WAV, signal)]);

  expect(vi.mocked(execa).mock.calls[coreCount]?.[1]).toContain('libmp3lame');
});
