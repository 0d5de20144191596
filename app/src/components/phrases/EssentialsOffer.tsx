import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ESSENTIAL_COUNT, saveEssentials, shouldOfferEssentials } from '../../domain/essentials';
import { useRuntime, useSettings } from '../../hooks/useRuntime';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { showSuccessNotice } from '../ui/notices';
import { ProgressBar } from '../ui/ProgressBar';

export function EssentialsOffer({ variant }: { variant: 'primary' | 'outlined' }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const settings = useSettings();
  const { savedCount } = useStore(runtime.essentialsStore);
  const download = useMutation({
    mutationFn: () => saveEssentials(runtime),
    onSuccess: () => showSuccessNotice(t('essentials.saved')),
  });

  if (!shouldOfferEssentials(settings)) return null;
  const isSaving = savedCount !== null;
  const description = isSaving
    ? t('essentials.progress', { saved: savedCount, total: ESSENTIAL_COUNT })
    : t('essentials.description');
  return (
    <View style={styles.container}>
      <Button
        icon="download-outline"
        label={t('essentials.add')}
        variant={variant}
        isLoading={isSaving}
        onPress={() => download.mutate()}
      />
      {isSaving && <ProgressBar label={description} fraction={savedCount / ESSENTIAL_COUNT} />}
      <AppText size={14} color="textSecondary" isCentered>
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: 8, paddingBottom: 12 },
});
