import { TARGET_VARIETIES } from '@wakha/contract';

import { COUNTERPART_TEXT } from '../../src/locales/counterpart';

/** About one line of a 320-point screen. */
const MAX_LABEL_LENGTH = 36;

describe.each(TARGET_VARIETIES)('%s', (variety) => {
  const { errors, firstUse, ...prompts } = COUNTERPART_TEXT[variety];
  const labels = [...Object.values(prompts), ...Object.values(errors)];

  test('is written only in Arabic script', () => {
    expect(
      [firstUse, ...labels].filter((text) => !/^[\p{Script_Extensions=Arabic} .…]+$/u.test(text)),
    ).toEqual([]);
  });

  test('has a distinct label for each state', () => {
    expect(new Set(labels).size).toBe(labels.length);
  });

  test(`has no label over ${MAX_LABEL_LENGTH} characters`, () => {
    expect(labels.filter((label) => label.length > MAX_LABEL_LENGTH)).toEqual([]);
  });
});
