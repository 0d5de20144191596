import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MicrophoneButton } from '../../components/conversation/MicrophoneButton';
import { MicrophonePrompt } from '../../components/conversation/MicrophonePrompt';
import { SavedPhrasesButton } from '../../components/conversation/SavedPhrasesButton';
import { PlayButton } from '../../components/player/PlayButton';
import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { getLineClip } from '../../domain/audioClips';
import { getReadyLines, type Session } from '../../domain/conversation/session';
import { getLineDirection } from '../../domain/languagePair';
import type { LineSpeaker } from '../../domain/models';
import { playClip } from '../../domain/playback';

export function HalfControls({ session, speaker }: { session: Session; speaker: LineSpeaker }) {
  const { t } = useTranslation();
  const replayLine = useStore(session.store, (state) =>
    state.activeTask ? undefined : getReadyLines(state.lines).at(-1),
  );
  const clip = replayLine && getLineClip(replayLine);
  const language = t(`languages.${getLineDirection(session.conversation, speaker).sourceLang}`);

  return (
    <View style={styles.container}>
      <View style={styles.buttons}>
        {speaker === 'user' ? (
          <SavedPhrasesButton session={session} variant="raised" />
        ) : (
          <IconButton
            icon={
              <AppText
                size={14}
                weight="bold"
                color="accentForeground"
                maxFontSizeMultiplier={1}
                followsScript
              >
                0.5×
              </AppText>
            }
            variant="raised"
            label={t('player.halfSpeed')}
            disabled={!clip}
            onPress={() => clip && void playClip(session.runtime, clip, { speed: 0.5 })}
          />
        )}
        <MicrophoneButton
          session={session}
          speaker={speaker}
          label={t('conversation.speakLanguage', { language })}
        />
        <PlayButton clip={clip} icon="volume-high" variant="raised" label={t('player.replay')} />
      </View>
      <MicrophonePrompt session={session} reader={speaker} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
