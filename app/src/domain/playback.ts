import type { PlaybackProgress } from '../services/Services';
import { IDLE_PLAYBACK } from '../stores/transientStores';
import { waitForDelay } from './abortSignals';
import { type AudioClip, ensureAudioFile } from './audioClips';
import type { PlaybackSpeed } from './models';
import type { Runtime } from './runtime';

const LOOP_GAP_MS = 1000;

/** The file exists, but the device cannot play it. */
export class PlaybackError extends Error {}

/** The system has taken the audio output, such as for a call. It ends a loop and is not reported to the user. */
export class PlaybackInterruptedError extends Error {}

export interface PlaybackOptions {
  speed?: PlaybackSpeed;
  isLooping?: boolean;
}

export function stopPlayback({ playbackStore }: Runtime): void {
  playbackStore.getState().abortController?.abort();
  playbackStore.setState(IDLE_PLAYBACK);
}

/** Replaces any current playback, downloading the clip first if needed. Failures go to `onError`. */
export async function playClip(
  runtime: Runtime,
  clip: AudioClip,
  options: PlaybackOptions = {},
): Promise<void> {
  const { playbackStore, recordingStore, settingsStore, listeners } = runtime;
  // Playback would be recorded, and on iOS its audio session would stop the recorder.
  if (recordingStore.getState().progress) return;

  stopPlayback(runtime);
  const { speed = settingsStore.getState().defaultSpeed, isLooping = false } = options;
  const abortController = new AbortController();
  const { signal } = abortController;
  playbackStore.setState({ clipId: clip.id, status: 'loading', speed, isLooping, abortController });
  try {
    await ensureAudioFile(runtime, clip);
    await playWhileLooping(runtime, clip.path, speed, signal);
  } catch (error) {
    if (!signal.aborted) listeners.onError(error);
  }
  if (!signal.aborted) playbackStore.setState(IDLE_PLAYBACK);
}

async function playWhileLooping(runtime: Runtime, path: string, speed: PlaybackSpeed, signal: AbortSignal) {
  const { playbackStore, services } = runtime;
  const uri = await services.audioFiles.getUri(path);
  const onProgress = (progress: PlaybackProgress) => playbackStore.setState(progress);

  while (!signal.aborted) {
    playbackStore.setState({ status: 'playing' });
    try {
      await services.player.playFile(uri, { speed, signal, onProgress });
    } catch (cause) {
      if (cause instanceof PlaybackInterruptedError) return;
      throw new PlaybackError(`Playback of ${path} failed`, { cause });
    }
    if (playbackStore.getState().isLooping) await waitForDelay(LOOP_GAP_MS, signal);
    // Read again: the user can turn Loop off during the gap.
    if (!playbackStore.getState().isLooping) return;
  }
}
