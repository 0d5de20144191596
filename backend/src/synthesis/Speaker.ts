import type { SynthesizeRequest } from '@wakha/contract';

export interface Speaker {
  /** Returns an MP3 file. */
  synthesizeSpeech: (request: SynthesizeRequest, signal: AbortSignal) => Promise<Buffer>;
}
