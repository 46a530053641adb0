import { applyRecordChanges } from './applyRecordChanges';
import {
  listRecordChanges,
  type Changes,
  type RecordChange,
  type RecordSet,
  type ValueChanges,
} from './changes';
import type { NoteCache } from './noteCache';
import type { DatabaseState } from './state';
import { buildKey, DEVICE_VALUE_INDEX_KEY, type Writes } from './storage';
import type { WriteQueue } from './writeQueue';

/** `remote` marks changes that must not be queued for sync, such as pulled records. */
type ChangeOrigin = 'local' | 'remote';

/**
 * Runs synchronously in each commit that changes a record, after the state is updated and before
 * subscribers are notified. The returned values join the commit's transaction. It must not commit.
 */
export type CommitInterceptor = (
  changes: readonly RecordChange[],
  origin: ChangeOrigin,
) => ValueChanges | undefined;

/** The only ways to change stored data. */
export interface Committer {
  /**
   * Updates the state synchronously and persists `changes` in one transaction, which later commits
   * of the same synchronous run share. The promise resolves once they are stored and never rejects:
   * a failed write is retried, and reported in `status`.
   *
   * Throws, changing nothing, unless each existing note that `changes` touches is loaded: by
   * `loadNotes` for the note record, by `loadContents` for a section, an attachment or a purge.
   */
  commitChanges(changes: Changes, origin?: ChangeOrigin): Promise<void>;
  /**
   * Commits whole new notes that the caller can produce again. When their write fails, they are
   * purged and the promise rejects, because a retried write would block every later commit. Their
   * contents cannot be read until then, so nothing edits or syncs a note that is then purged.
   */
  insertNotesOrRollBack(records: Required<Omit<RecordSet, 'tabs'>>): Promise<void>;
}

interface CommitterOptions {
  state: DatabaseState;
  deviceValues: Map<string, unknown>;
  writeQueue: WriteQueue;
  noteCache: NoteCache;
  interceptors: ReadonlySet<CommitInterceptor>;
  notifySubscribers: () => void;
}

export function createCommitter(options: CommitterOptions): Committer {
  const { state, deviceValues, writeQueue, noteCache, interceptors, notifySubscribers } = options;

  function commitValues(changes: ValueChanges): void {
    const writes: Writes = new Map();
    for (const [name, value] of Object.entries(changes.entries ?? {})) {
      writes.set(buildKey('entry', name), value ?? null);
    }
    for (const [name, value] of Object.entries(changes.deviceValues ?? {})) {
      if (!deviceValues.has(name)) {
        writes.set(DEVICE_VALUE_INDEX_KEY, [...deviceValues.keys(), name]);
      }
      deviceValues.set(name, value);
      writes.set(buildKey('deviceValue', name), value ?? null);
    }
    void writeQueue.enqueue(writes);
  }

  /** The writes of `changes` must be enqueued first: a listener can throw, or commit a newer record. */
  function publishChanges(changes: RecordChange[], origin: ChangeOrigin): void {
    if (changes.length === 0) return;
    for (const intercept of interceptors) {
      const values = intercept(changes, origin);
      if (values) commitValues(values);
    }
    noteCache.scheduleEviction();
    notifySubscribers();
  }

  function commitChanges(changes: Changes, origin: ChangeOrigin = 'local'): Promise<void> {
    const recordChanges = listRecordChanges(state, changes);
    const written = writeQueue.enqueue(applyRecordChanges(state, recordChanges));
    commitValues(changes);
    publishChanges(recordChanges, origin);
    return written;
  }

  return {
    commitChanges,
    insertNotesOrRollBack(records) {
      const { notes } = records;
      const recordChanges = listRecordChanges(state, records);
      const written = writeQueue.enqueueOnce(applyRecordChanges(state, recordChanges), () => {
        restoreContents();
        void commitChanges({ purged: { notes } });
      });
      const restoreContents = noteCache.withholdContents(
        notes.map(({ id }) => id),
        written,
      );
      publishChanges(recordChanges, 'local');
      return written;
    },
  };
}
