import cors from '@fastify/cors';
import type { Adapters } from '@wakha/backend/src/adapters';
import { createServer } from '@wakha/backend/src/server';

import { applyControls } from './controlledAdapters';
import { type DevControls, devControlsSchema } from './controls';
import { createDevState } from './devState';
import { createFakeAdapters } from './fakes';

/** Beyond the reach of browser tests, which all share one address. */
const RATE_LIMIT_PER_MINUTE = 1_000_000;

/** The production server with a fake for each adapter that `realAdapters` omits, plus CORS and the dev routes. */
export function createDevServer(realAdapters: Partial<Adapters> = {}): ReturnType<typeof createServer> {
  const state = createDevState();
  const adapters = applyControls({ ...createFakeAdapters(state), ...realAdapters }, state);
  const server = createServer(adapters, { rateLimitPerMinute: RATE_LIMIT_PER_MINUTE });
  server.register(cors, { methods: ['GET', 'POST', 'PUT'] });

  server.get('/dev/controls', () => state.controls);
  server.put<{ Body: Partial<DevControls> }>(
    '/dev/controls',
    { schema: { body: devControlsSchema.partial().strict() } },
    ({ body }) => {
      state.controls = { ...state.controls, ...body };
      return state.controls;
    },
  );
  server.post('/dev/reset', () => {
    Object.assign(state, createDevState());
    return state.controls;
  });
  return server;
}
