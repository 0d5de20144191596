import type { Language } from '@wakha/contract';
import { z } from 'zod';

import { encodeWav, getDurationSeconds } from '../audio/pcm';
import { type InferenceServer, requestJson } from '../inference/inferenceServer';
import { removeHallucinations } from './hallucinations';
import { getIsoLanguageCode, type LanguageProbabilities } from './languageSelection';

// whisper-server reports an error as status 200 with `{error}`, which these schemas reject.
const transcriptSchema = z.object({ text: z.string() });
const detectionSchema = transcriptSchema.extend({
  language: z.string(),
  language_probabilities: z.record(z.string(), z.number()).optional(),
});

interface Detection {
  probabilities: LanguageProbabilities;
  /** The transcript in the language that is ranked first. */
  text: string;
}

function createRequest(server: InferenceServer, pcm: Buffer, fields: Record<string, string>) {
  const body = new FormData();
  body.set('file', new Blob([encodeWav(pcm)], { type: 'audio/wav' }), 'audio.wav');
  body.set('model', server.model);
  for (const [name, value] of Object.entries(fields)) body.set(name, value);
  return { path: '/audio/transcriptions', body };
}

/** Returns an empty string when the recognizer finds no speech. */
export async function requestTranscript(
  server: InferenceServer,
  pcm: Buffer,
  language: Language,
  signal: AbortSignal,
): Promise<string> {
  const request = createRequest(server, pcm, {
    language: getIsoLanguageCode(language),
    response_format: 'json',
  });
  const { text } = await requestJson(server, { ...request, signal }, transcriptSchema);
  return removeHallucinations(text, getDurationSeconds(pcm));
}

export async function requestDetection(
  server: InferenceServer,
  pcm: Buffer,
  signal: AbortSignal,
): Promise<Detection> {
  const request = createRequest(server, pcm, { response_format: 'verbose_json' });
  const response = await requestJson(server, { ...request, signal }, detectionSchema);
  return {
    // whisper-server returns a language name and probabilities. vLLM returns only a language code.
    probabilities: response.language_probabilities ?? { [response.language]: 1 },
    text: removeHallucinations(response.text, getDurationSeconds(pcm)),
  };
}
