import { ConfigError, httpConfigSchema, loadEnvironment, parseEnvironment } from '@wakha/backend/src/config';

import { createConfiguredAdapters } from './configuredAdapters';
import { createDevServer } from './devServer';

async function main(): Promise<void> {
  const environment = loadEnvironment();
  const { port } = parseEnvironment(httpConfigSchema, environment);
  const realAdapters = createConfiguredAdapters(environment);
  const server = createDevServer(realAdapters);
  server.addHook('onError', (request, _reply, error, done) => {
    console.error(`${request.method} ${request.url} failed: ${error.message}`);
    done();
  });
  // Listens on every interface, so that a phone on the same network can connect.
  await server.listen({ host: '0.0.0.0', port });

  console.log(`Wakha dev backend: http://localhost:${port}
  Transcription  ${realAdapters.transcriber ? 'real' : 'stand-in: ignores the audio and follows a scripted souk dialogue'}
  Translation    ${realAdapters.translator ? 'real' : 'stand-in: knows that dialogue and the travel essentials'}
  Titles         ${realAdapters.titleMaker ? 'real' : 'stand-in: knows that dialogue'}
  Speech         ${realAdapters.speaker ? 'real' : 'stand-in: plays a sample clip'}
  To use a real inference server, set its address in .env (see .env.example).

Browser preview: http://localhost:8081
Phone: open a development build on this network; it connects to the same Metro server.`);
}

try {
  await main();
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exitCode = 1;
}
