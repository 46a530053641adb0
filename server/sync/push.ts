import type { Timestamp } from '../../contract/records';
import type { OpResult, PushRequest, PushResponse } from '../../contract/sync-protocol';
import { ApiError } from '../api-error';
import { hashText } from '../hashing';
import type { Repository } from '../repository';
import { runAccountTransaction } from './account-transaction';
import { assertGeneration } from './generation';
import { applyBatch } from './merge';

interface PushContext {
  userId: string;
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
  { userId, databaseGeneration, quotaBytes, now, createId }: PushContext,
  request: Omit<PushRequest, 'ops'> & { ops: unknown[] },
): Promise<PushResponse> {
  assertGeneration(databaseGeneration, request.databaseGeneration);
  const { deviceId, batchSequence, ops } = request;
  const contentHash = hashOps(ops);

  const results = await runAccountTransaction(
    repository,
    userId,
    async ({ stores: { records }, reader, latestVersion, usedBytes, saveOutput }) => {
      const isStorageFull = usedBytes >= quotaBytes;
      // Repeats are rare, so they are detected by the write and not by a query ahead of the merge.
      const output = await applyBatch(reader, ops, {
        deviceId,
        now,
        latestVersion,
        isStorageFull,
        createId,
      });
      const resultsJson = JSON.stringify(output.results);
      const batch = { userId, deviceId, batchSequence, contentHash, resultsJson };
      if (await saveOutput(output, batch)) return output.results;

      const previous = await records.findBatch(userId, deviceId);
      if (previous?.batchSequence !== batchSequence || previous.contentHash !== contentHash) {
        throw new ApiError('batch_sequence_used', `batchSequence ${batchSequence} is already used`);
      }
      return JSON.parse(previous.resultsJson) as OpResult[];
    },
  );
  return { results, databaseGeneration };
}
