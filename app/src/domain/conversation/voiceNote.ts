import { MAX_TYPED_TEXT_LENGTH } from '@wakha/contract';

import { selectTranslatedVoiceNote } from '../../database/conversations';
import { selectLines } from '../../database/lines';
import { BackendError, getLineErrorCode } from '../../services/backendClient';
import { throwIfAborted } from '../abortSignals';
import { ensureAudioFile } from '../audioClips';
import type { Conversation, Line } from '../models';
import { playClip } from '../playback';
import type { Runtime } from '../runtime';
import { REJECTION_CODES, removePendingShare } from '../sharedAudio';
import { splitTranscript } from '../transcriptSegments';
import { resetFailedLine, transcribeLine, translateLine } from './lineStages';
import { type LineTask, startLineTask } from './lineTask';
import {
  closeConversation,
  createConversation,
  createLine,
  createSession,
  openConversation,
  saveLine,
  type Session,
} from './session';

async function reopenVoiceNote(runtime: Runtime, conversation: Conversation): Promise<Session> {
  for (const session of runtime.backgroundVoiceNotes) {
    if (session.conversation.id !== conversation.id) continue;
    session.store.setState({ isClosed: false });
    return session;
  }
  return createSession(runtime, conversation, await selectLines(runtime.database, conversation.id));
}

/** Reopens the conversation of a note that is already translated, so that it is never counted twice. */
export async function openVoiceNote(runtime: Runtime, audioPath: string): Promise<Session> {
  const conversation = await selectTranslatedVoiceNote(runtime.database, audioPath);
  if (conversation) {
    await removePendingShare(runtime, audioPath);
    return reopenVoiceNote(runtime, conversation);
  }
  const session = createSession(runtime, createConversation(runtime, 'voicenote'), []);
  openConversation(session);
  return session;
}

/** A note is counted, and no longer pending, once its first segment is ready. */
export function isVoiceNoteCounted(lines: Line[]): boolean {
  return lines[0]?.status === 'ready';
}

/** The remaining segments of a counted note finish in the background. Any other stays pending unless rejected. */
export async function closeVoiceNote(session: Session, audioPath: string): Promise<void> {
  const { runtime } = session;
  const { lines, rejection } = session.store.getState();
  const isCounted = isVoiceNoteCounted(lines);
  // Sharing the file again while its screen was open has made it pending again.
  if (isCounted || rejection) removePendingShare(runtime, audioPath).catch(console.warn);

  if (isCounted) runtime.backgroundVoiceNotes.add(session);
  await closeConversation(session, { shouldCancelTask: !isCounted });
  runtime.backgroundVoiceNotes.delete(session);
}

function getUnfinishedSegments(session: Session): Line[] {
  return session.store.getState().lines.filter((line) => line.speaker === 'other' && line.status !== 'ready');
}

async function transcribeIntoSegments(task: LineTask, line: Line, audioPath: string): Promise<void> {
  const { session } = task;
  try {
    const transcribedLine = await transcribeLine(task, line);
    for (const [index, sourceText] of splitTranscript(
      transcribedLine.sourceText,
      MAX_TYPED_TEXT_LENGTH,
    ).entries()) {
      const segment = index === 0 ? transcribedLine : createLine(session, 'other', { status: 'translating' });
      saveLine(session, { ...segment, sourceText });
    }
  } catch (error) {
    const rejection = REJECTION_CODES.find((code) => error instanceof BackendError && error.code === code);
    if (rejection) {
      session.store.setState({ rejection });
      await removePendingShare(session.runtime, audioPath);
    }
    throw error;
  }
}

/** Its failure fails the whole note, because the note is counted with this segment. */
async function translateFirstSegment(task: LineTask, segment: Line, audioPath: string): Promise<void> {
  const { session } = task;
  const clip = await translateLine(task, segment);
  void playClip(session.runtime, clip);
  await session.writeQueue;
  await removePendingShare(session.runtime, audioPath);
}

async function translateLaterSegment(task: LineTask, segment: Line): Promise<void> {
  try {
    const clip = await translateLine(task, segment);
    // After a failed download, the segment's play button fetches the audio again.
    ensureAudioFile(task.session.runtime, clip).catch(console.warn);
  } catch (error) {
    throwIfAborted(task.signal);
    saveLine(task.session, { ...segment, status: 'failed', errorCode: getLineErrorCode(error) });
  }
}

/** Translates a new note, or retries each segment that is not ready. Has no effect on a complete note. */
export function translateVoiceNote(session: Session, audioPath: string): void {
  const { lines } = session.store.getState();
  const line =
    lines.length === 0
      ? createLine(session, 'other', { status: 'transcribing', sourceAudioPath: audioPath })
      : getUnfinishedSegments(session)[0];
  if (!line) return;

  startLineTask(session, {
    line: resetFailedLine(line),
    isCounted: !isVoiceNoteCounted(lines),
    async runStages(task, startLine) {
      if (!startLine.sourceText) await transcribeIntoSegments(task, startLine, audioPath);
      const segments = getUnfinishedSegments(session).map((segment) =>
        saveLine(session, resetFailedLine(segment)),
      );
      for (const segment of segments) {
        if (segment.sourceAudioPath) await translateFirstSegment(task, segment, audioPath);
        else await translateLaterSegment(task, segment);
      }
    },
  });
}
