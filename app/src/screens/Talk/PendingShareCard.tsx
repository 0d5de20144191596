import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { FeatureRow } from '../../components/ui/FeatureRow';
import { showErrorNotice } from '../../components/ui/notices';
import { removePendingShare } from '../../domain/sharedAudio';
import { useRuntime } from '../../hooks/useRuntime';
import { useStackNavigation } from '../../navigation/routes';

export function PendingShareCard() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useStackNavigation();
  const { audioPaths } = useStore(runtime.pendingShareStore);
  const [audioPath] = audioPaths;

  if (!audioPath) return null;
  return (
    <Card style={styles.card}>
      <FeatureRow icon="recording" text={t('talk.pendingVoiceNote', { count: audioPaths.length })} />
      <View style={styles.actions}>
        <Button
          label={t('common.translate')}
          isCompact
          onPress={() => navigation.navigate('VoiceNote', { audioPath })}
        />
        <Button
          label={t('common.discard')}
          variant="text"
          isCompact
          onPress={() => void removePendingShare(runtime, audioPath).catch(showErrorNotice)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
