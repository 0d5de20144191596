import type { TitleRequest } from '@wakha/contract';

export interface TitleMaker {
  generateTitle: (request: TitleRequest, signal: AbortSignal) => Promise<string>;
}
