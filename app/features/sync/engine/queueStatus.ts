import type { SyncStatus } from '../syncStatus';
import type { SyncContext } from './types';

/** Publishes the counts of the queue, and `fields`, to the status store. */
export function publishQueueStatus(
  { queue, queues, status, signal }: SyncContext,
  fields: Partial<SyncStatus> = {},
): void {
  if (signal.aborted) return;
  const previous = status.getState();
  const ops = [...(queue.batch ?? []), ...queue.listOps()];
  // The pull that follows `record_purged` recovers the text, so there is nothing to retry.
  const failedOpsById = new Map(
    ops
      .filter(({ failureCode }) => failureCode && failureCode !== 'record_purged')
      .map((op) => [op.entityId, op]),
  );
  const waitingIds = new Set(ops.filter((op) => !op.failureCode).map((op) => op.entityId));
  for (const [id, { direction }] of Object.entries(queue.transfers)) {
    if (direction === 'upload') waitingIds.add(id);
  }
  const hasFailedOps = failedOpsById.size + previous.failedOps.length > 0;
  status.setState({
    pendingCount: waitingIds.size,
    failedOps: hasFailedOps ? [...failedOpsById.values()] : previous.failedOps,
    lastSyncedAt: queue.state.lastSyncedAt,
    answeredOwnerIds: queue.state.answeredOwnerIds,
    ...fields,
  });

  const purgingIds = queues.purgingIds.getState();
  const missingIds = ops.filter(({ op, entityId }) => op === 'purge' && !purgingIds.has(entityId));
  if (missingIds.length > 0) {
    queues.purgingIds.setState(
      new Set([...purgingIds, ...missingIds.map((op) => op.entityId)]),
      true,
    );
  }
}
