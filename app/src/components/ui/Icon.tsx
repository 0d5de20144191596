import Ionicons from '@expo/vector-icons/Ionicons';
import { useLocale } from '@react-navigation/native';
import type { ComponentProps } from 'react';

import type { ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

const DIRECTIONAL_ICONS: IconName[] = ['arrow-back', 'chevron-forward'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 22, color = 'accentForeground' }: IconProps) {
  const colors = useColors();
  const isMirrored = useLocale().direction === 'rtl' && DIRECTIONAL_ICONS.includes(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}
