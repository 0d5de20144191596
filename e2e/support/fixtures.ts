import { test as baseTest } from '@playwright/test';

import { BACKEND_PORT } from './ports';

interface Playback {
  playbackRate: number;
  preservesPitch: boolean;
}

declare global {
  function reportPlayback(playback: Playback): void;
}

/** Runs in the page. The app's audio elements are not in the document, so their events reach no ancestor. */
function observePlayback(): void {
  globalThis.Audio = class extends Audio {
    constructor(source?: string) {
      super(source);
      this.addEventListener('playing', () => {
        reportPlayback({ playbackRate: this.playbackRate, preservesPitch: this.preservesPitch });
      });
    }
  };
}

/** Opens a fresh install at the start of the scripted dialogue. `playbacks` lists the audio that has started. */
export const test = baseTest.extend<{ playbacks: Playback[] }>({
  playbacks: [
    async ({ page }, use) => {
      const playbacks: Playback[] = [];
      await page.exposeFunction('reportPlayback', (playback: Playback) => playbacks.push(playback));
      await page.addInitScript(observePlayback);
      await page.request.post(`http://localhost:${BACKEND_PORT}/dev/reset`);
      await page.goto('/');
      await use(playbacks);
    },
    { auto: true },
  ],
});
