import { View } from 'react-native';

import { createStyleHook } from '../../hooks/useTheme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { height: 6, alignSelf: 'stretch', borderRadius: 3, backgroundColor: colors.divider },
  fill: { height: 6, borderRadius: 3, backgroundColor: colors.accent },
}));
