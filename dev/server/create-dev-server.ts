import { randomBytes } from 'node:crypto';

import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

import { FILE_HASH_HEADER } from '../../contract/sync-protocol';
import { parseConfiguration, type Configuration } from '../../server/configuration';
import type { ServerDependencies } from '../../server/context';
import { createServer } from '../../server/create-server';
import { DEV_DATABASE_URL } from './databases';
import { registerFaults, type FaultControls } from './faults';
import { createStandInStore, type StandInStore } from './store';
import { storeRoutes } from './store-routes';

/** `variables` override the development defaults; see .env.example. */
export function createDevConfiguration(variables: Record<string, string> = {}): Configuration {
  return parseConfiguration({
    PUBLIC_URL: 'http://localhost:3000',
    DATABASE_URL: DEV_DATABASE_URL,
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'Softreturn <hello@softreturn.test>',
    LOG_LEVEL: 'warn',
    RATE_LIMIT_MULTIPLIER: '1000',
    STORE_WEBHOOK_SECRET: `whsec_${randomBytes(24).toString('base64')}`,
    PRO_LOCAL_PRICE: '9.99',
    PRO_EVERYWHERE_PRICE: '19.99',
    ...variables,
  });
}

/** Points emailed links at `appUrl`, and the store's pages at the stand-in store of `apiUrl`. */
export function setDevUrls(configuration: Configuration, appUrl: string, apiUrl: string): void {
  configuration.publicUrl = appUrl;
  configuration.products.purchaseUrl = `${apiUrl}/dev/store/checkout`;
  configuration.products.restoreUrl = `${apiUrl}/dev/store/restore`;
  configuration.products.manageUrl = `${apiUrl}/dev/store/manage`;
}

/** The production server with the stand-in store, fault injection and CORS for `appOrigins`. */
export async function createDevServer(
  dependencies: ServerDependencies,
  appOrigins: string[] = [],
): Promise<FaultControls & { server: FastifyInstance; store: StandInStore }> {
  const server = await createServer(dependencies);
  await server.register(cors, {
    origin: appOrigins,
    credentials: true,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: [FILE_HASH_HEADER, 'retry-after'],
    maxAge: 600,
  });
  const store = createStandInStore(server, dependencies);
  await server.register(storeRoutes, { store, prices: dependencies.configuration.products.prices });
  return { server, store, ...registerFaults(server) };
}
