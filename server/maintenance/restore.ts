import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { createGunzip } from 'node:zlib';

import { ACCOUNT_DELETED_EVENT, deleteUser } from '../account/delete-account';
import type { Repository } from '../repository';

/** Also matches a line to which a log collector has added a prefix or another level of quoting. */
const DELETION_ENTRY = new RegExp(`${ACCOUNT_DELETED_EVENT}\\W+userId\\W+([0-9a-f-]{36})`);

export async function readDeletedUserIds(logFiles: string[]): Promise<string[]> {
  const userIds = new Set<string>();
  for (const logFile of logFiles) {
    const stream = createReadStream(logFile);
    const input = logFile.endsWith('.gz') ? stream.compose(createGunzip()) : stream;
    for await (const line of createInterface({ input })) {
      const userId = DELETION_ENTRY.exec(line)?.[1];
      if (userId) userIds.add(userId);
    }
  }
  return [...userIds];
}

/**
 * Prepares a database that was restored from a backup: devices sign in again and upload what it
 * lacks, and accounts that were deleted after the backup stay deleted. Returns their number.
 */
export function finishRestore(repository: Repository, deletedUserIds: string[]): Promise<number> {
  return repository.runTransaction(async (stores) => {
    await stores.records.setDatabaseGeneration(randomUUID());
    await stores.sessions.deleteExpired(Number.MAX_SAFE_INTEGER);
    await stores.emailLinks.deleteExpired(Number.MAX_SAFE_INTEGER);
    let deletedCount = 0;
    for (const userId of deletedUserIds) {
      if (await deleteUser(stores, userId)) deletedCount += 1;
    }
    return deletedCount;
  });
}
