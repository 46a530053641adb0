import { RateLimiterMemory } from 'rate-limiter-flexible';

import { createLocalEventBus } from '../../../server/event-bus';
import type { Repository, Stores } from '../../../server/repository';
import {
  createMemoryEmailLinkStore,
  createMemoryPurchaseStore,
  createMemorySessionStore,
  createMemoryUserStore,
  getDatabaseGeneration,
} from './account-stores';
import { createMemoryFileStore, createMemoryRecordStore } from './content-stores';
import { createTableOpener, type MemoryState, type OpenTable } from './tables';

export interface MemoryRepository extends Repository {
  getDatabaseGeneration(): string;
  /** Returns a function that restores the present state, as a database backup would. */
  createSnapshot(): () => void;
}

function createStores(openTable: OpenTable): Stores {
  return {
    users: createMemoryUserStore(openTable),
    emailLinks: createMemoryEmailLinkStore(openTable),
    sessions: createMemorySessionStore(openTable),
    purchases: createMemoryPurchaseStore(openTable),
    records: createMemoryRecordStore(openTable),
    files: createMemoryFileStore(openTable),
  };
}

export function createMemoryRepository(): MemoryRepository {
  const state: MemoryState = new Map();
  const openTable = createTableOpener(state);
  /** Transactions run one at a time, which stands in for row locks. */
  let transactionQueue: Promise<unknown> = Promise.resolve();

  const stores = createStores(openTable);
  const repository: MemoryRepository = {
    ...stores,
    records: {
      ...stores.records,
      // A write takes the account's row lock even outside a transaction.
      write: (...values) => repository.runTransaction(({ records }) => records.write(...values)),
    },
    events: createLocalEventBus(),
    runTransaction(operation) {
      const undoLog: (() => void)[] = [];
      const result = transactionQueue.then(() =>
        operation(createStores(createTableOpener(state, undoLog))),
      );
      transactionQueue = result.catch(() => undoLog.reverse().forEach((undoWrite) => undoWrite()));
      return result;
    },
    createRateLimiter: (options) => new RateLimiterMemory(options),
    checkHealth: async () => {},
    close: async () => {},
    getDatabaseGeneration: () => getDatabaseGeneration(openTable),
    createSnapshot() {
      const copies = [...state.values()].map((rows) => ({ rows, entries: [...rows] }));
      return () => {
        for (const { rows, entries } of copies) {
          rows.clear();
          for (const [key, row] of entries) rows.set(key, row);
        }
      };
    },
  };
  return repository;
}
