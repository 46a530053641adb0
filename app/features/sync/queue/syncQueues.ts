import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Entity, Note, Tab } from '../../../../contract/records';
import type { SyncedRecord } from '../../../../contract/sync-protocol';
import type { RecordChange, ValueChanges } from '../../../data/changes';
import type { Database } from '../../../data/database';
import { selectTab } from '../../../data/selectors';
import { getOpTarget } from './pendingOps';
import { claimTab, queueChange, queueDelete, queueWholeNote } from './queueChanges';
import { getSyncStateName, SyncQueue } from './SyncQueue';

const LATEST_USER_ID_NAME = 'syncUserId';

/** The queues of the accounts that have signed in on this device. */
export interface SyncQueues {
  /** Ids of records that were deleted forever and stay stored until their tombstone arrives. */
  purgingIds: StoreApi<ReadonlySet<string>>;
  /** Returns the queue of `userId`, creating it on the account's first sign-in. */
  activateQueue(userId: string): SyncQueue;
  /** Removes the queue of a deleted account. Its tabs keep their `ownerId`. */
  removeQueue(userId: string): Promise<void>;
  /** Names the body that the section's next save was typed into, when it is not the stored one. */
  setBaseBody(sectionId: string, body: string): void;
  /** False for a record of the signed-in account, which only a tombstone may purge. */
  canPurgeLocally(record: SyncedRecord): boolean;
  /** Queues "Delete forever" for a deleted record, if an account owns it. */
  queuePurge(entity: Entity, record: SyncedRecord): void;
}

/** Makes each local commit to an owned tab queue its ops in the same transaction. Reads nothing. */
export function attachSyncQueues(
  database: Database,
  getSignedInUserId: () => string | undefined,
): SyncQueues {
  const state = database.getState();
  const queues = new Map<string, SyncQueue>();
  const claimsByTabId = new Map<string, SyncQueue>();
  const baseBodies = new Map<string, string>();
  const purgingIds = createStore<ReadonlySet<string>>(() => new Set());
  const getLatestUserId = (): string | undefined => database.getDeviceValue(LATEST_USER_ID_NAME);

  function openQueue(userId: string): SyncQueue {
    const queue = queues.get(userId) ?? new SyncQueue(database, userId);
    queues.set(userId, queue);
    return queue;
  }

  function getTabId(record: SyncedRecord): string | undefined {
    if ('noteId' in record) return state.notes.get(record.noteId)?.tabId;
    return 'tabId' in record ? record.tabId : record.id;
  }

  /** A record without a tab was pulled ahead of it, so it belongs to the latest account. */
  function findQueue(record: SyncedRecord, tabs = state.tabs): SyncQueue | undefined {
    const tabId = getTabId(record);
    const tab = tabs.find(({ id }) => id === tabId);
    const ownerId = tab ? tab.ownerId : getLatestUserId();
    if (!ownerId || !database.getDeviceValue(getSyncStateName(ownerId))) return undefined;
    return openQueue(ownerId);
  }

  function queueMove(change: RecordChange, previous: Note, next: Note): void {
    const source = findQueue(previous);
    // A synced note stays synced: an unowned tab that receives it joins its account.
    if (source && selectTab(state, next.tabId)?.ownerId === null) {
      claimsByTabId.set(next.tabId, claimsByTabId.get(next.tabId) ?? source);
    }
    const target = claimsByTabId.get(next.tabId) ?? findQueue(next);
    if (source && source !== target) queueDelete(source, getOpTarget('note', next));
    if (!target) return;
    const { unqueuedTabIds, queuedNoteIds } = target.state;
    if (source === target) queueChange(target, change);
    const isUnqueued = unqueuedTabIds.includes(previous.tabId) && !queuedNoteIds.includes(next.id);
    if (source !== target || isUnqueued) queueWholeNote(target, state, next);
    if (claimsByTabId.has(next.tabId) || unqueuedTabIds.includes(next.tabId)) {
      target.updateState({ queuedNoteIds: [...queuedNoteIds, next.id] });
    }
  }

  function queueLocalChange(change: RecordChange, tabs: readonly Tab[]): void {
    const { entity, previous, next } = change;
    if (entity === 'note' && previous && next && previous.tabId !== next.tabId) {
      queueMove(change, previous, next);
      return;
    }
    const record = next ?? previous;
    const queue = record && findQueue(record, tabs);
    if (queue) queueChange(queue, change, baseBodies.get(change.id));
    baseBodies.delete(change.id);
  }

  database.addCommitInterceptor((changes, origin) => {
    if (origin === 'remote' || !getLatestUserId()) return undefined;
    const purgedTabs = changes.flatMap(({ entity, previous, next }) =>
      entity === 'tab' && previous && !next ? [previous] : [],
    );
    const tabs = [...state.tabs, ...purgedTabs];
    for (const change of changes) queueLocalChange(change, tabs);
    const values: Required<ValueChanges> = { deviceValues: {}, entries: {} };
    for (const queue of queues.values()) {
      const { deviceValues, entries } = queue.takeChanges();
      Object.assign(values.deviceValues, deviceValues);
      Object.assign(values.entries, entries);
    }
    return values;
  });

  // An interceptor must not commit; a subscriber's commit still shares the move's transaction.
  database.subscribe(() => {
    for (const [tabId, queue] of claimsByTabId) {
      claimsByTabId.delete(tabId);
      const tab = selectTab(state, tabId);
      if (tab) claimTab(queue, tab);
    }
  });

  return {
    purgingIds,
    setBaseBody: (sectionId, body) => void baseBodies.set(sectionId, body),
    activateQueue(userId) {
      const queue = openQueue(userId);
      void database.commitChanges({
        deviceValues: { [LATEST_USER_ID_NAME]: userId, [getSyncStateName(userId)]: queue.state },
      });
      void queue.commit();
      return queue;
    },
    async removeQueue(userId) {
      const name = getSyncStateName(userId);
      queues.get(userId)?.takeChanges();
      queues.delete(userId);
      purgingIds.setState(new Set(), true);
      void database.commitChanges({ deviceValues: { [name]: null } });
      const names = (await database.listEntryNames()).filter((entry) => entry.startsWith(name));
      await database.commitChanges({
        entries: Object.fromEntries(names.map((entry) => [entry, null])),
      });
    },
    canPurgeLocally(record) {
      const queue = findQueue(record);
      return !queue || queue.userId !== getSignedInUserId();
    },
    queuePurge(entity, record) {
      const queue = findQueue(record);
      if (!queue) return;
      queue.enqueue({ ...getOpTarget(entity, record), op: 'purge' });
      void queue.commit();
      purgingIds.setState(new Set(purgingIds.getState()).add(record.id), true);
    },
  };
}
