import { titleRequestSchema, titleResponseSchema } from '@wakha/contract';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import { runWithDeadline } from '../http/deadline';
import type { TitleMaker } from '../title/TitleMaker';

export const registerTitleRoute: FastifyPluginCallbackZod<{ titleMaker: TitleMaker }> = (
  api,
  { titleMaker },
  done,
) => {
  const schema = { body: titleRequestSchema, response: { 200: titleResponseSchema } };
  api.post('/title', { schema }, async ({ body }, reply) => {
    const title = await runWithDeadline((signal) => titleMaker.generateTitle(body, signal), { reply });
    return { title };
  });
  done();
};
