import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Timestamp } from '../contract/records';
import type { Configuration } from './configuration';
import type { RateLimiter } from './http/rate-limiter';
import type { Mailer } from './mail/mailer';
import type { Repository } from './repository';

export interface ServerDependencies {
  configuration: Configuration;
  repository: Repository;
  mailer: Mailer;
  clock: { now(): Timestamp };
  /** The directory of the web build, or null to serve only the API. */
  webDirectory: string | null;
}

export interface ServerContext extends ServerDependencies {
  rateLimiter: RateLimiter;
}

export type ServerPlugin = FastifyPluginAsyncZod<ServerContext>;
