import { createStore, type StoreApi } from 'zustand/vanilla';

import { clearRecordingPaths } from '../../database/audioPaths';
import { insertConversation } from '../../database/conversations';
import { deleteLine, upsertLine } from '../../database/lines';
import { deleteConversation, deleteUnreferencedAudio } from '../deletion';
import { getLineDirection } from '../languagePair';
import { captureLocation } from '../location';
import type { Conversation, ConversationMode, Line, LineSpeaker } from '../models';
import type { Runtime } from '../runtime';
import type { VoiceNoteRejection } from '../sharedAudio';
import { resolveTitle } from '../titles';

const TITLE_LINE_COUNT = 3;

export interface SessionState {
  lines: Line[];
  /** The work in progress. A conversation processes one line at a time. */
  activeTask: { abortController: AbortController; completion: Promise<void>; cancellableAt: number } | null;
  /** Set while a microphone is held. Aborting it submits the recording. */
  stopRecordingController: AbortController | null;
  /** Set while the app asks "Which language was that?". */
  answerLanguageQuestion: ((speaker: LineSpeaker) => void) | null;
  /** Why the last press of a microphone left no line. */
  hint: { speaker: LineSpeaker; type: 'holdLonger' | 'speakAgain' | 'microphoneUnavailable' } | null;
  phraseSheet: 'closed' | 'open' | 'offline';
  rejection: VoiceNoteRejection | null;
  isClosed: boolean;
}

/** An open conversation. Screens render `store`, and each change is then written to the database in order. */
export interface Session {
  runtime: Runtime;
  conversation: Conversation;
  store: StoreApi<SessionState>;
  /** Lines created by Wrong speaker: their language is known, and their translation is already counted. */
  correctedLineIds: Set<string>;
  writeQueue: Promise<void>;
}

export function createSession(runtime: Runtime, conversation: Conversation, lines: Line[]): Session {
  const store = createStore<SessionState>(() => ({
    lines,
    activeTask: null,
    stopRecordingController: null,
    answerLanguageQuestion: null,
    hint: null,
    phraseSheet: 'closed',
    rejection: null,
    isClosed: false,
  }));
  return { runtime, conversation, store, correctedLineIds: new Set(), writeQueue: Promise.resolve() };
}

function enqueueWrite(session: Session, writeChange: () => Promise<void> | void): void {
  session.writeQueue = session.writeQueue.then(writeChange).catch(session.runtime.listeners.onError);
}

/** Starts optional work once the queued rows exist, without delaying later writes. */
function enqueueBackgroundTask(
  session: Session,
  runTask: (runtime: Runtime, conversationId: string) => Promise<void>,
) {
  enqueueWrite(session, () => {
    runTask(session.runtime, session.conversation.id).catch(console.warn);
  });
}

export function createConversation(runtime: Runtime, mode: ConversationMode): Conversation {
  const { userLang, targetVariety } = runtime.settingsStore.getState();
  return {
    id: runtime.services.system.createUuid(),
    mode,
    title: null,
    titleState: 'pending',
    startedAt: Date.now(),
    updatedAt: Date.now(),
    placeName: null,
    lat: null,
    lng: null,
    userLang,
    targetVariety,
  };
}

/** Stores the session's new conversation and captures its location. */
export function openConversation(session: Session): void {
  session.store.setState({ isClosed: false });
  enqueueWrite(session, () => insertConversation(session.runtime.database, session.conversation));
  enqueueBackgroundTask(session, captureLocation);
}

export function createLine(
  session: Session,
  speaker: LineSpeaker,
  fields: Pick<Line, 'status'> & Partial<Line>,
): Line {
  return {
    id: session.runtime.services.system.createUuid(),
    conversationId: session.conversation.id,
    ...getLineDirection(session.conversation, speaker),
    sourceText: '',
    sourceTextArabic: null,
    sourceTextLatin: null,
    sourceAudioPath: null,
    targetTextArabic: null,
    targetTextLatin: null,
    audioPath: null,
    errorCode: null,
    createdAt: Date.now(),
    ...fields,
  };
}

export function getReadyLines(lines: Line[]): Line[] {
  return lines.filter((line) => line.status === 'ready');
}

export function isLineInProgress(line: Line): boolean {
  return line.status !== 'ready' && line.status !== 'failed';
}

/** Appends `line`, or replaces the line with its ID. */
export function saveLine(session: Session, line: Line): Line {
  const previousLines = session.store.getState().lines;
  const lines = previousLines.some(({ id }) => id === line.id)
    ? previousLines.map((previousLine) => (previousLine.id === line.id ? line : previousLine))
    : [...previousLines, line];
  session.store.setState({ lines });

  enqueueWrite(session, () => upsertLine(session.runtime.database, line));
  if (line.status === 'ready' && getReadyLines(lines).length === TITLE_LINE_COUNT) {
    enqueueBackgroundTask(session, resolveTitle);
  }
  return line;
}

export function removeLine(session: Session, line: Line): void {
  session.store.setState(({ lines }) => ({ lines: lines.filter(({ id }) => id !== line.id) }));
  enqueueWrite(session, async () => {
    await deleteLine(session.runtime.database, line.id);
    const paths = [line.audioPath, line.sourceAudioPath].filter((path) => path !== null);
    await deleteUnreferencedAudio(session.runtime, paths);
  });
}

/** Discards a conversation with no ready line. Any other loses its recordings and gets a title. */
export async function closeConversation(session: Session, { shouldCancelTask = true } = {}): Promise<void> {
  const { runtime, conversation, store } = session;
  const { activeTask } = store.getState();
  store.setState({ isClosed: true });
  if (shouldCancelTask) activeTask?.abortController.abort();
  await activeTask?.completion;

  const { lines } = store.getState();
  if (getReadyLines(lines).length === 0) {
    enqueueWrite(session, () => deleteConversation(runtime, conversation.id));
  } else {
    enqueueWrite(session, async () => {
      await clearRecordingPaths(runtime.database, conversation.id);
      await deleteUnreferencedAudio(
        runtime,
        lines.flatMap((line) => line.sourceAudioPath ?? []),
      );
    });
    enqueueBackgroundTask(session, resolveTitle);
  }
  await session.writeQueue;
}
