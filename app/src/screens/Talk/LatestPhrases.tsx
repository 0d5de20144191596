import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EssentialsOffer } from '../../components/phrases/EssentialsOffer';
import { PlayButton } from '../../components/player/PlayButton';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { selectPhrases } from '../../database/phrases';
import { getPhraseClip } from '../../domain/audioClips';
import { shouldOfferEssentials } from '../../domain/essentials';
import { getPhraseTexts, getVarietyText } from '../../domain/lineText';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useSettings } from '../../hooks/useRuntime';

const PHRASE_COUNT = 4;

export function LatestPhrases() {
  const { t } = useTranslation();
  const settings = useSettings();
  const filter = { targetLang: settings.targetVariety, limit: PHRASE_COUNT };
  const phrases = useDatabaseQuery(['phrases', filter], (database) => selectPhrases(database, filter));

  if (!phrases || (phrases.length === 0 && !shouldOfferEssentials(settings))) return null;
  return (
    <>
      <AppText role="heading" size={20} weight="semibold">
        {t('talk.yourPhrases')}
      </AppText>
      <EssentialsOffer variant="outlined" />
      <View style={styles.grid}>
        {phrases.map((phrase) => (
          <Card key={phrase.id} style={styles.card}>
            <View style={styles.text}>
              <AppText weight="semibold" numberOfLines={2} followsScript>
                {getVarietyText(getPhraseTexts(phrase), settings.darijaScript)}
              </AppText>
              <AppText size={14} color="textSecondary" numberOfLines={1} followsScript>
                {phrase.sourceText}
              </AppText>
            </View>
            <PlayButton
              clip={getPhraseClip(phrase)}
              icon="volume-high"
              variant="tinted"
              label={t('player.play')}
            />
          </Card>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  card: { flexGrow: 1, flexBasis: 150, flexDirection: 'row', alignItems: 'center', gap: 8, padding: 12 },
  text: { flex: 1 },
});
