import { Trans, useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { UserLanguageGrid } from '../../components/languages/UserLanguageGrid';
import { VarietyOptions } from '../../components/languages/VarietyOptions';
import { AppText } from '../../components/ui/AppText';
import { Hero } from '../../components/ui/Hero';
import { useColors } from '../../hooks/useTheme';

export function LanguageStep() {
  const { t } = useTranslation();
  const colors = useColors();
  const title = (
    <Trans
      t={t}
      i18nKey="onboarding.welcome"
      components={{ accent: <Text style={{ color: colors.accent }} /> }}
    />
  );
  return (
    <>
      <Hero pose="greeting" title={title} description={t('onboarding.tagline')} />
      <AppText role="heading" size={20} weight="semibold">
        {t('onboarding.languageQuestion')}
      </AppText>
      <UserLanguageGrid />
    </>
  );
}

export function VarietyStep() {
  const { t } = useTranslation();
  return (
    <>
      <Hero
        pose="speaking"
        title={t('onboarding.varietyTitle')}
        description={t('onboarding.varietyDescription')}
      />
      <VarietyOptions />
    </>
  );
}
