import { synthesizeRequestSchema } from '@wakha/contract';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import { runWithDeadline } from '../http/deadline';
import type { Speaker } from '../synthesis/Speaker';

export const registerSynthesizeRoute: FastifyPluginCallbackZod<{ speaker: Speaker }> = (
  api,
  { speaker },
  done,
) => {
  api.post('/synthesize', { schema: { body: synthesizeRequestSchema } }, async ({ body }, reply) => {
    const audio = await runWithDeadline((signal) => speaker.synthesizeSpeech(body, signal), { reply });
    return reply.type('audio/mpeg').send(audio);
  });
  done();
};
