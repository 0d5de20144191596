import { MotiView } from 'moti';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { ENTRANCE_DURATION_MS } from '../../constants/theme';

export function Entrance({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }) {
  return (
    <MotiView
      from={{ opacity: 0, translateY: 8 }}
      animate={{ opacity: 1, translateY: 0 }}
      transition={{ type: 'timing', duration: ENTRANCE_DURATION_MS }}
      style={style}
    >
      {children}
    </MotiView>
  );
}
