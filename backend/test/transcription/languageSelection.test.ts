import { expect, test } from 'vitest';

import { selectLanguage } from '../../src/transcription/languageSelection';

const CANDIDATES = ['en', 'ar-MA'] as const;

test('selects the candidate that is ranked first, however narrowly', () => {
  expect(selectLanguage(CANDIDATES, { ar: 0.15, en: 0.14, mt: 0.1 })).toBe('ar-MA');
});

test('selects a lower-ranked candidate with a probability of 0.2 and three times the other', () => {
  expect(selectLanguage(CANDIDATES, { mt: 0.6, ar: 0.2, en: 0.06 })).toBe('ar-MA');
});

test('rejects a lower-ranked candidate with a probability below 0.2', () => {
  expect(selectLanguage(CANDIDATES, { mt: 0.7, ar: 0.19 })).toBeNull();
});

test('rejects a lower-ranked candidate with less than three times the probability of the other', () => {
  expect(selectLanguage(CANDIDATES, { fr: 0.5, ar: 0.3, en: 0.11 })).toBeNull();
});

test('selects no candidate from empty probabilities', () => {
  expect(selectLanguage(CANDIDATES, {})).toBeNull();
});
