import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/theme';
import { createStyleHook } from '../../hooks/useTheme';

/** `accessibilityViewIsModal` hides only a view's siblings, and this view's sibling is the screen. */
export function SheetContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, useStyles().container]}>
      {children}
    </View>
  );
}

// The library's own background and handle are screen reader stops with English labels.
export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyleHook((colors) => ({
  container: { pointerEvents: 'box-none' },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    borderRadius: 2,
    backgroundColor: colors.disabled,
  },
}));
