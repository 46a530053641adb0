import { execFile, execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { findFreePort } from '../../../dev/server/spawn-server';

function readOutput(command, ...commandArguments) {
  return execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();
}

/** Starts a private cluster, which a test may crash and restart. */
export async function startPostgresCluster() {
  const binaryDirectory = readOutput('pg_config', '--bindir');
  if (!existsSync(path.join(binaryDirectory, 'initdb'))) {
    throw new Error(`The PostgreSQL server programs are missing from ${binaryDirectory}`);
  }
  const directory = await mkdtemp(path.join(tmpdir(), 'softreturn-postgres-'));
  // PostgreSQL refuses to run as root.
  const owner =
    process.getuid?.() === 0
      ? {
          uid: Number(readOutput('id', '-u', 'nobody')),
          gid: Number(readOutput('id', '-g', 'nobody')),
        }
      : undefined;
  if (owner) await chown(directory, owner.uid, owner.gid);

  const port = await findFreePort();
  const env = {
    LC_ALL: 'C',
    PGDATA: 'data',
    PGHOST: '127.0.0.1',
    PGPORT: String(port),
    PGUSER: 'test',
  };
  const runProgram = (name, ...programArguments) =>
    promisify(execFile)(path.join(binaryDirectory, name), programArguments, {
      ...owner,
      cwd: directory,
      env,
    });
  const start = () => runProgram('pg_ctl', 'start', '--log=log', `--options=-h 127.0.0.1 -k ''`);
  const crash = () => runProgram('pg_ctl', 'stop', '--mode=immediate');

  await runProgram('initdb', '--username=test', '--auth=trust', '--encoding=UTF8', '--no-sync');
  await start();
  await runProgram('createdb', 'softreturn');
  return {
    databaseUrl: `postgres://test@127.0.0.1:${port}/softreturn`,
    directory,
    runProgram,
    start,
    crash,
    async remove() {
      await crash().catch(() => {});
      await rm(directory, { recursive: true });
    },
  };
}
