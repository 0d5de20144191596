import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACCENT_SHADOW, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';

interface GradientCircleProps {
  size: number;
  /** Replaces the accent gradient and its shadow. */
  fill?: ColorName;
  children: ReactNode;
}

export function GradientCircle({ size, fill, children }: GradientCircleProps) {
  const colors = useColors();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[shape, !fill && styles.shadow]}>
      <LinearGradient
        colors={[colors[fill ?? 'accentGradientStart'], colors[fill ?? 'accentGradientEnd']]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[shape, styles.content]}
      >
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { boxShadow: ACCENT_SHADOW },
  content: { alignItems: 'center', justifyContent: 'center' },
});
