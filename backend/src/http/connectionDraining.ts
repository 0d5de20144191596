import type { FastifyInstance } from 'fastify';

/** Without this, `server.close()` waits for the keep-alive timeout of each connection that had an active request. */
export function registerConnectionDraining(server: FastifyInstance): void {
  let isClosing = false;

  server.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
  server.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}
