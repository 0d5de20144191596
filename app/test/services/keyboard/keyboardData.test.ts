import {
  INSTALL_ID_HEADER,
  MAX_TYPED_TEXT_LENGTH,
  REQUEST_TIMEOUT_MS,
  TARGET_VARIETIES,
  USER_LANGUAGES,
} from '@wakha/contract';

import colors from '../../../targets/keyboard/data/keyboard-colors.json';
import labels from '../../../targets/keyboard/data/keyboard-labels.json';
import layouts from '../../../targets/keyboard/data/keyboard-layouts.json';
import request from '../../../targets/keyboard/data/keyboard-request.json';

/** The values of `FunctionKey` in KeyboardData.swift and KeyboardData.kt. */
const FUNCTION_KEYS = ['shift', 'delete', 'space', 'return', 'nextKeyboard', 'gap'];

const pageKeys = Object.values(layouts.pages).flat(2);
const alternateKeys = Object.values(layouts.alternates).flat();
const namedKeys = [...new Set([...pageKeys, ...alternateKeys].filter((key) => key.length !== 1))];

function findUntypableCharacters(text: string): string[] {
  const keys = new Set([...pageKeys, ...alternateKeys]);
  return Array.from(text.toLowerCase()).filter((character) => !keys.has(character));
}

function getCharacterRange(firstCodePoint: number, lastCodePoint: number): string {
  const length = lastCodePoint - firstCodePoint + 1;
  return String.fromCodePoint(...Array.from({ length }, (_, index) => firstCodePoint + index));
}

describe('layouts', () => {
  test.each(Object.entries(layouts.pages))('the %s page has four rows', (_, rows) => {
    expect(rows).toHaveLength(4);
  });

  test.each(Object.entries(layouts.pages))(
    'the %s page has the editing and next-keyboard keys',
    (_, rows) => {
      expect(rows.flat()).toEqual(expect.arrayContaining(['delete', 'space', 'return', 'nextKeyboard']));
    },
  );

  test('the keys longer than one UTF-16 code unit are exactly the function keys and the page names', () => {
    expect(new Set(namedKeys)).toEqual(new Set([...FUNCTION_KEYS, ...Object.keys(layouts.pages)]));
  });

  test('every key that has alternates is on a page', () => {
    expect(pageKeys).toEqual(expect.arrayContaining(Object.keys(layouts.alternates)));
  });

  test.each([
    ['printable ASCII', getCharacterRange(0x21, 0x7e)],
    ['French', 'àâæçéèêëîïôœùûüÿ«»'],
    ['Spanish', 'áéíñóúü¿¡'],
    ['German', 'äöüß'],
    ['Dutch', 'áéèëíïóöúü'],
    ['Arabic', `${getCharacterRange(0x621, 0x63a)}${getCharacterRange(0x641, 0x64a)}چگ،؛؟`],
  ])('every %s character has a key', (_, characters) => {
    expect(findUntypableCharacters(characters)).toEqual([]);
  });
});

describe('labels', () => {
  test.each(USER_LANGUAGES.filter((language) => language !== 'en'))(
    '%s has the same label names as en',
    (language) => {
      expect(Object.keys(labels[language])).toEqual(Object.keys(labels.en));
    },
  );

  test('every visible named key has a label', () => {
    const visibleKeys = namedKeys.filter((key) => key !== 'gap');

    expect(Object.keys(labels.en)).toEqual(expect.arrayContaining(visibleKeys));
  });

  test('every target variety has a label', () => {
    expect(Object.keys(labels.en)).toEqual(expect.arrayContaining([...TARGET_VARIETIES]));
  });
});

describe('colors', () => {
  test('light and dark have the same color names', () => {
    expect(Object.keys(colors.dark)).toEqual(Object.keys(colors.light));
  });

  test('every value has the #RRGGBB format', () => {
    const values = [...Object.values(colors.light), ...Object.values(colors.dark)];

    expect(values.filter((value) => !/^#[0-9A-F]{6}$/.test(value))).toEqual([]);
  });
});

test('the request settings equal the HTTP contract', () => {
  expect(request).toEqual({
    installIdHeader: INSTALL_ID_HEADER,
    timeoutMs: REQUEST_TIMEOUT_MS,
    maxTextLength: MAX_TYPED_TEXT_LENGTH,
  });
});
