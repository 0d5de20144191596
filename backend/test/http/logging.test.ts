import { expect, test } from 'vitest';

import {
  DARIJA_TEXT,
  ENGLISH_TEXT,
  INSTALL_ID,
  startTestBackend,
  TRANSLATE_REQUEST,
} from '../support/testBackend';
import { startThrowingBackend } from '../support/throwingBackend';

test('logs a spoken line without its text, install ID or audio ID', async () => {
  const backend = await startTestBackend();

  await backend.uploadAudio('en');
  const { audioUrl } = await backend.translateText();
  await backend.sendRequest(audioUrl);

  const log = backend.logLines.join('');
  expect(log).toContain('/audio/:id');
  for (const privateValue of [ENGLISH_TEXT, DARIJA_TEXT.arabic, DARIJA_TEXT.latin, INSTALL_ID, audioUrl]) {
    expect(log).not.toContain(privateValue);
  }
});

test('logs an inference error without the response body', async () => {
  const backend = await startTestBackend();
  backend.translationServer.setHandler(() => ({
    status: 400,
    body: { error: `Bad input: ${ENGLISH_TEXT}` },
  }));

  await backend.sendJson('/translate', TRANSLATE_REQUEST);

  expect(backend.logLines.join('')).toContain('status 400');
  expect(backend.logLines.join('')).not.toContain(ENGLISH_TEXT);
});

test('logs the stack frames of an unexpected exception without its message', async () => {
  const backend = await startThrowingBackend(new SyntaxError(`Cannot parse:\n${ENGLISH_TEXT}`));

  await backend.sendJson('/translate', TRANSLATE_REQUEST);

  expect(backend.logLines.join('')).toContain('logging.test.ts');
  expect(backend.logLines.join('')).not.toContain(ENGLISH_TEXT);
});
