import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { submitText } from '../../domain/conversation/lineActions';
import { isAnyoneRecording } from '../../domain/conversation/recording';
import type { Session } from '../../domain/conversation/session';
import type { LineSpeaker } from '../../domain/models';
import { parseTypedText } from '../../domain/typedText';
import { CharacterCounter } from '../ui/CharacterCounter';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

interface MessageFieldProps {
  session: Session;
  speaker: LineSpeaker;
  label: string;
  /** Replaces the Translate button while the field is blank. */
  microphone?: ReactNode;
}

export function MessageField({ session, speaker, label, microphone }: MessageFieldProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState('');
  const isBusy = useStore(session.store, (state) => state.activeTask !== null);
  const isRecording = useStore(session.store, isAnyoneRecording);
  const typedText = parseTypedText(draft);

  function submitDraft() {
    if (submitText(session, speaker, typedText.text)) setDraft('');
  }

  return (
    <>
      <View style={styles.row}>
        <TextField
          label={label}
          value={draft}
          onChangeText={setDraft}
          multiline
          editable={!isRecording}
          // The phone's dictionary would rewrite Darija that is typed in Latin letters.
          autoCorrect={speaker === 'user'}
          style={styles.field}
        />
        {microphone && typedText.text === '' ? (
          microphone
        ) : (
          <IconButton
            icon="arrow-up"
            variant="primary"
            label={t('common.translate')}
            disabled={isBusy || !typedText.isValid}
            onPress={submitDraft}
          />
        )}
      </View>
      <CharacterCounter typedText={typedText} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 12 },
  field: { flex: 1, borderRadius: 24 },
});
