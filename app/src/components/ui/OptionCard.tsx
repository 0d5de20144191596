import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { RADII } from '../../constants/theme';
import { createStyleHook } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

interface OptionCardProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function OptionCard({ label, isSelected, style, ...props }: OptionCardProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      {...props}
      style={[styles.card, isSelected && styles.selectedCard, style]}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.button,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
}));
