import type { Timestamp } from '../../contract/records';
import type { SyncVersion } from '../../contract/sync-protocol';
import type { MergeOutput, RecordReader } from './merge';

/** A device's most recent batch. */
export interface BatchRow {
  userId: string;
  deviceId: string;
  batchSequence: number;
  contentHash: string;
  resultsJson: string;
}

export interface PageLimits {
  maxCount: number;
  /** The page ends with the record that reaches this size. */
  maxBytes: number;
}

export interface RecordPage {
  /** A JSON array of `PulledRecord`, in ascending `syncVersion`. */
  recordsJson: string;
  nextCursor: SyncVersion;
  hasMore: boolean;
}

export interface RecordStore {
  /** Locks the account's row until the transaction ends, and returns its newest version. */
  lockAccount(userId: string): Promise<SyncVersion | undefined>;
  createReader(userId: string): RecordReader;
  write(userId: string, output: Pick<MergeOutput, 'writes' | 'latestVersion'>): Promise<void>;
  findBatch(userId: string, deviceId: string): Promise<BatchRow | undefined>;
  saveBatch(batch: BatchRow): Promise<void>;
  readPage(userId: string, since: SyncVersion, limits: PageLimits): Promise<RecordPage>;
  countSince(userId: string, since: SyncVersion): Promise<number>;
  /** Returns up to `limit` records with `deletedAt <= cutoff`, grouped by account. */
  listDeleted(cutoff: Timestamp, limit: number): Promise<{ userId: string; ids: string[] }[]>;
  setDatabaseGeneration(generation: string): Promise<void>;
}
