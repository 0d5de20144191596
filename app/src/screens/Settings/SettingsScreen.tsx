import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabScreen } from '../../components/layout/TabScreen';
import { AppText } from '../../components/ui/AppText';
import { PlanCard } from './PlanCard';
import { PrivacySection } from './PrivacySection';
import { TranslationSection } from './TranslationSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('tabs.Settings')}>
      <ScrollContent style={styles.content}>
        <PlanCard />
        <TranslationSection />
        <PrivacySection />
        <AppText size={12} color="textSecondary" isCentered>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </ScrollContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 4 },
});
