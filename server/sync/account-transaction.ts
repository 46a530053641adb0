import type { SyncVersion } from '../../contract/sync-protocol';
import { ApiError } from '../api-error';
import type { Repository, Stores } from '../repository';
import type { MergeOutput, RecordReader } from './merge';

export interface AccountTransaction {
  stores: Stores;
  reader: RecordReader;
  latestVersion: SyncVersion;
  saveOutput(output: MergeOutput): Promise<void>;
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
  let writtenVersion: SyncVersion | undefined;
  const result = await repository.runTransaction(async (stores) => {
    const { records, files } = stores;
    const latestVersion = await records.lockAccount(userId);
    if (latestVersion === undefined) throw new ApiError('unauthorized', 'The account was deleted');
    return operation({
      stores,
      reader: records.createReader(userId),
      latestVersion,
      async saveOutput(output) {
        const { writes, purgedAttachmentIds } = output;
        if (writes.length === 0) return;
        await records.write(userId, output);
        if (purgedAttachmentIds.length > 0) await files.delete(userId, purgedAttachmentIds);
        writtenVersion = output.latestVersion;
      },
    });
  });
  if (writtenVersion !== undefined) {
    repository.events.publish({ type: 'recordsChanged', userId, version: writtenVersion });
  }
  return result;
}
