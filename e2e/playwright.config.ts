import { defineConfig } from '@playwright/test';

import { APP_PORT, BACKEND_PORT } from './support/ports';

export default defineConfig({
  // The backend holds one position in the scripted dialogue.
  workers: 1,
  // The first check also waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    permissions: ['microphone'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
      args: ['--use-fake-device-for-media-stream'],
    },
  },
  webServer: [
    { command: 'node --import tsx support/backendServer.ts', port: BACKEND_PORT },
    {
      command: `npm start -w dev/app -- --port ${APP_PORT}`,
      cwd: '..',
      port: APP_PORT,
      timeout: 120_000,
      env: { CI: 'true', EXPO_UNSTABLE_HEADLESS: '1', EXPO_PUBLIC_DEV_BACKEND_PORT: String(BACKEND_PORT) },
    },
  ],
});
