import { MAX_TITLE_LINE_COUNT } from '@wakha/contract';
import { expect, test } from 'vitest';

import { createChatResponse, readError, startTestBackend, TITLE_REQUEST } from '../support/testBackend';

test('returns the title from the chat model', async () => {
  const backend = await startTestBackend();
  backend.translationServer.setHandler(() => createChatResponse({ title: 'Finding the station' }));

  const response = await backend.sendJson('/title', TITLE_REQUEST);

  expect(await response.json()).toEqual({ title: 'Finding the station' });
});

test.each([0, MAX_TITLE_LINE_COUNT + 1])('rejects %i lines', async (lineCount) => {
  const backend = await startTestBackend();

  const response = await backend.sendJson('/title', { lines: Array(lineCount).fill('Hello'), lang: 'en' });

  expect(await readError(response)).toEqual({ status: 400, code: 'invalid_request' });
});
