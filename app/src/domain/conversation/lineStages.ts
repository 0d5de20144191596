import {
  getVoiceNoteTimeoutMs,
  type Language,
  MAX_PREVIOUS_LINE_COUNT,
  type PreviousLine,
  REQUEST_TIMEOUT_MS,
} from '@wakha/contract';

import { BackendError } from '../../services/backendClient';
import { throwIfAborted } from '../abortSignals';
import { type AudioClip, createAudioPath, getLineClip } from '../audioClips';
import { getLineDirection } from '../languagePair';
import type { Line, LineSpeaker } from '../models';
import { playClip } from '../playback';
import type { LineTask } from './lineTask';
import { getReadyLines, saveLine, type Session } from './session';

interface SpeakerTranscript {
  speaker: LineSpeaker;
  text: string;
}

/** Resolves to the speaker whose language the user chooses. */
async function askWhichLanguage({ session, signal }: LineTask): Promise<LineSpeaker> {
  try {
    return await new Promise<LineSpeaker>((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('The language question was cancelled')));
      session.store.setState({ answerLanguageQuestion: resolve });
    });
  } finally {
    session.store.setState({ answerLanguageQuestion: null });
  }
}

/** Returns the line with its transcript and direction, not yet saved. */
export async function transcribeLine(task: LineTask, line: Line): Promise<Line> {
  const { signal } = task;
  const { runtime, conversation, correctedLineIds } = task.session;
  if (!line.sourceAudioPath) throw new BackendError('empty_audio', `Line ${line.id} has no sourceAudioPath`);

  const audio = await runtime.services.audioFiles.readFile(line.sourceAudioPath);
  const timeoutMs =
    conversation.mode === 'voicenote' ? getVoiceNoteTimeoutMs(audio.length) : REQUEST_TIMEOUT_MS;

  async function requestTranscript(candidateLanguages: Language[]) {
    throwIfAborted(signal);
    const response = await runtime.backend.transcribeAudio(audio, candidateLanguages, { signal, timeoutMs });
    throwIfAborted(signal);
    return response;
  }

  async function transcribeForSpeaker(speaker: LineSpeaker): Promise<SpeakerTranscript> {
    const { text } = await requestTranscript([getLineDirection(conversation, speaker).sourceLang]);
    return { speaker, text };
  }

  async function transcribeWithDetection(): Promise<SpeakerTranscript> {
    const { text, lang } = await requestTranscript([conversation.targetVariety, conversation.userLang]);
    if (lang === conversation.userLang) return { speaker: 'user', text };
    if (lang === conversation.targetVariety) return { speaker: 'other', text };
    return transcribeForSpeaker(await askWhichLanguage(task));
  }

  const needsDetection = conversation.mode === 'side' && !correctedLineIds.has(line.id);
  const { speaker, text } = needsDetection
    ? await transcribeWithDetection()
    : await transcribeForSpeaker(line.speaker);

  const sourceText = text.trim();
  if (!sourceText) throw new BackendError('empty_audio', `The transcript of line ${line.id} is empty`);
  return { ...line, ...getLineDirection(conversation, speaker), sourceText, status: 'translating' };
}

function getPreviousLines(session: Session, line: Line): PreviousLine[] {
  const { lines } = session.store.getState();
  const lineIndex = lines.findIndex(({ id }) => id === line.id);
  return getReadyLines(lines.slice(0, lineIndex))
    .slice(-MAX_PREVIOUS_LINE_COUNT)
    .map(({ sourceLang, sourceText }) => ({ lang: sourceLang, text: sourceText }));
}

/** Saves the line as ready, counts it, and returns its audio clip, which is not downloaded yet. */
export async function translateLine(
  { session, signal, reservation }: LineTask,
  line: Line,
): Promise<AudioClip> {
  const translation = await session.runtime.backend.translateText(
    {
      text: line.sourceText,
      from: line.sourceLang,
      to: line.targetLang,
      previousLines: getPreviousLines(session, line),
    },
    signal,
  );
  throwIfAborted(signal);

  reservation?.commitUsage();
  const readyLine = saveLine(session, {
    ...line,
    sourceTextArabic: translation.sourceTextArabic,
    sourceTextLatin: translation.sourceTextLatin,
    targetTextArabic: translation.arabic,
    targetTextLatin: translation.latin,
    audioPath: createAudioPath(line.id),
    status: 'ready',
  });
  return { ...getLineClip(readyLine), audioUrl: translation.audioUrl };
}

/** Takes a line from its current stage to ready, then starts speaking it. */
export async function completeLine(task: LineTask, line: Line): Promise<void> {
  const { session } = task;
  const transcribedLine = line.sourceText ? line : saveLine(session, await transcribeLine(task, line));
  const clip = await translateLine(task, transcribedLine);
  void playClip(session.runtime, clip);
}

/** Returns a failed line at the stage where it failed. */
export function resetFailedLine(line: Line): Line {
  return { ...line, status: line.sourceText ? 'translating' : 'transcribing', errorCode: null };
}
