import type { FastifyInstance } from 'fastify';

export function registerHealthRoute(server: FastifyInstance): void {
  server.get('/health', { logLevel: 'warn' }, () => ({ status: 'ok' }));
}
