import { requireNativeModule } from 'expo';
import { z } from 'zod';

import type { KeyboardStorage } from './KeyboardStorage';

/** Implemented in modules/keyboard. Both values are JSON documents. */
interface KeyboardStorageModule {
  writeConfiguration: (configurationJson: string) => void;
  readUsage: () => string | null;
}

const usageSchema = z.object({ date: z.iso.date(), translationsUsed: z.int().nonnegative() });

function getNativeModule(): KeyboardStorageModule {
  return requireNativeModule<KeyboardStorageModule>('KeyboardStorage');
}

export const deviceKeyboardStorage: KeyboardStorage = {
  writeConfiguration(configuration) {
    getNativeModule().writeConfiguration(JSON.stringify(configuration));
  },

  readUsage() {
    const usageJson = getNativeModule().readUsage();
    return usageJson ? usageSchema.parse(JSON.parse(usageJson)) : null;
  },
};
