import { useTranslation } from 'react-i18next';

import { useRemainingCount } from '../../hooks/useRemainingCount';
import { AppText } from '../ui/AppText';

const VISIBLE_FROM_COUNT = 5;

export function LowUsageNotice() {
  const { t } = useTranslation();
  const count = useRemainingCount();
  if (count > VISIBLE_FROM_COUNT) return null;
  return (
    <AppText size={12} weight="semibold" color="accentForeground" maxFontSizeMultiplier={1.3} isCentered>
      {t('usage.remaining', { count })}
    </AppText>
  );
}
