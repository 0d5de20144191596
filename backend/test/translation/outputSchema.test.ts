import type { TranslateRequest } from '@wakha/contract';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { createOutputSchema } from '../../src/translation/outputSchema';

const propertiesSchema = z.record(z.string(), z.object({ pattern: z.string().optional() }));

function getProperties(request: TranslateRequest) {
  return propertiesSchema.parse(z.toJSONSchema(createOutputSchema(request), { io: 'input' }).properties);
}

function getPattern(field: string): RegExp {
  const properties = getProperties({ text: 'The key', from: 'en', to: 'ar-MA' });
  return new RegExp(z.string().parse(properties[field]?.pattern));
}

test.each([
  ['الساروت', 'sourceLatin'],
  ['ssarut', 'sourceArabic'],
  ['خسرات la clim', 'sourceLatin'],
])('asks only for the script that the source %s lacks', (text, expectedField) => {
  expect(Object.keys(getProperties({ text, from: 'ar-MA', to: 'en' }))).toEqual([
    'translation',
    expectedField,
  ]);
});

test.each([
  ['arabic', '150 درهم، صافي؟'],
  ['arabic', 'الكود هو Riad2027'],
  ['arabic', '+212 6 12 34 56 70 هي النمرة'],
  ['arabic', String.raw`قال \"واخا\"`],
  ['latin', "ne'tik 12.50, safi?"],
  ['latin', 'la chambre est prête'],
])('the %s pattern allows %s', (field, rawJsonString) => {
  expect(rawJsonString).toMatch(getPattern(field));
});

test.each([
  ['arabic', 'The key'],
  ['arabic', '0'.repeat(25)],
  ['arabic', 'قال "واخا"'],
  ['latin', 'الساروت'],
  ['latin', 'Ssarut'],
])('the %s pattern forbids %s', (field, rawJsonString) => {
  expect(rawJsonString).not.toMatch(getPattern(field));
});
