import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Spinner } from '../../components/ui/Spinner';
import { RADII } from '../../constants/theme';
import { createStyleHook } from '../../hooks/useTheme';
import type { Plan } from '../../services/billing/Billing';

/** Shows a spinner until the store returns `plan`. */
export function PlanPrice({ plan }: { plan: Plan | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (!plan) {
    return (
      <View style={[styles.card, styles.loadingCard]}>
        <Spinner />
      </View>
    );
  }
  return (
    <View accessible style={styles.card}>
      <AppText weight="semibold">{plan.title}</AppText>
      <View style={styles.price}>
        <AppText size={20} weight="bold" followsScript>
          {plan.price}
        </AppText>
        <AppText size={14} color="textSecondary">
          {t(`paywall.period.${plan.period.unit}`, { count: plan.period.count })}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    padding: 12,
    borderRadius: RADII.button,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
  loadingCard: { justifyContent: 'center' },
  price: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
}));
