import type { StoreApi } from 'zustand/vanilla';
import type { DatabaseStatus } from './state';
import {
  MAX_KEYS_PER_CALL,
  splitIntoChunks,
  WRITE_SEQUENCE_KEY,
  type Journal,
  type KeyValueStorage,
} from './storage';

/** Immutable JSON values by storage key; null removes the key. */
export type Writes = Map<string, unknown>;

interface JournalRecord {
  /** The sequence number of the latest transaction that had started. */
  sequence: number;
  writes: [string, unknown][];
}

export interface WriteQueue {
  /** Resolves when `writes` are stored, all in one transaction. Failures are retried. */
  enqueue(writes: Writes): Promise<void>;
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

export function createWriteQueue(
  storage: KeyValueStorage,
  status: StoreApi<DatabaseStatus>,
  journal?: Journal,
): WriteQueue {
  let pending: Writes = new Map();
  let inFlight: Writes = new Map();
  let resolvers: (() => void)[] = [];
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

  async function drainQueue(): Promise<void> {
    while (resolvers.length > 0 && !isClosed) {
      const inFlightResolvers = resolvers;
      [inFlight, pending, resolvers] = [pending, new Map(), []];
      try {
        await writeTransaction(inFlight);
      } catch (error) {
        [pending, inFlight] = [getUnwritten(), new Map()];
        resolvers = [...inFlightResolvers, ...resolvers];
        isDraining = false;
        if (!isClosed) retryTimer = setTimeout(startDraining, retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        status.setState({ writeError: error instanceof Error ? error : new Error(String(error)) });
        return;
      }
      inFlight = new Map();
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      if (hasJournal && pending.size === 0 && !isClosed) {
        journal?.clear();
        hasJournal = false;
      }
      status.setState({ writeError: null, hasUnwrittenChanges: pending.size > 0 });
      inFlightResolvers.forEach((resolve) => resolve());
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

  function enqueue(writes: Writes): Promise<void> {
    for (const [key, value] of writes) pending.set(key, value);
    if (writes.size > 0 && !status.getState().hasUnwrittenChanges) {
      status.setState({ hasUnwrittenChanges: true });
    }
    startDraining();
    return new Promise((resolve) => resolvers.push(resolve));
  }

  return {
    enqueue,
    getUnwritten,
    saveJournal() {
      const record: JournalRecord = { sequence, writes: [...getUnwritten()] };
      if (record.writes.length === 0 || isClosed) return;
      journal?.write(JSON.stringify(record));
      hasJournal = true;
    },
    replayJournal(storedSequence) {
      const record = JSON.parse(journal?.read() ?? 'null') as JournalRecord | null;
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
