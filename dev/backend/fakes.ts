import { readFile } from 'node:fs/promises';

import travelEssentials from '@wakha/app/src/domain/travelEssentials.json';
import type { Adapters } from '@wakha/backend/src/adapters';
import { getIsoLanguageCode } from '@wakha/backend/src/transcription/languageSelection';
import {
  isArabicLanguage,
  isTargetVariety,
  type Language,
  type TitleRequest,
  type TranscribeResponse,
  type TranslateRequest,
  type Translation,
} from '@wakha/contract';

import type { DevState } from './devState';
import { DIALOGUE, DIALOGUE_TITLES, type ScriptedText } from './dialogue';
import longSpeech from './longSpeech.json';

const SCRIPTED_TEXTS: ScriptedText[] = [...DIALOGUE, longSpeech, ...travelEssentials];
const LATIN_SAMPLE_LABEL = '[sample]';
const ARABIC_SAMPLE_LABEL = '[نموذج]';

function getSpeaker(language: Language): 'user' | 'other' {
  return isTargetVariety(language) ? 'other' : 'user';
}

function createTranscript(scriptedText: ScriptedText, lang: Language): TranscribeResponse {
  return { text: isTargetVariety(lang) ? scriptedText.arabic : scriptedText.sourceTexts[lang], lang };
}

/** Advances to the next line whose speaker has a candidate language. The dialogue repeats after its last line. */
function transcribeNextLine(state: DevState, candidateLanguages: readonly Language[]): TranscribeResponse {
  for (const line of [...DIALOGUE.slice(state.dialogueIndex), ...DIALOGUE]) {
    const language = candidateLanguages.find((candidate) => getSpeaker(candidate) === line.speaker);
    if (!language) continue;

    state.dialogueIndex = DIALOGUE.indexOf(line) + 1;
    return createTranscript(state.controls.isLongTranscript ? longSpeech : line, language);
  }
  throw new Error('`candidateLanguages` is empty');
}

/** Ignores case, spacing and punctuation, so that typed text matches. */
function getLookupKey(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

function matchesText(
  { arabic, latin, sourceTexts }: ScriptedText,
  text: string,
  language: Language,
): boolean {
  const spellings = isTargetVariety(language) ? [arabic, latin] : [sourceTexts[language]];
  return spellings.map(getLookupKey).includes(getLookupKey(text));
}

function lookUpTranslation({ text, from, to }: TranslateRequest): Translation {
  const scriptedText = SCRIPTED_TEXTS.find((entry) => matchesText(entry, text, from));
  const sample = { arabic: `${ARABIC_SAMPLE_LABEL} ${text}`, latin: `${LATIN_SAMPLE_LABEL} ${text}` };

  if (isTargetVariety(to)) {
    // The script has no variety other than Darija.
    const { arabic, latin } = to === 'ar-MA' && scriptedText ? scriptedText : sample;
    return { arabic, latin, sourceTextArabic: null, sourceTextLatin: null };
  }

  const source = scriptedText ?? sample;
  const translatedText = scriptedText?.sourceTexts[to];
  return {
    arabic: isArabicLanguage(to) ? (translatedText ?? sample.arabic) : null,
    latin: isArabicLanguage(to) ? null : (translatedText ?? sample.latin),
    sourceTextArabic: source.arabic,
    sourceTextLatin: source.latin,
  };
}

function lookUpTitle({ lines, lang }: TitleRequest): string {
  const hasDialogueLine = lines.some((text) =>
    DIALOGUE.some((line) => matchesText(line, text, lang) || matchesText(line, text, 'ar-MA')),
  );
  if (hasDialogueLine) return DIALOGUE_TITLES[lang];
  return isArabicLanguage(lang) ? `${ARABIC_SAMPLE_LABEL} عنوان` : `${LATIN_SAMPLE_LABEL} Title`;
}

export function createFakeAdapters(state: DevState): Adapters {
  return {
    transcriber: {
      transcribeAudio: ({ candidateLanguages }) =>
        Promise.resolve(transcribeNextLine(state, candidateLanguages)),
    },
    translator: { translateText: (request) => Promise.resolve(lookUpTranslation(request)) },
    speaker: {
      // Each clip is eSpeak NG saying "This is a sample voice" in one language.
      synthesizeSpeech: ({ lang }) =>
        readFile(new URL(`clips/${getIsoLanguageCode(lang)}.mp3`, import.meta.url)),
    },
    titleMaker: { generateTitle: (request) => Promise.resolve(lookUpTitle(request)) },
  };
}
