import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const ENTRY_ARGUMENTS = {
  source: ['--import', 'tsx', 'server/index.ts'],
  build: ['dist/server/index.js'],
};

export interface ServerProcess {
  url: string;
  pid: number;
  logLines: string[];
  /** Resolves to the exit code, which is null when the signal killed the process. */
  stop(signal?: 'SIGTERM' | 'SIGKILL'): Promise<number | null>;
}

/** For a port that must be known before its server starts. */
export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Runs the production entry in a process of its own, by default on an ephemeral loopback port. */
export async function spawnServer(
  entry: keyof typeof ENTRY_ARGUMENTS,
  variables: Record<string, string> & { DATABASE_URL: string; SMTP_URL: string },
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ENTRY_ARGUMENTS[entry], {
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: 'http://localhost',
      MAIL_FROM: 'Softreturn <hello@softreturn.test>',
      LOG_LEVEL: 'info',
      ...variables,
    },
  });
  const closed = once(child, 'close');
  const logLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        logLines.push(line);
        const address = /Server listening at ([^"]+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
    }
    closed.then(() => reject(new Error(`The server exited:\n${logLines.join('\n')}`)), reject);
  });
  return {
    url,
    pid: child.pid as number,
    logLines,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await closed;
      return exitCode;
    },
  };
}
