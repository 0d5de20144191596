import { onTestFinished } from 'vitest';
import { z } from 'zod';

import {
  type MockInferenceServer,
  type MockResponse,
  startMockInferenceServer,
} from '../support/mockInferenceServer';

const chatBodySchema = z.object({
  messages: z.array(z.object({ role: z.string(), content: z.string() })),
  max_tokens: z.number(),
  temperature: z.number(),
});

/** An object `output` is serialized as the message content. */
export function createCompletion(output: object | string, finishReason = 'stop'): MockResponse {
  const content = typeof output === 'string' ? output : JSON.stringify(output);
  return { body: { choices: [{ finish_reason: finishReason, message: { role: 'assistant', content } }] } };
}

/** Answers successive requests with `responses`, and any further one with status 500. Closes after the test. */
export async function startChatServer(
  ...responses: (MockResponse | Promise<MockResponse>)[]
): Promise<MockInferenceServer> {
  const server = await startMockInferenceServer(() => responses.shift() ?? { status: 500, body: '' });
  onTestFinished(() => server.close());
  return server;
}

export function getChatBody(server: MockInferenceServer, requestIndex = 0): z.infer<typeof chatBodySchema> {
  return chatBodySchema.parse(server.requests[requestIndex]?.body);
}

/** Returns the JSON value of the request's last message. */
export function getChatInput(server: MockInferenceServer, requestIndex = 0): unknown {
  return JSON.parse(getChatBody(server, requestIndex).messages.at(-1)?.content ?? '');
}
