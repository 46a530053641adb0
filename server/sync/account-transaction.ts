import { ApiError } from '../api-error';
import type { Repository, Stores } from '../repository';
import { announceOutput } from './announce-output';
import type { MergeOutput, RecordReader } from './merge';
import type { AccountState, BatchRow } from './record-store';

export interface AccountTransaction extends AccountState {
  stores: Stores;
  reader: RecordReader;
  saveOutput(output: MergeOutput, batch?: BatchRow): Promise<void>;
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
  let savedOutput: MergeOutput | undefined;
  const result = await repository.runTransaction(async (stores) => {
    const { records, files } = stores;
    const account = await records.lockAccount(userId);
    if (!account) throw new ApiError('unauthorized', 'The account was deleted');
    return operation({
      ...account,
      stores,
      reader: records.createReader(userId),
      async saveOutput(output, batch) {
        const { purgedAttachmentIds } = output;
        if (!(await records.write(userId, output, batch))) {
          throw new Error('output.previousVersion or batch.batchSequence is out of date');
        }
        if (purgedAttachmentIds.length > 0) await files.delete(userId, purgedAttachmentIds);
        savedOutput = output;
      },
    });
  });
  if (savedOutput) announceOutput(repository.events, userId, savedOutput);
  return result;
}
