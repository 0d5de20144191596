import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { Session } from '../../domain/conversation/session';
import { closeVoiceNote, openVoiceNote, translateVoiceNote } from '../../domain/conversation/voiceNote';
import { useRemainingCount } from '../../hooks/useRemainingCount';
import { useRuntime } from '../../hooks/useRuntime';

/** Opens the note and starts translating it. A note held back by the daily limit starts when the limit lifts. */
export function useVoiceNoteSession(audioPath: string): Session | null {
  const runtime = useRuntime();
  const { showBoundary } = useErrorBoundary();
  const isUnderLimit = useRemainingCount() > 0;
  const [session, setSession] = useState<Session | null>(null);

  useEffect(() => {
    const sessionPromise = openVoiceNote(runtime, audioPath);
    sessionPromise.then((openedSession) => {
      translateVoiceNote(openedSession, audioPath);
      setSession(openedSession);
    }, showBoundary);
    return () =>
      void sessionPromise.then((openedSession) => closeVoiceNote(openedSession, audioPath), console.warn);
  }, [runtime, audioPath, showBoundary]);

  useEffect(() => {
    if (isUnderLimit && session?.store.getState().lines.length === 0) translateVoiceNote(session, audioPath);
  }, [isUnderLimit, session, audioPath]);

  return session;
}
