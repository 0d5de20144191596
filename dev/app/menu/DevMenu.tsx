import { ScrollContent } from '@wakha/app/src/components/layout/ScrollContent';
import { AppText } from '@wakha/app/src/components/ui/AppText';
import { Button } from '@wakha/app/src/components/ui/Button';
import { useColors } from '@wakha/app/src/hooks/useTheme';
import type { Services } from '@wakha/app/src/services/Services';
import { reloadAppAsync } from 'expo';
import { Asset } from 'expo-asset';
import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState } from 'react';
import { Modal, Platform } from 'react-native';

import voiceNoteAsset from '../assets/voice-note.m4a';
import { insertSampleHistory } from '../sampleHistory';
import { BackendControlList, BillingControlList } from './ControlLists';

const SAMPLE_CONVERSATION_COUNTS = [12, 5000];

/** Opens from Expo's dev menu on a phone, and with F2 in the browser. */
function addOpenListener(openMenu: () => void): (() => void) | undefined {
  if (Platform.OS !== 'web') {
    void registerDevMenuItems([{ name: 'Wakha dev controls', callback: openMenu, shouldCollapse: true }]);
    return undefined;
  }
  const handleKeyDown = (event: KeyboardEvent) => {
    if (event.key === 'F2') openMenu();
  };
  window.addEventListener('keydown', handleKeyDown, true);
  return () => window.removeEventListener('keydown', handleKeyDown, true);
}

export function DevMenu({
  services,
  onShareFile,
}: {
  services: Services;
  onShareFile: (uri: string) => void;
}) {
  const colors = useColors();
  const [status, setStatus] = useState<'closed' | 'open' | 'loading'>('closed');
  useEffect(() => addOpenListener(() => setStatus('open')), []);

  async function shareVoiceNote() {
    const asset = await Asset.fromModule(voiceNoteAsset).downloadAsync();
    setStatus('closed');
    onShareFile(asset.localUri ?? asset.uri);
  }

  async function loadSampleHistory(conversationCount: number) {
    setStatus('loading');
    await insertSampleHistory(await services.openDatabase(), conversationCount);
    await reloadAppAsync();
  }

  if (status === 'closed') return null;
  return (
    <Modal presentationStyle="pageSheet" onRequestClose={() => setStatus('closed')}>
      <ScrollContent style={{ paddingVertical: 48, backgroundColor: colors.surface }}>
        <AppText size={28} weight="bold">
          Dev controls
        </AppText>
        <BackendControlList />
        <BillingControlList />
        <Button label="Share a voice note" variant="outlined" onPress={() => void shareVoiceNote()} />
        {SAMPLE_CONVERSATION_COUNTS.map((count) => (
          <Button
            key={count}
            label={`Load ${count} conversations`}
            variant="outlined"
            isLoading={status === 'loading'}
            onPress={() => void loadSampleHistory(count)}
          />
        ))}
        <Button label="Done" onPress={() => setStatus('closed')} />
      </ScrollContent>
    </Modal>
  );
}
