import { readFileSync } from 'node:fs';

import cookie from '@fastify/cookie';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import { billingRoutes } from './billing/routes';
import type { ServerContext, ServerDependencies } from './context';
import { fileRoutes } from './files/routes';
import { appLinkRoutes } from './http/app-links';
import { registerDraining } from './http/draining';
import { handleClientError, handleError } from './http/error-handler';
import { createLoggingOptions } from './http/logging';
import { createRateLimiter } from './http/rate-limiter';
import { registerSecurity } from './http/security';
import { registerWebApp } from './http/web-app';
import { maintenanceJob } from './maintenance/job';
import { eventRoute } from './sync/event-route';
import { syncRoutes } from './sync/routes';

const PLUGINS = [
  authRoutes,
  accountRoutes,
  billingRoutes,
  syncRoutes,
  eventRoute,
  fileRoutes,
  appLinkRoutes,
  maintenanceJob,
];

const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
/** Permits a 20 MB upload at about 200 kbit/s. */
const REQUEST_TIMEOUT_MS = 15 * 60 * 1000;

/** Returns a server that is not yet listening. The caller owns and closes `dependencies`. */
export async function createServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { configuration, repository, webDirectory } = dependencies;
  const { tls, trustedProxies } = configuration;
  const context: ServerContext = {
    ...dependencies,
    rateLimiter: createRateLimiter(repository, configuration.rateLimitMultiplier),
  };

  const server: FastifyInstance = Fastify({
    ...(tls && {
      https: { cert: readFileSync(tls.certificateFile), key: readFileSync(tls.keyFile) },
    }),
    ...createLoggingOptions(configuration.logLevel),
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: handleError,
    clientErrorHandler: handleClientError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  // A cross-site form can send text/plain without a preflight request.
  server.removeContentTypeParser('text/plain');

  registerDraining(server);
  await registerSecurity(server, configuration);
  await server.register(cookie);
  await registerWebApp(server, webDirectory);

  server.get('/health', async () => {
    await repository.checkHealth();
    return { status: 'ok' };
  });
  for (const plugin of PLUGINS) await server.register(plugin, context);
  return server;
}
