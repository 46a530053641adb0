import type { StoreApi } from 'zustand/vanilla';
import type { DatabaseStatus } from './state';
import {
  MAX_KEYS_PER_CALL,
  splitIntoChunks,
  WRITE_SEQUENCE_KEY,
  type Journal,
  type KeyValueStorage,
  type Writes,
} from './storage';

interface JournalRecord {
  /** The sequence number of the latest transaction that had started. */
  sequence: number;
  writes: [string, unknown][];
}

interface Waiter {
  resolve(): void;
  /** Present on writes that are not retried. */
  abort?(error: Error): void;
}

export interface WriteQueue {
  /** Resolves when `writes` are stored, all in one transaction. Failures are retried. */
  enqueue(writes: Writes): Promise<void>;
  /**
   * Like `enqueue`, but the first failure calls `rollBack` and rejects. `rollBack` must synchronously
   * enqueue the writes that undo `writes`.
   */
  enqueueOnce(writes: Writes, rollBack: () => void): Promise<void>;
  getUnwritten(): Writes;
  saveJournal(): void;
  /** Enqueues the journal's writes, unless a later transaction superseded them. */
  replayJournal(storedSequence: number): void;
  close(): void;
}

const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 8000;
/** A removal cannot join a `setMany` transaction, so this value marks the key until it is removed. */
const TOMBSTONE = '';

/** An unreadable journal is ignored, since it would otherwise fail every startup. */
function readJournal(journal: Journal | undefined): JournalRecord | null {
  try {
    const record = JSON.parse(journal?.read() ?? 'null') as JournalRecord | null;
    return Array.isArray(record?.writes) ? record : null;
  } catch {
    return null;
  }
}

export function createWriteQueue(
  storage: KeyValueStorage,
  status: StoreApi<DatabaseStatus>,
  journal?: Journal,
): WriteQueue {
  let pending: Writes = new Map();
  let inFlight: Writes = new Map();
  let waiters: Waiter[] = [];
  let sequence = 0;
  let isDraining = false;
  let isClosed = false;
  let hasJournal = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function writeTransaction(writes: Writes): Promise<void> {
    if (writes.size === 0) return;
    sequence += 1;
    const entries: Record<string, string> = { [WRITE_SEQUENCE_KEY]: String(sequence) };
    const removedKeys: string[] = [];
    for (const [key, value] of writes) {
      entries[key] = value === null ? TOMBSTONE : JSON.stringify(value);
      if (value === null) removedKeys.push(key);
    }
    await storage.setMany(entries);
    for (const keys of splitIntoChunks(removedKeys, MAX_KEYS_PER_CALL)) {
      // A tombstone that remains after a failed removal reads as an absent key.
      if (!isClosed) await storage.removeMany(keys).catch(() => undefined);
    }
  }

  /** Returns false when every queued write is one that is retried. */
  function abortSingleAttempts(error: Error): boolean {
    const aborted = waiters.filter(({ abort }) => abort);
    waiters = waiters.filter(({ abort }) => !abort);
    for (const { abort } of aborted.reverse()) abort?.(error);
    return aborted.length > 0;
  }

  function scheduleRetry(writeError: Error): void {
    isDraining = false;
    if (!isClosed) retryTimer = setTimeout(startDraining, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    status.setState({ writeError });
  }

  async function drainQueue(): Promise<void> {
    while (waiters.length > 0 && !isClosed) {
      const inFlightWaiters = waiters;
      [inFlight, pending, waiters] = [pending, new Map(), []];
      try {
        await writeTransaction(inFlight);
      } catch (cause) {
        [pending, inFlight] = [getUnwritten(), new Map()];
        waiters = [...inFlightWaiters, ...waiters];
        const error = cause instanceof Error ? cause : new Error(String(cause));
        if (abortSingleAttempts(error)) continue;
        return scheduleRetry(error);
      }
      inFlight = new Map();
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      if (hasJournal && pending.size === 0 && !isClosed) {
        journal?.clear();
        hasJournal = false;
      }
      status.setState({ writeError: null, hasUnwrittenChanges: pending.size > 0 });
      inFlightWaiters.forEach(({ resolve }) => resolve());
    }
    isDraining = false;
  }

  function startDraining(): void {
    if (isDraining) return;
    isDraining = true;
    clearTimeout(retryTimer);
    // The microtask lets consecutive synchronous commits share one transaction.
    void Promise.resolve().then(drainQueue);
  }

  function getUnwritten(): Writes {
    return new Map([...inFlight, ...pending]);
  }

  function addWrites(writes: Writes, waiter: Waiter): void {
    for (const [key, value] of writes) pending.set(key, value);
    waiters.push(waiter);
    if (writes.size > 0 && !status.getState().hasUnwrittenChanges) {
      status.setState({ hasUnwrittenChanges: true });
    }
    startDraining();
  }

  function enqueue(writes: Writes): Promise<void> {
    return new Promise((resolve) => addWrites(writes, { resolve }));
  }

  function enqueueOnce(writes: Writes, rollBack: () => void): Promise<void> {
    const keys = [...writes.keys()];
    const overlapsEarlier = keys.some((key) => pending.has(key) || inFlight.has(key));
    return new Promise((resolve, reject) =>
      addWrites(writes, {
        resolve,
        abort(error) {
          const overlapsLater = keys.some((key) => pending.get(key) !== writes.get(key));
          try {
            rollBack();
          } catch (listenerError) {
            console.error('rollBack failed', listenerError);
          }
          // Unless another commit wrote one of `keys`, the storage still holds the restored values.
          if (!overlapsEarlier && !overlapsLater) keys.forEach((key) => pending.delete(key));
          reject(error);
        },
      }),
    );
  }

  return {
    enqueue,
    enqueueOnce,
    getUnwritten,
    saveJournal() {
      const record: JournalRecord = { sequence, writes: [...getUnwritten()] };
      if (record.writes.length === 0 || isClosed) return;
      journal?.write(JSON.stringify(record));
      hasJournal = true;
    },
    replayJournal(storedSequence) {
      const record = readJournal(journal);
      sequence = Math.max(storedSequence, record?.sequence ?? 0);
      if (!record) return;
      hasJournal = true;
      void enqueue(new Map(storedSequence <= record.sequence ? record.writes : []));
    },
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
    },
  };
}
