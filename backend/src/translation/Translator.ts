import type { TranslateRequest, Translation } from '@wakha/contract';

export interface Translator {
  translateText: (request: TranslateRequest, signal: AbortSignal) => Promise<Translation>;
}
