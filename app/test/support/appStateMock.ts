import { AppState, type AppStateStatus } from 'react-native';

type AppStateListener = (state: AppStateStatus) => void;

const changeListeners = new Set<AppStateListener>();

/** Replaces `AppState.addEventListener`, whose mock in React Native never calls a listener. */
export function addAppStateListener(eventName: string, listener: AppStateListener) {
  if (eventName === 'change') changeListeners.add(listener);
  return { remove: () => void changeListeners.delete(listener) };
}

export function emitAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  for (const listener of [...changeListeners]) listener(state);
}
