import type { UserLanguage } from '@wakha/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import type { LanguagePair, PlaybackSpeed, Script } from '../domain/models';
import { applyUserLanguage } from '../domain/languagePair';
import type { StoreEntitlement } from '../services/billing/Billing';
import type { Services } from '../services/Services';

export interface Settings extends LanguagePair {
  darijaScript: Script;
  defaultSpeed: PlaybackSpeed;
  locationTagging: boolean;
  onboarded: boolean;
  /** The user language in which all travel essentials were last saved. */
  essentialsLanguage: UserLanguage | null;
}

export interface Usage {
  /** The local day, as YYYY-MM-DD. */
  date: string;
  translationsUsed: number;
}

export interface Entitlement extends StoreEntitlement {
  lastCheckedAt: string | null;
}

const STORE_VERSION = 1;

const DEFAULT_SETTINGS: Settings = {
  userLang: 'en',
  targetVariety: 'ar-MA',
  darijaScript: 'latin',
  defaultSpeed: 1,
  locationTagging: false,
  onboarded: false,
  essentialsLanguage: null,
};

async function loadStore<State>(
  storage: StateStorage,
  name: string,
  initialState: State,
): Promise<StoreApi<State>> {
  let hydrationError: unknown;
  const store = createStore<State>()(
    persist(() => initialState, {
      name,
      version: STORE_VERSION,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      onRehydrateStorage: () => (_state, error) => {
        hydrationError = error;
      },
    }),
  );
  await store.persist.rehydrate();
  // After a failed read, `initialState` would overwrite a value that is intact. Invalid JSON cannot be recovered.
  if (hydrationError && !(hydrationError instanceof SyntaxError)) {
    throw new Error(`Reading the store "${name}" failed`, { cause: hydrationError });
  }
  return store;
}

export async function loadPersistedStores({ keyValueStorage: storage, system }: Services) {
  const [settingsStore, usageStore, entitlementStore, pendingShareStore, installationStore] =
    await Promise.all([
      loadStore(storage, 'settings', applyUserLanguage(DEFAULT_SETTINGS, system.getDeviceLanguage())),
      loadStore<Usage>(storage, 'usage', { date: '', translationsUsed: 0 }),
      loadStore<Entitlement>(storage, 'entitlement', {
        isPro: false,
        productId: null,
        expiresAt: null,
        lastCheckedAt: null,
      }),
      loadStore<{ audioPaths: string[] }>(storage, 'pendingShares', { audioPaths: [] }),
      loadStore(storage, 'installation', { installId: '' }),
    ]);
  if (!installationStore.getState().installId) installationStore.setState({ installId: system.createUuid() });

  return {
    settingsStore,
    usageStore,
    entitlementStore,
    pendingShareStore,
    installId: installationStore.getState().installId,
  };
}

export type PersistedStores = Awaited<ReturnType<typeof loadPersistedStores>>;
