import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { runInThisContext } from 'node:vm';
import { startInbox } from '../../../dev/server/inbox';

/** Starts the development server, and replaces the preset's mock of `fetch` with Node's. */
export async function startApi() {
  const inbox = await startInbox();
  const child = fork(path.join(__dirname, 'api-process.ts'), [inbox.smtpUrl], {
    execArgv: ['--import', 'tsx'],
  });
  const exited = once(child, 'exit');
  const [url] = await Promise.race([
    once(child, 'message'),
    exited.then(() => Promise.reject(new Error('The API process exited during start-up'))),
  ]);
  const fetch = jest.fn(runInThisContext('fetch'));
  Object.assign(globalThis, { fetch });
  return {
    url: url as string,
    inbox,
    fetch,
    async stop() {
      child.kill();
      await Promise.all([exited, inbox.stop()]);
    },
  };
}
