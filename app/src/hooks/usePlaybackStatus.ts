import { useStore } from 'zustand';

import type { PlaybackState } from '../stores/transientStores';
import { useRuntime } from './useRuntime';

export function usePlaybackStatus(clipId: string | undefined): PlaybackState['status'] {
  return useStore(useRuntime().playbackStore, (state) => (state.clipId === clipId ? state.status : 'idle'));
}
