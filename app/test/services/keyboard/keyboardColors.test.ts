import { COLORS } from '../../../src/constants/theme';
import keyboardColors from '../../../targets/keyboard/data/keyboard-colors.json';

/** A token that is not listed here must exist in the app's theme. */
const KEYBOARD_ONLY_TOKENS = ['keyboardBackground', 'key', 'keyShadow'];

test.each(['light', 'dark'] as const)("the keyboard's %s colors agree with the app's theme", (themeName) => {
  const sharedColors = Object.entries(keyboardColors[themeName]).filter(
    ([token]) => !KEYBOARD_ONLY_TOKENS.includes(token),
  );
  const themeColors = { ...COLORS[themeName], onAccent: COLORS[themeName].textOnFill };

  expect(themeColors).toMatchObject(Object.fromEntries(sharedColors));
});
