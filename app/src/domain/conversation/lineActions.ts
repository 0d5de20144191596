import { getLineClip } from '../audioClips';
import type { Line, LineSpeaker, Phrase } from '../models';
import { playClip, stopPlayback } from '../playback';
import type { Runtime } from '../runtime';
import { completeLine, resetFailedLine } from './lineStages';
import { cancelLineTask, type LineTask, startLineTask } from './lineTask';
import { replaceLineWithHint } from './recording';
import { createLine, removeLine, saveLine, type Session } from './session';

/** `text` is validated by `parseTypedText`. Returns false when no line was started, so the caller keeps its draft. */
export function submitText(session: Session, speaker: LineSpeaker, text: string): boolean {
  const line = createLine(session, speaker, { status: 'translating', sourceText: text });
  return startLineTask(session, { line, isCounted: true, runStages: completeLine });
}

export function retryLine(session: Session, lineId: string): void {
  const line = session.store.getState().lines.find(({ id }) => id === lineId);
  if (line?.status !== 'failed') return;
  if (line.errorCode === 'empty_audio') {
    replaceLineWithHint(session, line, 'speakAgain');
    return;
  }
  const isCounted = !session.correctedLineIds.has(lineId);
  startLineTask(session, { line: resetFailedLine(line), isCounted, runStages: completeLine });
}

/** Redoes a ready line's recording in the other direction, uncounted. A cancellation restores `line`. */
export function correctSpeaker(session: Session, line: Line): void {
  const speaker = line.speaker === 'user' ? 'other' : 'user';
  const correctedLine = createLine(session, speaker, {
    status: 'transcribing',
    sourceAudioPath: line.sourceAudioPath,
  });

  async function runStages(task: LineTask) {
    try {
      await completeLine(task, correctedLine);
    } catch (error) {
      if (task.signal.aborted) saveLine(session, line);
      throw error;
    }
  }

  session.correctedLineIds.add(correctedLine.id);
  if (!startLineTask(session, { line: correctedLine, isCounted: false, runStages })) return;
  stopPlayback(session.runtime);
  removeLine(session, line);
}

/** Adds a saved phrase as the user's line, instead of any line in progress, and plays it. Counts no usage. */
export function presentPhrase(
  session: Session,
  { sourceText, targetTextArabic, targetTextLatin, audioPath }: Phrase,
): void {
  // The sheet still receives taps during its closing animation.
  if (session.store.getState().phraseSheet === 'closed') return;
  cancelLineTask(session);
  const line = createLine(session, 'user', {
    status: 'ready',
    sourceText,
    targetTextArabic,
    targetTextLatin,
    audioPath,
  });
  saveLine(session, line);
  session.store.setState({ phraseSheet: 'closed', hint: null });
  void playClip(session.runtime, getLineClip(line));
}

/** Translates a user's line back. It sends no earlier lines, which would let the model repair a lost meaning. */
export async function translateBack({ backend }: Runtime, line: Line): Promise<string> {
  const { latin, arabic } = await backend.translateText({
    text: line.targetTextArabic ?? '',
    from: line.targetLang,
    to: line.sourceLang,
  });
  return latin ?? arabic ?? '';
}
