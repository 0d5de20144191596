import type { SynthesizeRequest } from '@wakha/contract';

import { BackendError } from '../services/backendClient';
import type { Line, Phrase } from './models';
import type { Runtime } from './runtime';

export interface AudioClip {
  /** The ID of the line or phrase that the clip belongs to. */
  id: string;
  path: string;
  /** What to synthesize when the file is missing. A voice note's original has none. */
  speech?: SynthesizeRequest;
  /** Audio that the backend is already synthesizing. */
  audioUrl?: string;
}

export function createAudioPath(id: string): string {
  return `audio/${id}.mp3`;
}

export function getLineClip(line: Line): AudioClip {
  return {
    id: line.id,
    path: line.audioPath ?? createAudioPath(line.id),
    speech: { text: line.targetTextArabic ?? line.targetTextLatin ?? '', lang: line.targetLang },
  };
}

export function getPhraseClip(phrase: Phrase): AudioClip {
  return {
    id: phrase.id,
    path: phrase.audioPath,
    speech: { text: phrase.targetTextArabic, lang: phrase.targetLang },
  };
}

async function fetchAudio({ backend }: Runtime, speech: SynthesizeRequest, audioUrl: string | undefined) {
  if (!audioUrl) return backend.synthesizeSpeech(speech);
  try {
    return await backend.downloadAudio(audioUrl);
  } catch (error) {
    // The audio has expired, or another backend replica holds it.
    if (error instanceof BackendError && error.code === 'not_found') return backend.synthesizeSpeech(speech);
    throw error;
  }
}

async function downloadMissingFile(runtime: Runtime, { path, speech, audioUrl }: AudioClip): Promise<void> {
  const { audioFiles } = runtime.services;
  if (!speech || (await audioFiles.hasFile(path))) return;
  await audioFiles.writeFile(path, await fetchAudio(runtime, speech, audioUrl));
}

/** Resolves once the clip's file is complete on disk. Concurrent calls for one path share a download. */
export function ensureAudioFile(runtime: Runtime, clip: AudioClip): Promise<void> {
  const download =
    runtime.downloads.get(clip.path) ??
    downloadMissingFile(runtime, clip).finally(() => runtime.downloads.delete(clip.path));
  runtime.downloads.set(clip.path, download);
  return download;
}
