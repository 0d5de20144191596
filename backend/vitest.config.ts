import { defineConfig } from 'vitest/config';

// Tests start real ffmpeg and Node processes, which can take seconds on a busy machine.
export default defineConfig({
  test: { testTimeout: 60_000, expect: { poll: { timeout: 30_000 } }, unstubEnvs: true },
});
