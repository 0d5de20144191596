import { setTimeout } from 'node:timers/promises';

import type { Adapters } from '@wakha/backend/src/adapters';
import { ApiError } from '@wakha/backend/src/ApiError';

import type { DevState } from './devState';

const ERROR_CODE_BY_FAILURE = {
  error: 'upstream_error',
  refusal: 'overloaded',
  timeout: 'upstream_timeout',
} as const;

/** Applies the dev controls to fake and real adapters alike. */
export function applyControls(adapters: Adapters, state: DevState): Adapters {
  function controlCalls<Request, Result>(
    callAdapter: (request: Request, signal: AbortSignal) => Promise<Result>,
  ): typeof callAdapter {
    return async (request, signal) => {
      const { delayMs, failure } = state.controls;
      await setTimeout(delayMs, undefined, { signal });
      if (failure !== 'none' && failure !== 'silence') {
        throw new ApiError(ERROR_CODE_BY_FAILURE[failure], `The dev control \`failure\` is ${failure}`);
      }
      return callAdapter(request, signal);
    };
  }

  return {
    transcriber: {
      transcribeAudio: controlCalls(async (request, signal) => {
        const { failure, isLanguageUnknown } = state.controls;
        if (failure === 'silence') throw new ApiError('empty_audio', 'The dev control `failure` is silence');
        if (isLanguageUnknown && request.candidateLanguages.length > 1) return { text: '', lang: null };
        return adapters.transcriber.transcribeAudio(request, signal);
      }),
    },
    translator: { translateText: controlCalls(adapters.translator.translateText) },
    speaker: { synthesizeSpeech: controlCalls(adapters.speaker.synthesizeSpeech) },
    titleMaker: { generateTitle: controlCalls(adapters.titleMaker.generateTitle) },
  };
}
