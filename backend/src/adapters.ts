import type { Config } from './config';
import { createInferenceSpeaker } from './synthesis/inferenceSpeaker';
import type { Speaker } from './synthesis/Speaker';
import { createChatTitleMaker } from './title/chatTitleMaker';
import type { TitleMaker } from './title/TitleMaker';
import { createInferenceTranscriber } from './transcription/inferenceTranscriber';
import type { Transcriber } from './transcription/Transcriber';
import { createChatTranslator } from './translation/chatTranslator';
import type { Translator } from './translation/Translator';

export interface Adapters {
  transcriber: Transcriber;
  translator: Translator;
  speaker: Speaker;
  titleMaker: TitleMaker;
}

export function createAdapters(config: Config): Adapters {
  return {
    transcriber: createInferenceTranscriber(config),
    translator: createChatTranslator(config.translationServer),
    speaker: createInferenceSpeaker(config),
    titleMaker: createChatTitleMaker(config.translationServer),
  };
}
