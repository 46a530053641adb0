import { DELETED_RETENTION_MS } from '../../contract/limits';
import type { Timestamp } from '../../contract/records';
import type { Repository } from '../repository';
import { runAccountTransaction } from './account-transaction';
import { purgeExpiredRecords } from './merge';

const PURGE_BATCH_SIZE = 200;

/** Purges every record whose retention has ended. Safe to run in several processes at once. */
export async function purgeDeletedRecords(
  repository: Repository,
  now: Timestamp,
  signal?: AbortSignal,
): Promise<void> {
  while (!signal?.aborted) {
    const groups = await repository.records.listDeleted(
      now - DELETED_RETENTION_MS,
      PURGE_BATCH_SIZE,
    );
    if (groups.length === 0) return;
    for (const { userId, ids } of groups) {
      await runAccountTransaction(
        repository,
        userId,
        async ({ reader, latestVersion, saveOutput }) =>
          saveOutput(await purgeExpiredRecords(reader, ids, { now, latestVersion })),
      );
    }
  }
}
