import { expect, test } from 'vitest';

import { findMissingAmounts } from '../../src/translation/amountGuard';

test.each([
  ['a changed amount', '150 dirhams', '50 درهم', '150'],
  ['an amount inside a longer one', '50 dirhams', '150 درهم', '50'],
  ['an amount that became words', '11 dirhams', 'حداشر درهم', '11'],
  ['one of two amounts', '80 or 90', '80', '90'],
  ['lost decimals', '12.50 dirhams', '12 درهم', '12.50'],
  ['a lost decimal separator', '12.50 dirhams', '1250 درهم', '12.50'],
  ['grouping that became a decimal', '1,500 dirhams', '1.5 درهم', '1,500'],
  ['a lost group', '2 500 dirhams', '500 درهم', '2 500'],
  ['a lost scale word', '3 آلاف درهم', '3 dirhams', '3 آلاف'],
  ['an added scale word', '30 dirhams', '30 ألف درهم', '30'],
  ['a converted unit', '2000 ريال', '100 dirhams', '2000'],
  ['a changed phone number', 'Call 0612345670', 'عيط ل 0612345607', '0612345670'],
  ['a price after a clock time', 'at 11 pm, 40 dirhams', 'مع الحداش، 30 درهم', '40'],
  ['a price after a duration', '2 heures 50 dirhams', 'ساعتين ب 500 درهم', '50'],
  ['an hourly price', 'الساعة 20 درهم', '200 dirhams an hour', '20'],
])('reports %s', (_description, source, translation, expected) => {
  expect(findMissingAmounts(source, translation)).toEqual([expected]);
});

test.each([
  ['an amount up to 10 in words', '10 dirhams', 'عشرة دراهم'],
  ['Arabic-Indic digits in the translation', '150 dirhams', '١٥٠ درهم'],
  ['Arabic-Indic digits in the source', '١٥٠ درهم', '150 dirhams'],
  ['English grouping', '1,500 dirhams', '1500 درهم'],
  ['French grouping', '1 500 dirhams', '1500 درهم'],
  ['German grouping', '1500 درهم', '1.500 Dirham'],
  ['another decimal notation', '12,50 dirhams', '12.5 درهم'],
  ['reordered amounts', '80 or 90', '90 ولا 80'],
  ['an attached preposition', 'for 40', 'ب40'],
  ['a scale word', '15000 dirhams', '15 ألف درهم'],
  ['a decimal with a scale word', '4.1 million', '4100000'],
  ['a transliterated scale word', '3 million', '3 mlayn'],
  ['gold purity', '18k gold', 'دهب عيار 18'],
  ['adjacent amounts read separately', '200 300 درهم', '200 or 300 dirhams'],
  ['adjacent groups read as one amount', '200 300 dirhams', '200300 درهم'],
  ['a regrouped phone number', '06 12 34 56 70', '0612345670'],
  ['a date with the month as a word', '14/12/2027', '14 دجنبر 2027'],
  ['an hour that became a clock time', 'at 11', 'مع 11:00'],
])('accepts %s', (_description, source, translation) => {
  expect(findMissingAmounts(source, translation)).toEqual([]);
});

test.each([
  '14:30',
  '14h30',
  '14 h 30',
  '14h',
  '14.30 Uhr',
  '14.30 uur',
  '11 pm',
  '11 o’clock',
  'a las 14',
  'مع الساعة 14',
])('ignores the clock time %s', (source) => {
  expect(findMissingAmounts(source, 'مع الجوج ونص')).toEqual([]);
});
