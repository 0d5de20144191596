export const MIN_AUDIO_SECONDS = 0.5;
export const MAX_AUDIO_SECONDS = 5 * 60;
export const MAX_AUDIO_BYTES = 20 * 1024 * 1024;

export const MAX_TYPED_TEXT_LENGTH = 1000;
/** Above the typing cap, because the transcript of a 60 s recording can exceed it. */
export const MAX_REQUEST_TEXT_LENGTH = 2000;
export const MAX_PREVIOUS_LINE_COUNT = 4;
export const MAX_TITLE_LINE_COUNT = 20;

export const REQUEST_TIMEOUT_MS = 20_000;
const UPLOAD_BYTES_PER_TIMEOUT = 100_000;
const MAX_VOICE_NOTE_TIMEOUT_MS = 5 * 60_000;

/** A voice note of the permitted size cannot upload within `REQUEST_TIMEOUT_MS` on a weak connection. */
export function getVoiceNoteTimeoutMs(byteCount: number): number {
  const timeoutCount = Math.max(1, Math.ceil(byteCount / UPLOAD_BYTES_PER_TIMEOUT));
  return Math.min(MAX_VOICE_NOTE_TIMEOUT_MS, timeoutCount * REQUEST_TIMEOUT_MS);
}
