import type { FastifyInstance } from 'fastify';

export const DRAIN_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 50;

/**
 * On `close`, ends each connection after its request in progress. Node closes only those that are
 * idle at the start, and would wait for the keep-alive timeout of the others.
 */
export function registerDraining(server: FastifyInstance): void {
  let timer: ReturnType<typeof setInterval> | undefined;
  server.addHook('preClose', async () => {
    const deadline = performance.now() + DRAIN_TIMEOUT_MS;
    timer = setInterval(() => {
      if (performance.now() < deadline) server.server.closeIdleConnections();
      else server.server.closeAllConnections();
    }, POLL_INTERVAL_MS);
  });
  server.addHook('onClose', async () => clearInterval(timer));
}
