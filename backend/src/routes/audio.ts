import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { ApiError } from '../ApiError';
import type { AudioCache } from '../synthesis/audioCache';

export const registerAudioRoute: FastifyPluginCallbackZod<{ audioCache: AudioCache }> = (
  api,
  { audioCache },
  done,
) => {
  api.get('/audio/:id', { schema: { params: z.object({ id: z.string() }) } }, async (request, reply) => {
    // A synthesis in progress has its own deadline, which started before this request.
    const audio = await audioCache.getAudio(request.params.id);
    if (!audio) throw new ApiError('not_found', 'The audio ID is unknown or has expired');
    return reply.type('audio/mpeg').send(audio);
  });
  done();
};
