import { createStore } from 'zustand/vanilla';

import type { Session } from '../domain/conversation/session';
import type { PlaybackSpeed } from '../domain/models';
import type { PlaybackProgress, RecordingProgress } from '../services/Services';

export interface PlaybackState extends PlaybackProgress {
  clipId: string | null;
  status: 'idle' | 'loading' | 'playing';
  speed: PlaybackSpeed;
  isLooping: boolean;
  abortController: AbortController | null;
}

export const IDLE_PLAYBACK: PlaybackState = {
  clipId: null,
  status: 'idle',
  speed: 1,
  isLooping: false,
  abortController: null,
  positionSeconds: 0,
  durationSeconds: 0,
};

export function createTransientStores() {
  return {
    playbackStore: createStore(() => IDLE_PLAYBACK),
    // Separate from the conversation's store, so that level updates re-render only the meter.
    recordingStore: createStore<{ progress: RecordingProgress | null }>(() => ({ progress: null })),
    /** IDs of the lines and phrases that the user has switched to the other script. */
    scriptSwitchStore: createStore<Record<string, boolean>>(() => ({})),
    essentialsStore: createStore<{ savedCount: number | null }>(() => ({ savedCount: null })),
    /** Closed voice notes whose remaining segments are still being translated. */
    backgroundVoiceNotes: new Set<Session>(),
  };
}

export type TransientStores = ReturnType<typeof createTransientStores>;
