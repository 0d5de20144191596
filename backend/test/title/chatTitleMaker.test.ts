import type { TitleRequest } from '@wakha/contract';
import { expect, test } from 'vitest';

import type { InferenceServer } from '../../src/inference/inferenceServer';
import { createChatTitleMaker } from '../../src/title/chatTitleMaker';
import { withholdResponse } from '../support/mockInferenceServer';
import { createCompletion, getChatBody, getChatInput, startChatServer } from '../translation/mockChatServer';

const REQUEST: TitleRequest = { lines: ['Is this lamp copper?', 'Yes, made by hand.'], lang: 'en' };
const VALID_RESPONSE = createCompletion({ title: 'A copper lamp' });

function generateTitle(server: InferenceServer, request = REQUEST, signal = new AbortController().signal) {
  return createChatTitleMaker(server).generateTitle(request, signal);
}

test('returns the generated title', async () => {
  const server = await startChatServer(VALID_RESPONSE);

  expect(await generateTitle(server)).toBe('A copper lamp');
});

test('passes the lines as a JSON field', async () => {
  const server = await startChatServer(VALID_RESPONSE);

  await generateTitle(server);

  expect(getChatInput(server)).toEqual({ lines: REQUEST.lines });
});

test('sends only the first 200 characters of a line', async () => {
  const server = await startChatServer(VALID_RESPONSE);

  await generateTitle(server, { lines: ['a'.repeat(2000)], lang: 'en' });

  expect(getChatInput(server)).toEqual({ lines: ['a'.repeat(200)] });
});

test('asks for the title in the user language', async () => {
  const server = await startChatServer(createCompletion({ title: 'Een koperen lamp' }));

  await generateTitle(server, { ...REQUEST, lang: 'nl' });

  expect(getChatBody(server).messages[0]?.content).toContain('Write the title in Dutch');
});

test('accepts Arabic script for a Gulf Arabic user', async () => {
  const server = await startChatServer(createCompletion({ title: 'فانوس نحاس' }));

  expect(await generateTitle(server, { ...REQUEST, lang: 'ar-gulf' })).toBe('فانوس نحاس');
});

test('removes quotation marks, line breaks and the final period', async () => {
  const server = await startChatServer(createCompletion({ title: ' "A copper\nlamp." ' }));

  expect(await generateTitle(server)).toBe('A copper lamp');
});

test('replaces invalid output with a valid retry', async () => {
  const server = await startChatServer(createCompletion('Here is a title'), VALID_RESPONSE);

  expect(await generateTitle(server)).toBe('A copper lamp');
});

test.each([
  ['truncated output', createCompletion('{"title": "A', 'length')],
  ['an empty title', createCompletion({ title: '""' })],
  ['a title above 60 characters', createCompletion({ title: 'a'.repeat(61) })],
  ['a title in the wrong script', createCompletion({ title: 'فانوس نحاس' })],
])('%s is upstream_error after one retry', async (_description, response) => {
  const server = await startChatServer(response, response, VALID_RESPONSE);

  await expect(generateTitle(server)).rejects.toMatchObject({ code: 'upstream_error' });
});

test('an error status is upstream_error without a retry', async () => {
  const server = await startChatServer({ status: 500, body: '' }, VALID_RESPONSE);

  await expect(generateTitle(server)).rejects.toMatchObject({ code: 'upstream_error' });
});

test('a slow server rejects with the reason of the timeout signal', async () => {
  const server = await startChatServer(withholdResponse());

  await expect(generateTitle(server, REQUEST, AbortSignal.timeout(20))).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});
