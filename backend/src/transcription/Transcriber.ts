import type { Language, TranscribeResponse } from '@wakha/contract';

export interface TranscribeRequest {
  /** The uploaded file. It has no extension, and its content is untrusted. */
  audioPath: string;
  /** One language, or two to choose between. */
  candidateLanguages: readonly Language[];
}

export interface Transcriber {
  transcribeAudio: (request: TranscribeRequest, signal: AbortSignal) => Promise<TranscribeResponse>;
}
