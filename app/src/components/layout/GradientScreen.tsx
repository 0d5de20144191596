import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useColors } from '../../hooks/useTheme';

export function GradientScreen({ children }: { children: ReactNode }) {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.warmGradientStart, colors.surface]}
      locations={[0, 0.6]}
      style={styles.screen}
    >
      <SafeAreaView style={styles.screen}>{children}</SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
