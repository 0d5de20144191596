import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';

export function Spinner({ color = 'accentForeground' }: { color?: ColorName }) {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={useColors()[color]} />;
}
