import { randomUUID } from 'node:crypto';
import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

import { createEmailLink } from '../../server/auth/email-links';
import { openPostgresRepository } from '../../server/database/postgres-repository';
import { hashText } from '../../server/hashing';
import { createSmtpMailer } from '../../server/mail/mailer';
import { runMaintenance } from '../../server/maintenance/job';
import type { Repository } from '../../server/repository';
import { createDevConfiguration, createDevServer, setDevUrls } from './create-dev-server';
import { createTemporaryDatabase } from './databases';
import type { FaultControls } from './faults';
import { startInbox, type Inbox } from './inbox';
import { createMemoryRepository } from './memory/repository';
import type { StandInStore } from './store';
import { getSuccessBody, TestDevice } from './test-device';

const TEST_PASSWORD = 'correct horse battery';

export interface TestStackOptions {
  storage?: 'postgres' | 'memory';
  webDirectory?: string;
  /** Configuration as in .env.example. Rate limits are 1,000 times the production ones by default. */
  variables?: Record<string, string>;
  /** An inbox that the caller stops; without one the stack starts its own. */
  inbox?: Inbox;
}

export interface TestAccount {
  email: string;
  password: string;
  userId: string;
  /** The signed-in device that holds the account's plan. */
  device: TestDevice;
}

export interface TestStack extends FaultControls {
  url: string;
  databaseUrl: string | undefined;
  server: FastifyInstance;
  repository: Repository;
  inbox: Inbox;
  store: StandInStore;
  /** Moves the server's clock forward, then runs the purge job and checks the open sockets. */
  advanceClock(durationMs: number): Promise<void>;
  createDevice(): TestDevice;
  createAccount(plan?: 'trial' | 'subscription'): Promise<TestAccount>;
  stop(): Promise<void>;
}

/** Starts an isolated development server and SMTP inbox on ephemeral loopback ports. */
export async function startTestStack(options: TestStackOptions = {}): Promise<TestStack> {
  const database = options.storage === 'memory' ? undefined : await createTemporaryDatabase();
  const inbox = options.inbox ?? (await startInbox());
  const configuration = createDevConfiguration({
    SMTP_URL: inbox.smtpUrl,
    LOG_LEVEL: process.env.LOG_LEVEL ?? '',
    ...(database && { DATABASE_URL: database.url }),
    ...options.variables,
  });
  if (!process.env.LOG_LEVEL) configuration.logLevel = 'silent';
  const repository = database
    ? await openPostgresRepository(configuration)
    : createMemoryRepository();
  let clockOffsetMs = 0;
  const dependencies = {
    configuration,
    repository,
    mailer: createSmtpMailer(configuration),
    clock: { now: () => Date.now() + clockOffsetMs },
    webDirectory: options.webDirectory ?? null,
  };
  const { server, store, setFault } = await createDevServer(dependencies);
  await server.listen({ host: '127.0.0.1', port: 0 });
  const url = `http://127.0.0.1:${(server.server.address() as AddressInfo).port}`;
  setDevUrls(configuration, options.variables?.PUBLIC_URL ?? url, url);

  return {
    url,
    databaseUrl: database?.url,
    server,
    repository,
    inbox,
    store,
    setFault,
    async advanceClock(durationMs) {
      clockOffsetMs += durationMs;
      await runMaintenance(repository, dependencies.clock.now());
      repository.events.publish({ type: 'eventsMissed' });
    },
    createDevice: () => new TestDevice(url, inbox),
    async createAccount(plan = 'trial') {
      const device = new TestDevice(url, inbox);
      const email = `writer-${randomUUID().slice(0, 8)}@example.com`;
      await store.runAction(plan === 'trial' ? 'startTrial' : 'subscribe', device.customerId);
      const request = { email, challenge: hashText(device.verifier) };
      const { link, token } = createEmailLink('signIn', request, dependencies.clock.now());
      await repository.emailLinks.insert(link);
      const { user } = getSuccessBody(
        await device.requestSession('/auth/magic-link/verify', { token }),
      );
      getSuccessBody(
        await device.sendRequest('PUT', '/account/password', { password: TEST_PASSWORD }),
      );
      return { email, password: TEST_PASSWORD, userId: user.id, device };
    },
    async stop() {
      const closing = server.close();
      // A browser can hold a connection open, or open another, while the server closes.
      const timer = setInterval(() => server.server.closeAllConnections(), 20);
      await closing;
      clearInterval(timer);
      await repository.close();
      await Promise.all([database?.drop(), options.inbox ? undefined : inbox.stop()]);
    },
  };
}
