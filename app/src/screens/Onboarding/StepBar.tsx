import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/ui/IconButton';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { createStyleHook } from '../../hooks/useTheme';

interface StepBarProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
}

export function StepBar({ stepIndex, stepCount, onBack }: StepBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        {stepIndex > 0 && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.step', { step: stepIndex + 1, total: stepCount })}
        style={styles.segments}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </View>
      <View style={styles.side} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 8, paddingTop: 4 },
  side: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  segments: { flex: 1, flexDirection: 'row', gap: 4 },
  segment: { flex: 1, height: 5, borderRadius: 3, backgroundColor: colors.divider },
  reachedSegment: { backgroundColor: colors.accent },
}));
