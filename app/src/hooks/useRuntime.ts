import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Runtime } from '../domain/runtime';
import type { Settings } from '../stores/persistedStores';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside a RuntimeContext provider');
  return runtime;
}

export function useSettings(): Settings {
  return useStore(useRuntime().settingsStore);
}
