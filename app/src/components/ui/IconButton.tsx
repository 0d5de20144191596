import type { ReactElement } from 'react';

import { CARD_SHADOW, MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { createStyleHook } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Pick<TouchableProps, 'onPress' | 'disabled'> {
  icon: IconName | ReactElement;
  label: string;
  variant?: 'plain' | 'tinted' | 'raised' | 'primary';
}

export function IconButton({ icon, label, variant = 'plain', ...props }: IconButtonProps) {
  const styles = useStyles();
  const color = variant === 'primary' ? 'textOnFill' : 'accentForeground';
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, styles[variant]]}>
      {typeof icon === 'string' ? <Icon name={icon} color={color} /> : icon}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  tinted: { backgroundColor: colors.accentSurface },
  raised: { backgroundColor: colors.surface, boxShadow: CARD_SHADOW },
  primary: { backgroundColor: colors.accentFill, width: 48, height: 48 },
}));
