import type { Timestamp } from '../../contract/records';
import type { PulledRecord, SyncVersion } from '../../contract/sync-protocol';
import type { MergeOutput, RecordReader, StoredRecord } from './merge';

/** A device's most recent batch. */
export interface BatchRow {
  userId: string;
  deviceId: string;
  batchSequence: number;
  contentHash: string;
  resultsJson: string;
}

export interface AccountState {
  latestVersion: SyncVersion;
  /** The size of the account's records and files. */
  usedBytes: number;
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

export function omitMergeState({
  fieldTimestamps,
  upsertVersions,
  ...pulled
}: StoredRecord): PulledRecord {
  return pulled;
}

export interface RecordStore {
  /**
   * Locks the account's row until the transaction ends. After waiting for the lock, `usedBytes`
   * can predate the previous holder's changes to files.
   */
  lockAccount(userId: string): Promise<AccountState | undefined>;
  getUsedBytes(userId: string): Promise<number>;
  createReader(userId: string): RecordReader;
  /**
   * Writes atomically under the account's row lock. Returns false and writes nothing when the
   * account has left `output.previousVersion`, or the device of `batch` has used its sequence.
   */
  write(userId: string, output: MergeOutput, batch?: BatchRow): Promise<boolean>;
  findBatch(userId: string, deviceId: string): Promise<BatchRow | undefined>;
  readPage(userId: string, since: SyncVersion, limits: PageLimits): Promise<RecordPage>;
  countSince(userId: string, since: SyncVersion): Promise<number>;
  /** Returns up to `limit` records with `deletedAt <= cutoff`, grouped by account. */
  listDeleted(cutoff: Timestamp, limit: number): Promise<{ userId: string; ids: string[] }[]>;
  setDatabaseGeneration(generation: string): Promise<void>;
}
