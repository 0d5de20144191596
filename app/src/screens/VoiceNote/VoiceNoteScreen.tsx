import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { StackScreen } from '../../components/layout/StackScreen';
import type { Session } from '../../domain/conversation/session';
import { isVoiceNoteCounted } from '../../domain/conversation/voiceNote';
import type { RouteProps } from '../../navigation/routes';
import { RejectionMessage } from './RejectionMessage';
import { ReplyComposer } from './ReplyComposer';
import { SegmentThread } from './SegmentThread';
import { TranscriptionStatus } from './TranscriptionStatus';
import { useVoiceNoteSession } from './useVoiceNoteSession';

function OpenVoiceNote({ session, audioPath }: { session: Session; audioPath: string }) {
  const { t } = useTranslation();
  const lines = useStore(session.store, (state) => state.lines);
  const rejection = useStore(session.store, (state) => state.rejection);

  if (rejection) return <RejectionMessage rejection={rejection} />;
  return (
    <StackScreen
      title={t('modes.voicenote')}
      footer={isVoiceNoteCounted(lines) && <ReplyComposer session={session} />}
    >
      {lines[0]?.sourceText ? (
        <SegmentThread session={session} audioPath={audioPath} />
      ) : (
        <TranscriptionStatus session={session} audioPath={audioPath} line={lines[0]} />
      )}
    </StackScreen>
  );
}

function ImportedVoiceNote({ audioPath }: { audioPath: string }) {
  const session = useVoiceNoteSession(audioPath);
  return session && <OpenVoiceNote session={session} audioPath={audioPath} />;
}

export function VoiceNoteScreen({ route: { params } }: RouteProps<'VoiceNote'>) {
  return 'rejection' in params ? (
    <RejectionMessage rejection={params.rejection} />
  ) : (
    <ImportedVoiceNote audioPath={params.audioPath} />
  );
}
