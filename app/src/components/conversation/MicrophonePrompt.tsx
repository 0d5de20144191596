import { useStore } from 'zustand';

import { getRecordingSpeaker } from '../../domain/conversation/recording';
import type { Session, SessionState } from '../../domain/conversation/session';
import type { ConversationMode, LineSpeaker } from '../../domain/models';
import { useMicrophonePermission } from '../../hooks/useMicrophonePermission';
import { useSpeakerText } from '../../hooks/useSpeakerText';
import { AlertText } from '../ui/AlertText';
import { AppText } from '../ui/AppText';
import { MicrophoneDeniedLink } from './MicrophoneDeniedLink';

function selectPrompt(state: SessionState, reader: LineSpeaker, mode: ConversationMode) {
  // Outside Face to face, both people use one microphone.
  const isReaderMicrophone = (speaker: LineSpeaker) => mode !== 'face' || speaker === reader;
  const recordingSpeaker = getRecordingSpeaker(state);
  if (recordingSpeaker) return isReaderMicrophone(recordingSpeaker) ? 'releaseWhenDone' : 'otherIsSpeaking';
  if (state.activeTask) return 'pleaseWait';
  return state.hint && isReaderMicrophone(state.hint.speaker) ? state.hint.type : 'holdToSpeak';
}

/** Tells `reader`, in their own language, what to do with the microphone. */
export function MicrophonePrompt({ session, reader }: { session: Session; reader: LineSpeaker }) {
  const { mode, targetVariety } = session.conversation;
  const text = useSpeakerText(reader, targetVariety);
  const isDenied = useMicrophonePermission().permission === 'denied';
  const prompt = useStore(session.store, (state) => selectPrompt(state, reader, mode));
  const isHint = useStore(session.store, (state) => state.hint?.type === prompt);

  if (isDenied && (reader === 'user' || mode === 'chat')) return <MicrophoneDeniedLink />;
  // Chat's composer has room only for a problem.
  if (mode === 'chat' && !isHint) return null;
  const PromptText = isHint ? AlertText : AppText;
  return (
    <PromptText
      size={14}
      weight="semibold"
      color={isHint ? 'errorForeground' : 'textSecondary'}
      maxFontSizeMultiplier={1.4}
      isCentered
      followsScript
    >
      {isDenied ? text.microphoneUnavailable : text[prompt]}
    </PromptText>
  );
}
