import type { OpResult, SyncConflictCode } from '../../../../contract/sync-protocol';
import type { FrozenOp } from '../queue/SyncQueue';
import { getErrorCode, getErrorStatus, throwIfAborted } from './errors';
import { buildPushOp, freezeBatch, OPS_PER_BATCH } from './freezeBatch';
import type { SyncContext } from './types';
import { queueTabContents } from './uploadTabs';

/** The server refused the request's content, so resending the batch would block the queue. */
const INVALID_BATCH_STATUSES = [400, 413, 422];

async function renewDeviceId({ database, deviceIdStore }: SyncContext): Promise<string> {
  const deviceId = database.createId();
  await deviceIdStore.write(deviceId);
  return deviceId;
}

async function sendBatch(
  context: SyncContext,
  batch: readonly FrozenOp[],
  storedDeviceId: string | null,
): Promise<OpResult[]> {
  const { queue, transport, signal } = context;
  const deviceId = storedDeviceId ?? (await renewDeviceId(context));
  const { batchSequence, databaseGeneration } = queue.state;
  const ops = batch.map(buildPushOp);
  throwIfAborted(signal);
  try {
    const response = await transport.push(
      { deviceId, batchSequence, databaseGeneration, ops },
      signal,
    );
    throwIfAborted(signal);
    queue.updateState({ databaseGeneration: response.databaseGeneration });
    return response.results;
  } catch (error) {
    // A clone of this device has used the sequence number for other ops.
    if (
      storedDeviceId &&
      getErrorCode(error) === ('batch_sequence_used' satisfies SyncConflictCode)
    ) {
      return sendBatch(context, batch, null);
    }
    if (!INVALID_BATCH_STATUSES.includes(getErrorStatus(error) ?? 0)) throw error;
    return batch.map(() => ({ status: 'rejected', code: 'invalid_op' }));
  }
}

export function countSendableOps({ queue }: SyncContext): number {
  return queue.listOps().filter((op) => !op.failureCode).length + (queue.batch?.length ?? 0);
}

/**
 * Sends as many ops as were queued at the start, so continuous typing cannot starve the pull.
 * `onProgress` receives the completed fraction before each batch of a large push.
 * Returns the number of ops sent.
 */
export async function pushChanges(
  context: SyncContext,
  onProgress: (fraction: number) => void,
): Promise<number> {
  const { queue, deviceIdStore, signal } = context;
  await queueTabContents(context);
  const totalCount = countSendableOps(context);
  let sentCount = 0;
  while (sentCount < totalCount && countSendableOps(context) > 0) {
    if (totalCount > OPS_PER_BATCH) {
      onProgress(sentCount / totalCount);
      await context.waitForInputPause?.();
    }
    await queueTabContents(context);
    if (!queue.batch) await freezeBatch(context);
    // The batch is stored before it is sent, so a restart resends it unchanged.
    await queue.commit();
    const { batch } = queue;
    if (!batch) continue;
    const results = await sendBatch(context, batch, await deviceIdStore.read());
    throwIfAborted(signal);
    // Last op first, because each is put in front of the queued ops of its record.
    for (const [index, { record, ...op }] of [...batch.entries()].reverse()) {
      const result = results[index];
      if (result?.status === 'rejected') queue.requeue({ ...op, failureCode: result.code });
    }
    queue.setBatch(null);
    void queue.commit();
    sentCount += batch.length;
  }
  return sentCount;
}
