import { isValidLanguagePair, TARGET_VARIETIES } from '@wakha/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRuntime, useSettings } from '../../hooks/useRuntime';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { OptionCard } from '../ui/OptionCard';

export function VarietyOptions() {
  const { t } = useTranslation();
  const { settingsStore } = useRuntime();
  const { userLang, targetVariety } = useSettings();
  return (
    <View role="radiogroup" style={styles.list}>
      {TARGET_VARIETIES.filter((variety) => isValidLanguagePair(userLang, variety)).map((variety) => (
        <OptionCard
          key={variety}
          label={t(`varieties.${variety}.name`)}
          isSelected={variety === targetVariety}
          onPress={() => settingsStore.setState({ targetVariety: variety })}
          style={styles.option}
        >
          <View style={styles.text}>
            <AppText weight="semibold">{t(`varieties.${variety}.name`)}</AppText>
            <AppText size={14} color="textSecondary">
              {t(`varieties.${variety}.region`)}
            </AppText>
          </View>
          {variety === targetVariety && <Icon name="checkmark-circle" />}
        </OptionCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  option: { flexDirection: 'row', gap: 8 },
  text: { flex: 1 },
});
