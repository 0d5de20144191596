import { expect, test } from 'vitest';

import { startTestBackend } from '../support/testBackend';

test('answers without an install ID', async () => {
  const backend = await startTestBackend();

  const response = await fetch(`${backend.baseUrl}/health`);

  expect(response.status).toBe(200);
});
