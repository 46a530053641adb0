import path from 'node:path';

import closeWithGrace from 'close-with-grace';

import { parseConfiguration, type Configuration } from './configuration';
import { createServer } from './create-server';
import { openPostgresRepository } from './database/postgres-repository';
import { DRAIN_TIMEOUT_MS } from './http/draining';
import { createSmtpMailer } from './mail/mailer';
import { finishRestore, readDeletedUserIds } from './maintenance/restore';

const SHUTDOWN_TIMEOUT_MS = DRAIN_TIMEOUT_MS + 5000;

async function startServer(configuration: Configuration): Promise<void> {
  const repository = await openPostgresRepository(configuration);
  const server = await createServer({
    configuration,
    repository,
    mailer: createSmtpMailer(configuration),
    clock: Date,
    webDirectory: path.join(__dirname, '../web'),
  });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ err, signal }) => {
    if (err) server.log.fatal({ err }, 'Uncaught error');
    server.log.info({ signal }, 'Shutting down');
    await server.close();
    await repository.close();
  });
  await server.listen({ host: configuration.host, port: configuration.port });
}

async function runFinishRestore(configuration: Configuration, logFiles: string[]): Promise<void> {
  const deletedUserIds = await readDeletedUserIds(logFiles);
  const repository = await openPostgresRepository(configuration);
  const deletedCount = await finishRestore(repository, deletedUserIds);
  await repository.close();
  console.log(
    'Changed the database generation and revoked all sessions. ' +
      `Deletions in the logs: ${deletedUserIds.length}. Accounts deleted again: ${deletedCount}.`,
  );
}

async function runCommand([command, ...operands]: string[]): Promise<void> {
  if (command === undefined) return startServer(parseConfiguration(process.env));
  if (command === 'finish-restore' && operands.length > 0) {
    return runFinishRestore(parseConfiguration(process.env), operands);
  }
  throw new Error('Usage: npm start [-- finish-restore <log file>...]');
}

runCommand(process.argv.slice(2)).catch((error: Error) => {
  console.error([error.message, (error.cause as Error | undefined)?.message].join('\n').trim());
  process.exit(1);
});
