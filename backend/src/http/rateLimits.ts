import rateLimit from '@fastify/rate-limit';
import { INSTALL_ID_HEADER } from '@wakha/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { ApiError } from '../ApiError';

/** A hotel or a mobile carrier puts many installs behind one address. */
export const ADDRESS_LIMIT_MULTIPLIER = 20;

const installIdSchema = z.guid().toLowerCase();

function getInstallId(request: FastifyRequest): string {
  const result = installIdSchema.safeParse(request.headers[INSTALL_ID_HEADER]);
  if (!result.success) throw new ApiError('invalid_request', `Header ${INSTALL_ID_HEADER} must be a UUID`);
  return result.data;
}

/** Requires an install ID on every route of `api`, and limits requests by install ID and by client address. */
export async function registerRateLimits(api: FastifyInstance, limitPerMinute: number): Promise<void> {
  await api.register(rateLimit, { global: false, timeWindow: '1 minute' });
  // The install is checked first, so that its rejected requests do not consume the quota of its address.
  const limiters = {
    'install ID': api.createRateLimit({ max: limitPerMinute, keyGenerator: getInstallId }),
    address: api.createRateLimit({ max: limitPerMinute * ADDRESS_LIMIT_MULTIPLIER }),
  };

  api.addHook('preParsing', async (request, reply) => {
    for (const [scope, countRequest] of Object.entries(limiters)) {
      const limit = await countRequest(request);
      if (!limit.isAllowed && limit.isExceeded) {
        reply.header('retry-after', limit.ttlInSeconds);
        throw new ApiError('rate_limited', `This ${scope} exceeded ${limit.max} requests per minute`);
      }
    }
  });
}
