import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ScrollContent } from '../../components/layout/ScrollContent';
import { AppText } from '../../components/ui/AppText';
import { BrandHeader } from './BrandHeader';
import { FaceToFaceCard } from './FaceToFaceCard';
import { LanguagePairCard } from './LanguagePairCard';
import { LatestPhrases } from './LatestPhrases';
import { ModeTiles } from './ModeTiles';
import { PendingShareCard } from './PendingShareCard';

export function TalkScreen() {
  const { t } = useTranslation();
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <ScrollContent>
        <BrandHeader />
        <PendingShareCard />
        <LanguagePairCard />
        <AppText role="heading" size={20} weight="semibold">
          {t('talk.startTalking')}
        </AppText>
        <FaceToFaceCard />
        <ModeTiles />
        <LatestPhrases />
      </ScrollContent>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
