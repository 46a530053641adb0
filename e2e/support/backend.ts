import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTemporaryDatabase } from '../../dev/server/databases';
import { startInbox } from '../../dev/server/inbox';
import { findFreePort, spawnServer } from '../../dev/server/spawn-server';
import { startTestStack, type TestStack, type TestStackOptions } from '../../dev/server/test-stack';

export type Backend = TestStack;

function getBuildDirectory(name: string, command: string) {
  const directory = path.join(__dirname, '../../dist', name);
  if (!existsSync(directory)) throw new Error(`dist/${name} is missing; run "${command}"`);
  return directory;
}

/** Serves dist/dev and the development API, on a database and an inbox of their own. */
export function startBackend(options: TestStackOptions = {}): Promise<Backend> {
  return startTestStack({
    webDirectory: getBuildDirectory('dev', 'npm run build:dev'),
    ...options,
  });
}

/** Runs what `npm start` runs, over TLS. The certificate is self-signed: set `ignoreHTTPSErrors`. */
export async function startProductionBackend(variables: Record<string, string> = {}) {
  getBuildDirectory('server', 'npm run build');
  const database = await createTemporaryDatabase();
  const inbox = await startInbox();
  const directory = await mkdtemp(path.join(tmpdir(), 'softreturn-tls-'));
  const opensslArguments =
    'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost -keyout key.pem -out cert.pem';
  execFileSync('openssl', opensslArguments.split(' '), { cwd: directory, stdio: 'pipe' });

  const port = await findFreePort();
  const url = `https://localhost:${port}`;
  const server = await spawnServer('build', {
    PORT: String(port),
    PUBLIC_URL: url,
    DATABASE_URL: database.url,
    SMTP_URL: inbox.smtpUrl,
    TLS_CERT_FILE: path.join(directory, 'cert.pem'),
    TLS_KEY_FILE: path.join(directory, 'key.pem'),
    ...variables,
  });
  return {
    url,
    inbox,
    databaseUrl: database.url,
    async stop() {
      await server.stop('SIGKILL');
      await Promise.all([database.drop(), inbox.stop(), rm(directory, { recursive: true })]);
    },
  };
}
