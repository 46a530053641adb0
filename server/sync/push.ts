import type { Timestamp } from '../../contract/records';
import type { OpResult, PushRequest, PushResponse } from '../../contract/sync-protocol';
import { ApiError } from '../api-error';
import { hashText } from '../hashing';
import type { Repository } from '../repository';
import { runAccountTransaction, type AccountTransaction } from './account-transaction';
import { announceOutput } from './announce-output';
import { assertGeneration } from './generation';
import { applyBatch, type MergeOutput, type RecordReader } from './merge';
import type { AccountState, BatchRow } from './record-store';

export interface PushContext {
  userId: string;
  /** Read without a lock, so it may be out of date. */
  account: AccountState;
  databaseGeneration: string;
  quotaBytes: number;
  now: Timestamp;
  createId(): string;
}

function hashOps(ops: unknown[]): string {
  try {
    return hashText(JSON.stringify(ops));
  } catch {
    // JSON.parse accepts nesting depths at which JSON.stringify overflows the stack.
    throw new ApiError('invalid_request', 'ops is nested too deeply');
  }
}

/** Applies a batch exactly once; a repeat of the device's latest batch gets the stored results. */
export async function pushBatch(
  repository: Repository,
  { userId, account, databaseGeneration, quotaBytes, now, createId }: PushContext,
  request: Omit<PushRequest, 'ops'> & { ops: unknown[] },
): Promise<PushResponse> {
  assertGeneration(databaseGeneration, request.databaseGeneration);
  const { deviceId, batchSequence, ops } = request;
  const contentHash = hashOps(ops);

  async function mergeBatch(
    reader: RecordReader,
    { latestVersion, usedBytes }: AccountState,
  ): Promise<{ output: MergeOutput; results: OpResult[]; batch: BatchRow }> {
    const isStorageFull = usedBytes >= quotaBytes;
    const context = { deviceId, now, latestVersion, isStorageFull, createId };
    const { results, ...output } = await applyBatch(reader, ops, context);
    const resultsJson = JSON.stringify(results);
    return {
      output,
      results,
      batch: { userId, deviceId, batchSequence, contentHash, resultsJson },
    };
  }

  /** Needs no transaction. Returns undefined for a concurrent write, a repeat or a purge of files. */
  async function pushOptimistically(): Promise<OpResult[] | undefined> {
    const { records, events } = repository;
    const { output, results, batch } = await mergeBatch(records.createReader(userId), account);
    if (output.purgedAttachmentIds.length > 0) return undefined;
    if (!(await records.write(userId, output, batch))) return undefined;
    announceOutput(events, userId, output);
    return results;
  }

  async function pushUnderLock(transaction: AccountTransaction): Promise<OpResult[]> {
    const previous = await transaction.stores.records.findBatch(userId, deviceId);
    if (previous?.batchSequence === batchSequence && previous.contentHash === contentHash) {
      return JSON.parse(previous.resultsJson) as OpResult[];
    }
    if (previous && batchSequence <= previous.batchSequence) {
      throw new ApiError('batch_sequence_used', `batchSequence ${batchSequence} is already used`);
    }
    const { output, results, batch } = await mergeBatch(transaction.reader, transaction);
    await transaction.saveOutput(output, batch);
    return results;
  }

  const results =
    (await pushOptimistically()) ??
    (await runAccountTransaction(repository, userId, pushUnderLock));
  return { results, databaseGeneration };
}
