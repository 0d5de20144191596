import { ApiError } from '../ApiError';
import { runFfmpeg } from './ffmpeg';

/** Encodes mono speech at a constant 32 kbit/s, from which a player computes the duration without a header. */
export async function encodeMp3(wav: Buffer, signal: AbortSignal): Promise<Buffer> {
  const mp3 = await runFfmpeg(
    [
      ...['-f', 'wav', '-i', 'pipe:0'],
      ...['-ac', '1', '-ar', '24000', '-c:a', 'libmp3lame', '-b:a', '32k'],
      // Halves the encoding time of LAME's default level.
      ...['-compression_level', '7'],
      ...['-id3v2_version', '0', '-f', 'mp3', '-flush_packets', '0', 'pipe:1'],
    ],
    // Under overload, a line that is already translated finishes before a new upload is decoded.
    { input: wav, priority: 1, signal },
  );
  if (!mp3?.length)
    throw new ApiError('upstream_error', 'The synthesis server returned no decodable WAV audio');
  return mp3;
}
