import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getRemainingCount } from '../domain/usage';
import { useRuntime } from './useRuntime';

/** Midnight, a time-zone change, an expiry and the keyboard's counter emit no event. */
const POLL_INTERVAL_MS = 10_000;

/** `Infinity` for a subscriber. */
export function useRemainingCount(): number {
  const runtime = useRuntime();

  const subscribeToChanges = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromUsage = runtime.usageStore.subscribe(onChange);
      const unsubscribeFromEntitlement = runtime.entitlementStore.subscribe(onChange);
      const appStateSubscription = AppState.addEventListener('change', onChange);
      const interval = setInterval(onChange, POLL_INTERVAL_MS);
      return () => {
        unsubscribeFromUsage();
        unsubscribeFromEntitlement();
        appStateSubscription.remove();
        clearInterval(interval);
      };
    },
    [runtime],
  );

  return useSyncExternalStore(subscribeToChanges, () => getRemainingCount(runtime));
}
