import { createDevServer } from '../../dev/backend/devServer';
import { BACKEND_PORT } from './ports';

// The checks follow the scripted dialogue, so this server ignores any inference address in .env.
await createDevServer().listen({ port: BACKEND_PORT });
