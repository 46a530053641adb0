import type { VersionEvent } from '../../contract/sync-protocol';
import { ApiError } from '../api-error';
import type { Repository, Stores } from '../repository';
import type { MergeOutput, RecordReader } from './merge';
import type { AccountState, BatchRow } from './record-store';
import { createVersionEvent } from './version-event';

export interface AccountTransaction extends AccountState {
  stores: Stores;
  reader: RecordReader;
  /** Returns false, and saves nothing, when the sequence of `batch` is already used. */
  saveOutput(output: MergeOutput, batch?: BatchRow): Promise<boolean>;
}

/**
 * Runs `operation` under the account's row lock, so that commit order equals version order, and
 * announces the new version after the commit.
 */
export async function runAccountTransaction<T>(
  repository: Repository,
  userId: string,
  operation: (transaction: AccountTransaction) => Promise<T>,
): Promise<T> {
  let event: VersionEvent | undefined;
  const result = await repository.runTransaction(async (stores) => {
    const { records, files } = stores;
    const account = await records.lockAccount(userId);
    if (!account) throw new ApiError('unauthorized', 'The account was deleted');
    return operation({
      ...account,
      stores,
      reader: records.createReader(userId),
      async saveOutput(output, batch) {
        const { writes, purgedAttachmentIds } = output;
        if (!(await records.write(userId, output, batch))) return false;
        if (purgedAttachmentIds.length > 0) await files.delete(userId, purgedAttachmentIds);
        if (writes.length > 0) event = createVersionEvent(account.latestVersion, output);
        return true;
      },
    });
  });
  if (event) repository.events.publish({ type: 'recordsChanged', userId, ...event });
  return result;
}
