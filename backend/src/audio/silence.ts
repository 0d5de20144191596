import { BYTES_PER_SAMPLE, BYTES_PER_SECOND } from './pcm';

const FULL_SCALE_AMPLITUDE = 32_768;

const LEVEL_FRAME_BYTES = 0.05 * BYTES_PER_SECOND;
/** One syllable spans at least this many frames. A tap on the phone spans fewer. */
const MIN_SPEECH_FRAME_COUNT = 3;
const INAUDIBLE_LEVEL_DBFS = -65;
const MAX_ROOM_NOISE_LEVEL_DBFS = -40;
const MIN_SPEECH_RANGE_DB = 6;

const PAUSE_FRAME_BYTES = 0.2 * BYTES_PER_SECOND;
const MIN_SEGMENT_BYTES = 20 * BYTES_PER_SECOND;
/** The length of Whisper's input window. */
const MAX_SEGMENT_BYTES = 30 * BYTES_PER_SECOND;

/** Returns the RMS level in dBFS of each complete frame. */
function getFrameLevels(pcm: Buffer, frameBytes: number): number[] {
  const levels: number[] = [];
  for (let frameStart = 0; frameStart + frameBytes <= pcm.length; frameStart += frameBytes) {
    let sumOfSquares = 0;
    for (let offset = frameStart; offset < frameStart + frameBytes; offset += BYTES_PER_SAMPLE) {
      const amplitude = pcm.readInt16LE(offset) / FULL_SCALE_AMPLITUDE;
      sumOfSquares += amplitude * amplitude;
    }
    levels.push(10 * Math.log10(sumOfSquares / (frameBytes / BYTES_PER_SAMPLE)));
  }
  return levels;
}

/** True for inaudible audio and for steady room noise. Quiet speech differs from noise by its varying level. */
export function isSilent(pcm: Buffer): boolean {
  const descendingLevels = getFrameLevels(pcm, LEVEL_FRAME_BYTES).sort((first, second) => second - first);
  const peakLevel = descendingLevels[MIN_SPEECH_FRAME_COUNT - 1] ?? -Infinity;
  const noiseLevel = descendingLevels[Math.floor(descendingLevels.length * 0.8)] ?? -Infinity;

  if (peakLevel < INAUDIBLE_LEVEL_DBFS) return true;
  return peakLevel < MAX_ROOM_NOISE_LEVEL_DBFS && peakLevel - noiseLevel < MIN_SPEECH_RANGE_DB;
}

/** Splits `pcm` into consecutive segments of at most 30 s, each ending at its quietest point after 20 s. */
export function splitAtSilences(pcm: Buffer): Buffer[] {
  if (pcm.length <= MAX_SEGMENT_BYTES) return [pcm];

  const levels = getFrameLevels(pcm.subarray(MIN_SEGMENT_BYTES, MAX_SEGMENT_BYTES), PAUSE_FRAME_BYTES);
  const quietestFrameIndex = levels.lastIndexOf(Math.min(...levels));
  const splitOffset = MIN_SEGMENT_BYTES + (quietestFrameIndex + 0.5) * PAUSE_FRAME_BYTES;
  return [pcm.subarray(0, splitOffset), ...splitAtSilences(pcm.subarray(splitOffset))];
}
