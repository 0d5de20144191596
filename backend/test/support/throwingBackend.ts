import { createDevState } from '../../../dev/backend/devState';
import { createFakeAdapters } from '../../../dev/backend/fakes';
import { createServer } from '../../src/server';
import { startListening } from './testBackend';

/** Starts the production server with a `Translator` that throws `error`, as a programming error would. */
export async function startThrowingBackend(error: Error) {
  const logLines: string[] = [];
  const server = createServer(
    { ...createFakeAdapters(createDevState()), translator: { translateText: () => Promise.reject(error) } },
    { logStream: { write: (line) => logLines.push(line) } },
  );
  return { ...(await startListening(server)), logLines };
}
