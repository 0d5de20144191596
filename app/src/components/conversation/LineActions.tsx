import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { correctSpeaker, retryLine } from '../../domain/conversation/lineActions';
import { cancelLineTask } from '../../domain/conversation/lineTask';
import type { Session } from '../../domain/conversation/session';
import type { Line } from '../../domain/models';
import { Button } from '../ui/Button';

/** What the user can do next with a line of an open conversation. */
export function LineActions({ session, line }: { session: Session; line: Line }) {
  const { t } = useTranslation();
  const { mode } = session.conversation;
  const isBusy = useStore(session.store, (state) => state.activeTask !== null);
  const isLatest = useStore(session.store, (state) => state.lines.at(-1)?.id === line.id);

  if (line.status === 'transcribing' || line.status === 'translating') {
    return (
      <Button
        label={t('common.cancel')}
        variant="text"
        isCompact
        onPress={() => cancelLineTask(session)}
        style={styles.link}
      />
    );
  }
  if (line.status === 'failed') {
    return (
      <View style={styles.row}>
        <Button
          icon="refresh"
          label={t('common.retry')}
          isCompact
          disabled={isBusy}
          onPress={() => retryLine(session, line.id)}
        />
        {line.errorCode === 'offline' && mode !== 'voicenote' && (
          <Button
            label={t('conversation.openPhrases')}
            variant="outlined"
            isCompact
            disabled={isBusy}
            onPress={() => session.store.setState({ phraseSheet: 'open' })}
          />
        )}
      </View>
    );
  }
  if (line.status === 'ready' && mode === 'side' && isLatest && line.sourceAudioPath) {
    return (
      <Button
        icon="swap-horizontal"
        label={t('conversation.wrongSpeaker')}
        variant="text"
        isCompact
        disabled={isBusy}
        onPress={() => correctSpeaker(session, line)}
        style={styles.link}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingTop: 8 },
  link: { paddingHorizontal: 0, marginBottom: -8 },
});
