import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { AlertText } from './AlertText';
import { Icon, type IconName } from './Icon';

export function Banner({ icon, text, isError }: { icon: IconName; text: string; isError?: boolean }) {
  const colors = useColors();
  const color = isError ? 'errorForeground' : 'accentForeground';
  return (
    <View style={[styles.banner, { backgroundColor: isError ? colors.errorSurface : colors.accentSurface }]}>
      <Icon name={icon} color={color} />
      <AlertText size={14} weight="semibold" color={color} style={styles.text}>
        {text}
      </AlertText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, borderRadius: RADII.field },
  text: { flex: 1 },
});
