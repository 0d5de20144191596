import { type Database, observeWrites } from '../database/Database';
import { migrateDatabase } from '../database/migrations';
import { type BackendClient, createBackendClient } from '../services/backendClient';
import type { Services } from '../services/Services';
import { loadPersistedStores, type PersistedStores } from '../stores/persistedStores';
import { createTransientStores, type TransientStores } from '../stores/transientStores';
import { trackEntitlement } from './entitlement';
import { syncKeyboardConfiguration } from './keyboardSync';
import { recoverStoredData } from './recovery';

/** How domain code, which knows no screens, reaches the interface. */
export interface RuntimeListeners {
  onLimitReached: () => void;
  onDatabaseWrite: () => void;
  /** A failure of background work that the user has to know about. */
  onError: (error: unknown) => void;
}

/** The state of one app launch. Domain functions take it as their first parameter. */
export interface Runtime extends PersistedStores, TransientStores {
  services: Services;
  listeners: RuntimeListeners;
  database: Database;
  backend: BackendClient;
  /** Translations in progress, which count toward the daily limit. */
  reservations: Set<symbol>;
  /** Audio downloads in progress, by destination path. */
  downloads: Map<string, Promise<void>>;
}

export async function createRuntime(services: Services, listeners: RuntimeListeners): Promise<Runtime> {
  const [database, persistedStores] = await Promise.all([
    services.openDatabase(),
    loadPersistedStores(services),
  ]);
  await migrateDatabase(database);

  const runtime: Runtime = {
    ...persistedStores,
    ...createTransientStores(),
    services,
    listeners,
    database: observeWrites(database, listeners.onDatabaseWrite),
    backend: createBackendClient({
      baseUrl: services.urls.backend,
      installId: persistedStores.installId,
      isOnline: services.network.isOnline,
    }),
    reservations: new Set(),
    downloads: new Map(),
  };

  // Saved phrases must stay usable when recovery cannot write, such as on a full disk.
  await recoverStoredData(runtime).catch(console.warn);
  trackEntitlement(runtime);
  syncKeyboardConfiguration(runtime);
  return runtime;
}
