import { REQUEST_TIMEOUT_MS } from '@wakha/contract';
import closeWithGrace from 'close-with-grace';

import { createAdapters } from './adapters';
import { ConfigError, loadEnvironment, readConfig } from './config';
import { createServer } from './server';

async function main(): Promise<void> {
  const config = readConfig(loadEnvironment());
  const server = createServer(createAdapters(config), {
    trustProxy: config.trustProxy,
    rateLimitPerMinute: config.rateLimitPerMinute,
    logStream: process.stdout,
  });
  await server.listen({ host: config.host, port: config.port });

  closeWithGrace({ delay: REQUEST_TIMEOUT_MS, logger: server.log }, async ({ err, signal }) => {
    if (err) server.log.fatal({ err }, 'Uncaught exception');
    server.log.info({ signal }, 'Shutting down');
    await server.close();
  });
}

try {
  await main();
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exitCode = 1;
}
