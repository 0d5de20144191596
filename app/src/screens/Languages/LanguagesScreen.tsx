import { useTranslation } from 'react-i18next';

import { UserLanguageGrid } from '../../components/languages/UserLanguageGrid';
import { VarietyOptions } from '../../components/languages/VarietyOptions';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { AppText } from '../../components/ui/AppText';

export function LanguagesScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('settings.languages')}>
      <ScrollContent>
        <AppText role="heading" size={20} weight="semibold">
          {t('settings.youSpeak')}
        </AppText>
        <UserLanguageGrid />
        <AppText role="heading" size={20} weight="semibold">
          {t('settings.theySpeak')}
        </AppText>
        <VarietyOptions />
      </ScrollContent>
    </StackScreen>
  );
}
