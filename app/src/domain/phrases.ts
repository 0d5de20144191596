import { targetVarietySchema } from '@wakha/contract';

import { insertPhrase, selectPhraseByText, updatePhraseTags } from '../database/phrases';
import { createAudioPath, ensureAudioFile, getLineClip, getPhraseClip } from './audioClips';
import { deleteUnreferencedAudio } from './deletion';
import { getLineTexts } from './lineText';
import type { Line, Phrase, PhraseText } from './models';
import type { Runtime } from './runtime';
import { reserveTranslation } from './usage';

export function createPhrase(runtime: Runtime, fields: PhraseText & Partial<Phrase>): Phrase {
  const id = runtime.services.system.createUuid();
  return { id, tags: [], audioPath: createAudioPath(id), createdAt: Date.now(), fromLineId: null, ...fields };
}

/** Stores the row only after the audio file is complete. An existing phrase with the same texts gains the tags. */
export async function savePhrase(runtime: Runtime, phrase: Phrase, audioUrl?: string): Promise<void> {
  const existingPhrase = await selectPhraseByText(runtime.database, phrase);
  if (existingPhrase) {
    await updatePhraseTags(runtime.database, existingPhrase.id, [
      ...new Set([...existingPhrase.tags, ...phrase.tags]),
    ]);
    return;
  }
  await ensureAudioFile(runtime, { ...getPhraseClip(phrase), audioUrl });
  try {
    await insertPhrase(runtime.database, phrase);
  } finally {
    // No row references the file when the insertion fails, or a concurrent call has stored the same texts.
    await deleteUnreferencedAudio(runtime, [phrase.audioPath]);
  }
}

/** A phrase always goes from the user's language to the variety, whoever spoke the line. */
export function getLinePhraseText(line: Line): PhraseText {
  const { userText, arabic, latin } = getLineTexts(line);
  const targetLang = targetVarietySchema.parse(line.speaker === 'user' ? line.targetLang : line.sourceLang);
  return { sourceText: userText, targetTextArabic: arabic, targetTextLatin: latin, targetLang };
}

export function bookmarkLine(runtime: Runtime, line: Line): Promise<void> {
  const phrase = createPhrase(runtime, { ...getLinePhraseText(line), fromLineId: line.id });
  // Only the user's line has audio in the variety, which the phrase can share.
  return savePhrase(
    runtime,
    line.speaker === 'user' ? { ...phrase, audioPath: getLineClip(line).path } : phrase,
  );
}

export interface PhraseDraft {
  phrase: Phrase;
  audioUrl: string;
}

/** Translates typed text into an unsaved phrase, counting one translation. Returns null at the daily limit. */
export async function translatePhrase(runtime: Runtime, text: string): Promise<PhraseDraft | null> {
  const reservation = reserveTranslation(runtime);
  if (!reservation) return null;

  const { userLang, targetVariety } = runtime.settingsStore.getState();
  try {
    const { arabic, latin, audioUrl } = await runtime.backend.translateText({
      text,
      from: userLang,
      to: targetVariety,
    });
    reservation.commitUsage();
    const texts = {
      sourceText: text,
      targetTextArabic: arabic ?? '',
      targetTextLatin: latin,
      targetLang: targetVariety,
    };
    return { phrase: createPhrase(runtime, texts), audioUrl };
  } finally {
    reservation.releaseUsage();
  }
}
