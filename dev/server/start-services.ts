import { openPostgresRepository } from '../../server/database/postgres-repository';
import { createSmtpMailer } from '../../server/mail/mailer';
import { createDevConfiguration, createDevServer, setDevUrls } from './create-dev-server';
import { ensureDevDatabase } from './databases';
import { startInbox } from './inbox';
import { createMemoryRepository } from './memory/repository';

export const API_PORT = Number(process.env.PORT ?? 3000);
const INBOX_PORT = Number(process.env.INBOX_PORT ?? 1080);

interface ServiceOptions {
  /** The interface on which the API listens. */
  host: string;
  apiUrl: string;
  appUrl: string;
  /** The origins from which a browser may call the API. */
  appOrigins: string[];
  webDirectory: string | null;
}

/** Starts the development API and the inbox, prints the addresses, and returns a stop function. */
export async function startDevServices(options: ServiceOptions): Promise<() => Promise<void>> {
  const { host, apiUrl, appUrl, appOrigins, webDirectory } = options;
  const inbox = await startInbox({ webPort: INBOX_PORT });
  const configuration = createDevConfiguration({ SMTP_URL: inbox.smtpUrl });
  setDevUrls(configuration, appUrl, apiUrl);

  const repository = await ensureDevDatabase().then(
    () => openPostgresRepository(configuration),
    (error: Error) => {
      console.warn(`${error.message}; accounts and synced data are kept in memory until exit.`);
      return createMemoryRepository();
    },
  );
  const mailer = createSmtpMailer(configuration);
  const { server } = await createDevServer(
    { configuration, repository, mailer, clock: Date, webDirectory },
    appOrigins,
  );
  await server.listen({ host, port: API_PORT });

  console.log(`
  App     ${appUrl}
  Demo    ${appUrl}/?demo
  API     ${apiUrl}
  Inbox   http://localhost:${INBOX_PORT}
`);

  return async () => {
    await server.close();
    await Promise.all([repository.close(), inbox.stop()]);
  };
}

export function exitWithError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
