import { getProUntilMs } from './entitlement';
import type { Runtime } from './runtime';
import { FREE_DAILY_LIMIT } from './usage';

/** Writes the system keyboard's configuration now and after each change of its inputs. */
export function syncKeyboardConfiguration(runtime: Runtime): void {
  const { services, installId, settingsStore, entitlementStore, usageStore } = runtime;

  function writeConfiguration() {
    const { userLang, targetVariety, darijaScript, onboarded } = settingsStore.getState();
    // Onboarding tells the user that text is uploaded, so the keyboard cannot translate before it ends.
    if (!onboarded) return;
    services.keyboardStorage.writeConfiguration({
      backendUrl: services.urls.backend,
      installId,
      userLang,
      targetVariety,
      darijaScript,
      dailyLimit: FREE_DAILY_LIMIT,
      proUntilMs: getProUntilMs(entitlementStore.getState()),
      appUsage: usageStore.getState(),
    });
  }

  writeConfiguration();
  settingsStore.subscribe(writeConfiguration);
  entitlementStore.subscribe(writeConfiguration);
  usageStore.subscribe(writeConfiguration);
}
