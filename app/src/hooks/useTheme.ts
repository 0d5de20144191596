import { StyleSheet, useColorScheme } from 'react-native';

import { COLORS, type Colors } from '../constants/theme';

export function useThemeName(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return COLORS[useThemeName()];
}

/** Builds a style sheet for each theme, and returns the hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
) {
  const styleSheets = {
    light: StyleSheet.create(createStyles(COLORS.light)),
    dark: StyleSheet.create(createStyles(COLORS.dark)),
  };
  return function useStyles(): Styles {
    return styleSheets[useThemeName()];
  };
}
