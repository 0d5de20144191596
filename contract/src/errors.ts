import { z } from 'zod';

export const apiErrorCodeSchema = z.enum([
  'invalid_request',
  'not_found',
  'payload_too_large',
  'audio_too_long',
  'unsupported_audio',
  'empty_audio',
  'rate_limited',
  'internal_error',
  'upstream_error',
  'overloaded',
  'upstream_timeout',
]);
export type ApiErrorCode = z.infer<typeof apiErrorCodeSchema>;

export const errorResponseSchema = z.object({ code: apiErrorCodeSchema, message: z.string() });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
