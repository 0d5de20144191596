import { describe, expect, test } from 'vitest';

import { getDurationSeconds } from '../../src/audio/pcm';
import { isSilent, splitAtSilences } from '../../src/audio/silence';
import {
  addNoise,
  applyGain,
  createNoise,
  createSilence,
  repeatSpeech,
  SPEECH_PCM,
} from '../support/audioSamples';

describe('isSilent', () => {
  test.each([
    ['digital silence', createSilence(2)],
    ['steady room noise', createNoise(2, -45)],
    ['one tap on the phone', Buffer.concat([createSilence(1), createNoise(0.02, -10), createSilence(1)])],
  ])('is true for %s', (_description, pcm) => {
    expect(isSilent(pcm)).toBe(true);
  });

  test.each([
    ['speech', SPEECH_PCM],
    ['speech attenuated by 40 dB', applyGain(SPEECH_PCM, -40)],
    ['quiet speech in room noise', addNoise(applyGain(SPEECH_PCM, -30), -55)],
    ['speech in equally loud street noise', addNoise(applyGain(SPEECH_PCM, -6), -26)],
    ['one word in a long silence', Buffer.concat([createSilence(20), repeatSpeech(0.25), createSilence(5)])],
  ])('is false for %s', (_description, pcm) => {
    expect(isSilent(pcm)).toBe(false);
  });
});

describe('splitAtSilences', () => {
  test('leaves 30 s in one segment', () => {
    expect(splitAtSilences(repeatSpeech(30))).toHaveLength(1);
  });

  test('splits inside a pause', () => {
    const pcm = Buffer.concat([createNoise(24, -20), createSilence(0.5), createNoise(10, -20)]);

    const [firstDuration] = splitAtSilences(pcm).map(getDurationSeconds);

    expect(firstDuration).toBeGreaterThan(24);
    expect(firstDuration).toBeLessThan(24.5);
  });

  test('limits segments to 30 s when there is no pause', () => {
    const durations = splitAtSilences(createNoise(100, -20)).map(getDurationSeconds);

    expect(Math.max(...durations)).toBeLessThanOrEqual(30);
  });

  test('keeps every sample in order', () => {
    const pcm = repeatSpeech(100);

    expect(Buffer.concat(splitAtSilences(pcm)).equals(pcm)).toBe(true);
  });
});
