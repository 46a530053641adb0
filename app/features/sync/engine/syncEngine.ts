import type { SyncConflictCode, VersionEvent } from '../../../../contract/sync-protocol';
import { listForeignTabs } from '../foreignTabs';
import { SYNC_OFF, type SyncStatus } from '../syncStatus';
import { copyForeignTabs, startCopyingTabs } from './copyForeignTabs';
import { getErrorCode, getErrorStatus, isTransientError } from './errors';
import { createFileTransfers } from './fileTransfers';
import { startLiveUpdates } from './liveUpdates';
import { queueMissingFiles } from './missingFiles';
import { pullChanges } from './pull';
import { countSendableOps, pushChanges } from './push';
import { publishQueueStatus } from './queueStatus';
import { createRetryLoop } from './retryLoop';
import type { SyncContext, SyncEngineOptions } from './types';
import { claimUnownedTabs, queueEverything } from './uploadTabs';

const UNKNOWN_VERSION: VersionEvent = { version: Infinity };

export interface SyncEngine {
  /** Runs a cycle now, skipping the backoff. */
  syncNow(): void;
  /** Sends the failed changes and files again. */
  retryFailed(): void;
  /** In the background the engine still pushes edits, but holds no socket and does not poll. */
  setForeground(isForeground: boolean): void;
  /** Records the answer to uploading the tabs of other accounts. */
  answerForeignTabs(shouldUpload: boolean): void;
  /** Edits keep queueing, and a new engine for the same account resumes with them. */
  stop(): void;
}

/** Syncs the account `options.userId` until `stop` is called. Run one engine at a time. */
export function startSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { database, queues, status, userId } = options;
  const controller = new AbortController();
  const queue = queues.activateQueue(userId);
  const context: SyncContext = { ...options, queue, signal: controller.signal };
  const publishStatus = (fields?: Partial<SyncStatus>): void => publishQueueStatus(context, fields);
  const fileTransfers = createFileTransfers(context, publishStatus);
  const cycleLoop = createRetryLoop(context, runCycle);
  const fileCheckLoop = createRetryLoop(context, () =>
    queueMissingFiles(context).then(fileTransfers.requestRun),
  );
  let hasCheckedFiles = false;
  let repairedCount = 0;
  let stopLiveUpdates: (() => void) | null = null;
  /** The version that the next cycle has to reach. */
  let target = UNKNOWN_VERSION;
  let seenRevision = queue.revision;

  async function exchangeChanges(event: VersionEvent): Promise<void> {
    const isFirstSync = queue.state.lastSyncedAt === null;
    const reportProgress = (progress: number): void =>
      publishStatus({ status: 'syncing', progress });
    await copyForeignTabs(context);
    const sentCount = await pushChanges(context, reportProgress);
    // Pulling everything again replaces the records that storage has damaged.
    const { quarantinedCount } = database.status.getState();
    if (quarantinedCount > repairedCount) queue.updateState({ lastPulledAt: 0 });
    repairedCount = quarantinedCount;
    // `event` precedes the push, so its records would revert the pushed values.
    await pullChanges(context, reportProgress, sentCount === 0 ? event : undefined);
    claimUnownedTabs(context, isFirstSync);
    queue.updateState({ lastSyncedAt: database.getCurrentTime() });
    void queue.commit();
    fileTransfers.requestRun();
    if (!hasCheckedFiles) fileCheckLoop.requestRun();
    hasCheckedFiles = true;
    queues.purgingIds.setState((ids) => (ids.size > 0 ? new Set() : ids), true);
    const hasMoreOps = countSendableOps(context) > 0;
    if (hasMoreOps) requestVersion(UNKNOWN_VERSION);
    publishStatus({
      status: hasMoreOps ? 'syncing' : 'idle',
      progress: hasMoreOps && isFirstSync ? 0 : null,
    });
  }

  async function runCycle(): Promise<void> {
    const event = target;
    if (event.version <= queue.state.lastPulledAt && countSendableOps(context) === 0) return;
    target = { version: 0 };
    try {
      await queue.load();
      // A retry keeps showing the failure until it succeeds, so the banner does not flicker.
      publishStatus(status.getState().status === 'idle' ? { status: 'syncing' } : {});
      await exchangeChanges(event);
    } catch (error) {
      if (controller.signal.aborted) return;
      target = UNKNOWN_VERSION;
      if (getErrorCode(error) !== ('generation_mismatch' satisfies SyncConflictCode)) {
        if (getErrorStatus(error) === undefined) console.error('The sync cycle failed', error);
        publishStatus({ status: isTransientError(error) ? 'offline' : 'error', progress: null });
        throw error;
      }
      await queueEverything(context);
      cycleLoop.requestRun();
    }
  }

  function requestVersion(event: VersionEvent): void {
    if (event.version > target.version) target = event;
    cycleLoop.requestRun();
    if (event.version > queue.state.lastPulledAt || status.getState().status !== 'idle') return;
    queue.updateState({ lastSyncedAt: database.getCurrentTime() });
    publishStatus();
  }

  function syncNow(): void {
    target = UNKNOWN_VERSION;
    cycleLoop.runNow();
    fileTransfers.retry(false);
  }

  function setForeground(isForeground: boolean): void {
    stopLiveUpdates?.();
    stopLiveUpdates = null;
    if (!isForeground || controller.signal.aborted) return;
    stopLiveUpdates = startLiveUpdates(context, {
      onConnect: syncNow,
      onVersion: requestVersion,
      onPoll: () => requestVersion(UNKNOWN_VERSION),
    });
    syncNow();
  }

  const unsubscribe = database.subscribe(() => {
    if (queue.state.lastSyncedAt !== null) claimUnownedTabs(context);
    if (queue.revision === seenRevision) return;
    seenRevision = queue.revision;
    publishStatus();
    cycleLoop.requestRun();
  });

  publishStatus({ status: 'syncing', progress: queue.state.lastSyncedAt === null ? 0 : null });
  setForeground(true);

  return {
    syncNow,
    setForeground,
    retryFailed() {
      for (const { failureCode, ...op } of queue.listOps()) if (failureCode) queue.storeOp(op);
      fileTransfers.retry(true);
      publishStatus();
      syncNow();
    },
    answerForeignTabs(shouldUpload) {
      const tabs = listForeignTabs(database.getState().tabs, userId);
      queue.updateState({
        answeredOwnerIds: [...new Set(tabs.flatMap((tab) => tab.ownerId ?? []))],
      });
      if (shouldUpload) startCopyingTabs(context, tabs);
      void queue.commit();
      publishStatus();
    },
    stop() {
      controller.abort();
      unsubscribe();
      setForeground(false);
      status.setState(SYNC_OFF);
    },
  };
}
