import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { ERROR_STATUS } from '../../contract/api-constants';

const API_ROUTE = /^\/(auth|account|billing|sync|files)\b/;

const faultSchema = z.object({
  /** `delay` and `dropResponse` act after the handler has run; the others prevent it from running. */
  mode: z.enum(['delay', 'dropRequest', 'dropResponse', 'refuse']),
  pathPrefix: z.string().default('/'),
  delayMs: z.int().min(0).max(120_000).default(3000),
  status: z.int().min(400).max(599).default(503),
  /** The number of requests to affect; unlimited when absent. */
  count: z.int().positive().optional(),
});
export type Fault = z.input<typeof faultSchema>;
type ActiveFault = z.output<typeof faultSchema>;

export interface FaultControls {
  /** Replaces the active fault; null clears it. */
  setFault(fault: Fault | null): void;
}

/** Delays, drops or refuses API requests. Pages, assets and /dev routes are never affected. */
export function registerFaults(server: FastifyInstance): FaultControls {
  let activeFault: ActiveFault | null = null;
  const faultByRequest = new WeakMap<FastifyRequest, ActiveFault>();

  function setFault(fault: Fault | null): void {
    activeFault = fault && faultSchema.parse(fault);
  }

  function takeFault({ url, routeOptions }: FastifyRequest): ActiveFault | undefined {
    const fault = activeFault;
    const isAppRequest = API_ROUTE.test(routeOptions.url ?? '') && url !== '/billing/events';
    if (!fault || !isAppRequest || !url.startsWith(fault.pathPrefix)) return undefined;
    if (fault.count !== undefined) {
      activeFault = fault.count > 1 ? { ...fault, count: fault.count - 1 } : null;
    }
    return fault;
  }

  server.addHook('onRequest', async (request, reply) => {
    const fault = takeFault(request);
    if (!fault) return;
    faultByRequest.set(request, fault);
    if (fault.mode === 'dropRequest') {
      reply.hijack();
      request.socket.destroy();
    } else if (fault.mode === 'refuse') {
      const [code = 'internal_error'] =
        Object.entries(ERROR_STATUS).find(([, status]) => status === fault.status) ?? [];
      await reply.status(fault.status).send({ code, message: 'Injected fault' });
    }
  });

  server.addHook('onSend', async (request) => {
    const fault = faultByRequest.get(request);
    if (fault?.mode === 'delay') await sleep(fault.delayMs, undefined, { ref: false });
    if (fault?.mode === 'dropResponse') request.socket.destroy();
  });

  server
    .withTypeProvider<ZodTypeProvider>()
    .put('/dev/faults', { schema: { body: faultSchema } }, async ({ body }, reply) => {
      setFault(body);
      return reply.status(204).send();
    })
    .delete('/dev/faults', async (_request, reply) => {
      setFault(null);
      return reply.status(204).send();
    });

  return { setFault };
}
