import { StyleSheet, View } from 'react-native';

import { type ColorName, RADII } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';

/** A small tinted tile, or a large solid one when `fill` is given. */
export function IconTile({ icon, fill }: { icon: IconName; fill?: ColorName }) {
  const colors = useColors();
  return (
    <View
      style={[styles.tile, fill && styles.largeTile, { backgroundColor: colors[fill ?? 'accentSurface'] }]}
    >
      {fill ? <Icon name={icon} size={26} color="textOnFill" /> : <Icon name={icon} size={20} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 36, height: 36, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
  largeTile: { width: 52, height: 52, borderRadius: RADII.button },
});
