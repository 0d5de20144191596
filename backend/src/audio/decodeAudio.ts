import { MAX_AUDIO_SECONDS, MIN_AUDIO_SECONDS } from '@wakha/contract';

import { ApiError } from '../ApiError';
import { runFfmpeg } from './ffmpeg';
import { getDurationSeconds, SAMPLE_RATE } from './pcm';

// Uploads are untrusted. The list excludes playlist formats, which open other files and URLs.
const ALLOWED_DEMUXERS = 'mov,ogg,matroska,wav,mp3,aac,amr,caf,flac';

/** Decodes the first audio stream of an uploaded file to PCM, and enforces the duration limits. */
export async function decodeAudio(audioPath: string, signal: AbortSignal): Promise<Buffer> {
  const pcm = await runFfmpeg(
    [
      ...['-protocol_whitelist', 'file', '-format_whitelist', ALLOWED_DEMUXERS, '-i', audioPath],
      // A container's declared duration can be wrong, so decoding continues until just past the limit.
      ...['-map', '0:a:0', '-t', String(MAX_AUDIO_SECONDS + 1)],
      ...['-ac', '1', '-ar', String(SAMPLE_RATE), '-f', 's16le', '-flush_packets', '0', 'pipe:1'],
    ],
    { signal },
  );
  if (!pcm) {
    throw new ApiError(
      'unsupported_audio',
      `The body is not audio in one of these formats: ${ALLOWED_DEMUXERS}`,
    );
  }

  const durationSeconds = getDurationSeconds(pcm);
  // Rounding accepts the encoder padding of a recording that is exactly at the limit.
  if (Math.round(durationSeconds) > MAX_AUDIO_SECONDS) {
    throw new ApiError('audio_too_long', `Audio duration exceeds the limit of ${MAX_AUDIO_SECONDS} s`);
  }
  if (durationSeconds < MIN_AUDIO_SECONDS) {
    throw new ApiError(
      'empty_audio',
      `Audio duration ${durationSeconds.toFixed(2)} s is below the minimum of ${MIN_AUDIO_SECONDS} s`,
    );
  }
  return pcm;
}
