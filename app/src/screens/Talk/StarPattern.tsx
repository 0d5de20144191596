import { StyleSheet, View } from 'react-native';
import { Defs, Path, Pattern, Rect, Svg } from 'react-native-svg';

import { useColors } from '../../hooks/useTheme';

const TILE_SIZE = 48;
/** The eight-pointed star of Moroccan tilework. */
const STAR_PATH = 'M24 0 L31 7 H41 V17 L48 24 L41 31 V41 H31 L24 48 L17 41 H7 V31 L0 24 L7 17 V7 H17 Z';

export function StarPattern() {
  const colors = useColors();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id="stars" width={TILE_SIZE} height={TILE_SIZE} patternUnits="userSpaceOnUse">
            <Path d={STAR_PATH} fill="none" stroke={colors.accent} strokeOpacity={0.09} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#stars)" />
      </Svg>
    </View>
  );
}
