import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SPEAKER_COLORS } from '../../constants/theme';
import { isAnyoneRecording } from '../../domain/conversation/recording';
import { getReadyLines, isLineInProgress, type Session } from '../../domain/conversation/session';
import { getLineDirection } from '../../domain/languagePair';
import type { Line, LineSpeaker } from '../../domain/models';
import { useColors } from '../../hooks/useTheme';
import { CENTER_BAR_HEIGHT } from './CenterBar';
import { HalfControls } from './HalfControls';
import { HalfStatus } from './HalfStatus';
import { ReadyLine } from './ReadyLine';

interface SpeakerHalfProps {
  session: Session;
  speaker: LineSpeaker;
  onOpenPlayer: (line: Line) => void;
}

/** While one person records, the other keeps the last translation to read. */
function selectVisibleLine(lines: Line[], reader: LineSpeaker): Line | undefined {
  const line = lines.find(isLineInProgress) ?? lines.at(-1);
  return line?.status === 'recording' && line.speaker !== reader ? getReadyLines(lines).at(-1) : line;
}

export function SpeakerHalf({ session, speaker, onOpenPlayer }: SpeakerHalfProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const line = useStore(session.store, (state) => selectVisibleLine(state.lines, speaker));
  const isRecording = useStore(session.store, isAnyoneRecording);
  const [textArea, setTextArea] = useState({ width: 0, height: 0 });
  const isRotated = speaker === 'other';

  return (
    <View
      role="region"
      aria-label={t(`languages.${getLineDirection(session.conversation, speaker).sourceLang}`)}
      style={[
        styles.half,
        isRotated && styles.rotated,
        {
          backgroundColor: colors[SPEAKER_COLORS[speaker].surface],
          paddingBottom: (isRotated ? insets.top : insets.bottom) + 8,
        },
      ]}
    >
      {/* The key returns each new line to the start of its text. */}
      <ScrollView
        key={line?.id}
        persistentScrollbar
        // On Android, a scroll by the listener would cancel the speaker's press.
        scrollEnabled={!isRecording}
        onLayout={(event) => setTextArea(event.nativeEvent.layout)}
        contentContainerStyle={styles.content}
      >
        {line?.status === 'ready' ? (
          <ReadyLine
            session={session}
            line={line}
            reader={speaker}
            textArea={textArea}
            onPress={() => onOpenPlayer(line)}
          />
        ) : (
          <HalfStatus session={session} line={line} reader={speaker} />
        )}
      </ScrollView>
      <HalfControls session={session} speaker={speaker} />
    </View>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, gap: 4, paddingHorizontal: 20, paddingTop: CENTER_BAR_HEIGHT / 2 + 4 },
  rotated: { transform: [{ rotate: '180deg' }] },
  content: { flexGrow: 1, justifyContent: 'center' },
});
