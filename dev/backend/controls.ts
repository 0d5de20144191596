// The app's dev menu imports this file, so it must not import a Node module.
import { z } from 'zod';

export const devControlsSchema = z.object({
  /** Added to every adapter call. A value above the request deadline causes a real timeout. */
  delayMs: z.number().int().min(0).max(600_000),
  /** `silence` fails only transcription. The other failures apply to every adapter. */
  failure: z.enum(['none', 'error', 'refusal', 'timeout', 'silence']),
  /** Transcription with two candidate languages matches neither. */
  isLanguageUnknown: z.boolean(),
  /** The fake `Transcriber` returns the long speech instead of the dialogue. */
  isLongTranscript: z.boolean(),
});
export type DevControls = z.infer<typeof devControlsSchema>;

export const DEFAULT_DEV_CONTROLS: DevControls = {
  delayMs: 0,
  failure: 'none',
  isLanguageUnknown: false,
  isLongTranscript: false,
};
