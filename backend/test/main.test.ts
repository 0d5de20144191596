import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';

import type { Environment } from '../src/config';
import { SPEECH_WAV } from './support/audioSamples';
import { withholdResponse } from './support/mockInferenceServer';
import { createClient, DARIJA_TEXT, startInferenceServers, SYNTHESIZE_REQUEST } from './support/testBackend';

function startBackendProcess(environment: Environment) {
  const subprocess = execa(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: new URL('..', import.meta.url),
    env: { HOST: '127.0.0.1', PORT: '0', ...environment },
    reject: false,
  });
  onTestFinished(() => void subprocess.kill('SIGKILL'));
  let output = '';
  subprocess.stdout.on('data', (chunk: Buffer) => (output += chunk.toString()));

  async function waitForOutput(pattern: RegExp): Promise<string> {
    await expect.poll(() => output).toMatch(pattern);
    return String(pattern.exec(output));
  }

  async function connectClient() {
    return createClient(await waitForOutput(/http:\/\/127\.0\.0\.1:\d+/));
  }
  return { subprocess, waitForOutput, connectClient };
}

test('exits with status 1 and names a missing variable', async () => {
  const { environment } = await startInferenceServers();

  const { exitCode, stderr } = await startBackendProcess({ ...environment, SYNTHESIS_URL: '' }).subprocess;

  expect(exitCode).toBe(1);
  expect(stderr).toContain('SYNTHESIS_URL is missing');
});

test('completes a request in progress after SIGTERM and exits with status 0', async () => {
  const { servers, environment } = await startInferenceServers();
  const { subprocess, waitForOutput, connectClient } = startBackendProcess(environment);
  const client = await connectClient();
  servers.synthesisServer.setHandler(async () => {
    subprocess.kill('SIGTERM');
    await waitForOutput(/Shutting down/);
    return { body: SPEECH_WAV };
  });

  const response = await client.sendJson('/synthesize', SYNTHESIZE_REQUEST);

  expect(response.status).toBe(200);
  expect((await subprocess).exitCode).toBe(0);
});

test('keeps serving after a synthesis that fails once /translate has answered', async () => {
  const { servers, environment } = await startInferenceServers();
  const { waitForOutput, connectClient } = startBackendProcess(environment);
  const client = await connectClient();
  servers.synthesisServer.setHandler(withholdResponse);
  await client.translateText();

  await servers.synthesisServer.close();
  await waitForOutput(/Background synthesis failed/);

  expect(await client.translateText()).toMatchObject(DARIJA_TEXT);
});
