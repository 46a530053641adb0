import type { Entity, Timestamp } from '../../../contract/records';
import type { ChangedFields, PulledRecord, SyncVersion } from '../../../contract/sync-protocol';

export type StoredRecord<E extends Entity = Entity> = PulledRecord<E> & {
  /** The time of the winning edit per field. */
  fieldTimestamps: ChangedFields;
  /** The version of the latest upsert per device id. */
  upsertVersions: Record<string, SyncVersion>;
};

/** A stored record without its content. */
export type RecordHeader = Pick<StoredRecord, 'entity' | 'id' | 'parentId' | 'upsertVersions'>;

/** Reads one account's records. A merge calls each method at most once, never with no ids. */
export interface RecordReader {
  /** Returns the records with `ids`, their parents and their grandparents, tombstones included. */
  readWithAncestors(ids: string[]): Promise<StoredRecord[]>;
  /** Returns the records whose `parentId` is in `parentIds`. Tombstones may be left out. */
  readChildren(parentIds: string[]): Promise<StoredRecord[]>;
  /** Returns the children and grandchildren of `ids`, without tombstones. */
  readDescendantHeaders(ids: string[]): Promise<RecordHeader[]>;
}

export interface VersionClock {
  now: Timestamp;
  /** The account's newest version, read before any record. */
  latestVersion: SyncVersion;
}

export interface MergeContext extends VersionClock {
  deviceId: string;
  /** Rejects the ops that need more storage. */
  isStorageFull: boolean;
  createId(): string;
}

export interface MergeOutput {
  /** The rows to insert or replace; each id occurs once. */
  writes: StoredRecord[];
  /** The attachments whose files must be removed in the same transaction. */
  purgedAttachmentIds: string[];
  /** The account's newest version before and after the writes. */
  previousVersion: SyncVersion;
  latestVersion: SyncVersion;
}
