import { useEffect, useState } from 'react';

import { showErrorNotice } from '../../components/ui/notices';
import type { Session } from '../../domain/conversation/session';
import { closeVoiceNote, openVoiceNote, translateVoiceNote } from '../../domain/conversation/voiceNote';
import { useRemainingCount } from '../../hooks/useRemainingCount';
import { useRuntime } from '../../hooks/useRuntime';

/** Opens the note and starts translating it. A note held back by the daily limit starts when the limit lifts. */
export function useVoiceNoteSession(audioPath: string): Session | null {
  const runtime = useRuntime();
  const isUnderLimit = useRemainingCount() > 0;
  const [session, setSession] = useState<Session | null>(null);

  useEffect(() => {
    const sessionPromise = openVoiceNote(runtime, audioPath);
    sessionPromise.then((openedSession) => {
      translateVoiceNote(openedSession, audioPath);
      setSession(openedSession);
    }, showErrorNotice);
    return () => void sessionPromise.then(closeVoiceNote, console.warn);
  }, [runtime, audioPath]);

  useEffect(() => {
    if (isUnderLimit && session?.store.getState().lines.length === 0) translateVoiceNote(session, audioPath);
  }, [isUnderLimit, session, audioPath]);

  return session;
}
