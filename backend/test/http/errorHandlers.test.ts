import { INSTALL_ID_HEADER } from '@wakha/contract';
import { expect, test } from 'vitest';

import { startThrowingBackend } from '../support/throwingBackend';
import { INSTALL_ID, readError, startTestBackend, TRANSLATE_REQUEST } from '../support/testBackend';

test('reports an unknown path as not_found', async () => {
  const backend = await startTestBackend();

  const response = await backend.sendRequest('/unknown');

  expect(await readError(response)).toEqual({ status: 404, code: 'not_found' });
});

test.each([
  ['malformed JSON', '/translate', { body: '{"text": ' }],
  ['a body of another content type', '/translate', { headers: { 'content-type': 'application/xml' } }],
  ['a malformed path', '/translate%zz', {}],
])('reports %s as invalid_request', async (_description, path, options) => {
  const backend = await startTestBackend();

  const response = await backend.sendJson(path, TRANSLATE_REQUEST, options);

  expect(await readError(response)).toEqual({ status: 400, code: 'invalid_request' });
});

test('reports an oversized JSON body as payload_too_large', async () => {
  const { server } = await startTestBackend();

  const response = await server.inject({
    method: 'POST',
    url: '/translate',
    headers: { [INSTALL_ID_HEADER]: INSTALL_ID },
    body: { text: 'a'.repeat(2_000_000) },
  });

  expect(response.json()).toMatchObject({ code: 'payload_too_large' });
});

test('reports an unexpected exception as internal_error without its message', async () => {
  const backend = await startThrowingBackend(new TypeError('Internal detail'));

  const response = await backend.sendJson('/translate', TRANSLATE_REQUEST);

  expect(response.status).toBe(500);
  expect(await response.json()).toEqual({ code: 'internal_error', message: 'Unexpected exception' });
});
