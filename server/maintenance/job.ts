import type { Timestamp } from '../../contract/records';
import type { ServerPlugin } from '../context';
import type { Repository } from '../repository';
import { purgeDeletedRecords } from '../sync/purge';

const MAINTENANCE_INTERVAL_MS = 10 * 60 * 1000;
/** Longer than any request lasts, so that only the uploads of a crashed process are removed. */
const ABANDONED_UPLOAD_AGE_MS = 60 * 60 * 1000;

export async function runMaintenance(
  repository: Repository,
  now: Timestamp,
  signal?: AbortSignal,
): Promise<void> {
  await repository.emailLinks.deleteExpired(now);
  await repository.sessions.deleteExpired(now);
  await repository.files.deleteIncompleteBefore(now - ABANDONED_UPLOAD_AGE_MS);
  await purgeDeletedRecords(repository, now, signal);
}

/** Runs the maintenance when the server starts listening and then periodically, in every process. */
export const maintenanceJob: ServerPlugin = async (server, { repository, clock }) => {
  const shutdown = new AbortController();
  let currentRun = Promise.resolve();

  function queueRun(): void {
    currentRun = currentRun
      .then(() => runMaintenance(repository, clock.now(), shutdown.signal))
      .catch((error: unknown) => server.log.error({ err: error }, 'Maintenance failed'));
  }

  const timer = setInterval(queueRun, MAINTENANCE_INTERVAL_MS);
  server.addHook('onListen', async () => queueRun());
  server.addHook('onClose', async () => {
    clearInterval(timer);
    shutdown.abort();
    await currentRun;
  });
};
