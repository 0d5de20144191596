import { USER_LANGUAGES } from '@wakha/contract';

import travelEssentials from '../../src/domain/travelEssentials.json';

test('starts with Hello and Thank you', () => {
  expect(travelEssentials.slice(0, 2)).toMatchObject([
    { latin: 'salam', sourceTexts: { en: 'Hello' } },
    { latin: 'shukran', sourceTexts: { en: 'Thank you' } },
  ]);
});

test('uses exactly the five scenario tags', () => {
  const tags = new Set(travelEssentials.map(({ tag }) => tag));

  expect(tags).toEqual(new Set(['greetings', 'taxi', 'souk', 'food', 'money']));
});

test.each(USER_LANGUAGES)('has a distinct %s source text for every phrase', (userLang) => {
  const texts = travelEssentials.map(({ sourceTexts }) => sourceTexts[userLang]).filter(Boolean);

  expect(new Set(texts).size).toBe(travelEssentials.length);
});

test('has distinct Darija for every phrase', () => {
  expect(new Set(travelEssentials.map(({ arabic }) => arabic)).size).toBe(travelEssentials.length);
});

test('writes `arabic` only in Arabic script', () => {
  expect(
    travelEssentials.filter(({ arabic }) => !/^[\p{Script_Extensions=Arabic} ]+$/u.test(arabic)),
  ).toEqual([]);
});

test('writes `latin` in lowercase without texting spellings', () => {
  expect(travelEssentials.filter(({ latin }) => /[^a-z' ,?]|ch/.test(latin))).toEqual([]);
});
