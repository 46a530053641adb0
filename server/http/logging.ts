import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';

import type { Configuration } from '../configuration';

/** Writes one line per request, in place of Fastify's two. */
class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    reply.log.info(
      {
        req: request,
        res: reply,
        err: error ?? undefined,
        durationMs: Math.round(reply.elapsedTime),
      },
      'Request completed',
    );
  }
}

/**
 * The serializers are allowlists. The defaults would log client addresses, query strings and
 * driver fields such as `detail`, which quotes row values.
 */
export function createLoggingOptions(
  level: Configuration['logLevel'],
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logController: new RequestLogController(),
    logger: {
      level,
      serializers: {
        req: (request) => ({ method: request.method, route: request.routeOptions.url }),
        err: (error) => ({
          type: error.name,
          code: error.code,
          message: error.message,
          stack: error.stack ?? '',
        }),
      },
    },
  };
}
