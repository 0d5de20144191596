import { useEffect, useState } from 'react';

import { finishRecording } from '../domain/conversation/recording';
import {
  closeConversation,
  createConversation,
  createSession,
  openConversation,
  type Session,
} from '../domain/conversation/session';
import type { ConversationMode } from '../domain/models';
import { useAppStateListener } from './useAppStateListener';
import { useRuntime } from './useRuntime';

/** A new conversation that lasts as long as the calling screen. */
export function useSession(mode: ConversationMode): Session {
  const runtime = useRuntime();
  const [session] = useState(() => createSession(runtime, createConversation(runtime, mode), []));

  useEffect(() => {
    openConversation(session);
    return () => void closeConversation(session);
  }, [session]);

  useAppStateListener((state) => {
    if (state !== 'active') finishRecording(session);
  });

  return session;
}
