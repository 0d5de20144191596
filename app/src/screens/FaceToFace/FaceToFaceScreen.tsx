import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinePlayerSheet } from '../../components/player/LinePlayerSheet';
import type { Line } from '../../domain/models';
import { useSession } from '../../hooks/useSession';
import { CenterBar } from './CenterBar';
import { SpeakerHalf } from './SpeakerHalf';

export function FaceToFaceScreen() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const session = useSession('face');
  const [playerLine, setPlayerLine] = useState<Line | null>(null);

  return (
    <View style={styles.screen}>
      <SpeakerHalf session={session} speaker="other" onOpenPlayer={setPlayerLine} />
      <CenterBar session={session} onOpenPlayer={setPlayerLine} />
      <SpeakerHalf session={session} speaker="user" onOpenPlayer={setPlayerLine} />
      {playerLine && <LinePlayerSheet line={playerLine} onClose={() => setPlayerLine(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
