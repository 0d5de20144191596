import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { CARD_SHADOW, RADII } from '../../constants/theme';
import { createStyleHook } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

interface CardProps {
  onPress?: () => void;
  /** Replaces the content as the accessible name of a pressable card. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, label, style, children }: CardProps) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { padding: 16, borderRadius: RADII.card, backgroundColor: colors.surface, boxShadow: CARD_SHADOW },
}));
