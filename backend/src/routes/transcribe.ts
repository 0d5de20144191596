import {
  getVoiceNoteTimeoutMs,
  REQUEST_TIMEOUT_MS,
  transcribeQuerySchema,
  transcribeResponseSchema,
} from '@wakha/contract';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import { createConcurrencyLimit } from '../concurrencyLimit';
import { runWithDeadline } from '../http/deadline';
import { assertUploadSize, processUpload } from '../http/upload';
import type { Transcriber } from '../transcription/Transcriber';

const MAX_CONCURRENT_UPLOADS = 256;
/** The app records at most 60 s at 32 kbit/s, which is 240 kB before container overhead. */
const MAX_MICROPHONE_RECORDING_BYTES = 300_000;

/** The request does not name its source, so an upload that could be a microphone recording gets that timeout. */
function getAppTimeoutMs(byteCount: number): number {
  return byteCount <= MAX_MICROPHONE_RECORDING_BYTES ? REQUEST_TIMEOUT_MS : getVoiceNoteTimeoutMs(byteCount);
}

export const registerTranscribeRoute: FastifyPluginCallbackZod<{ transcriber: Transcriber }> = (
  api,
  { transcriber },
  done,
) => {
  const runWithinUploadLimit = createConcurrencyLimit('upload', MAX_CONCURRENT_UPLOADS);
  // The format is identified by content, so the body is left unparsed whatever its content type.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', (_request, _payload, finishParsing) => finishParsing(null));

  const schema = { querystring: transcribeQuerySchema, response: { 200: transcribeResponseSchema } };
  api.post('/transcribe', { schema }, (request, reply) => {
    const { candidateLanguages } = request.query;
    const byteCount = Number(request.headers['content-length'] ?? 0);
    assertUploadSize(byteCount);

    function transcribeUpload(signal: AbortSignal) {
      return processUpload(request.raw, signal, (audioPath) =>
        transcriber.transcribeAudio({ audioPath, candidateLanguages }, signal),
      );
    }
    return runWithinUploadLimit(() =>
      runWithDeadline(transcribeUpload, { reply, appTimeoutMs: getAppTimeoutMs(byteCount) }),
    );
  });
  done();
};
