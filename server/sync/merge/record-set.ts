import type { Entity, Timestamp } from '../../../contract/records';
import {
  getParentId,
  type ChangedFields,
  type SyncedRecord,
  type SyncVersion,
} from '../../../contract/sync-protocol';
import type { MergeOutput, RecordHeader, StoredRecord, VersionClock } from './types';

/** The writer of changes that no device has displayed yet; differs from every device id. */
export const SERVER_WRITER_ID = 'server';

interface WriteOptions {
  /** Records the write as an upsert of this writer, which blocks other devices' older deletes. */
  writerId?: string;
  fieldTimestamps?: ChangedFields;
}

/** An in-memory copy of the records that one merge reads, which versions and collects writes. */
export class RecordSet {
  /** Never precedes an earlier merge of the account, even on a server with a slower clock. */
  readonly now: Timestamp;
  private readonly previousVersion: SyncVersion;
  private latestVersion: SyncVersion;
  private readonly records = new Map<string, StoredRecord>();
  private readonly headersByParentId = new Map<string | null, Map<string, RecordHeader>>();
  private readonly writes = new Map<string, StoredRecord>();

  constructor({ now, latestVersion }: VersionClock) {
    this.now = Math.max(now, Math.floor(latestVersion / 1000));
    this.previousVersion = latestVersion;
    this.latestVersion = latestVersion;
  }

  addRecords(records: StoredRecord[]): void {
    for (const stored of records) {
      const previous = this.records.get(stored.id) ?? stored;
      this.headersByParentId.get(previous.parentId)?.delete(stored.id);
      this.records.set(stored.id, stored);
      if (stored.record) this.addHeaders([stored]);
    }
  }

  addHeaders(headers: RecordHeader[]): void {
    for (const header of headers) {
      const siblings = this.headersByParentId.get(header.parentId) ?? new Map();
      this.headersByParentId.set(header.parentId, siblings.set(header.id, header));
    }
  }

  getRecord(id: string | null): StoredRecord | undefined {
    return id === null ? undefined : this.records.get(id);
  }

  /** Returns the loaded descendants of `id`, parents first, without tombstones. */
  getDescendants(id: string): RecordHeader[] {
    const children = [...(this.headersByParentId.get(id)?.values() ?? [])];
    return children.flatMap((child) => [child, ...this.getDescendants(child.id)]);
  }

  writeRecord(entity: Entity, record: SyncedRecord, options: WriteOptions = {}): void {
    const previous = this.records.get(record.id);
    const revision = previous?.entity === 'note' ? (previous.record?.revision ?? 0) : 0;
    const syncVersion = this.allocateVersion();
    this.storeWrite({
      entity,
      id: record.id,
      parentId: getParentId(record),
      syncVersion,
      record: entity === 'note' ? { ...record, revision: revision + 1 } : record,
      fieldTimestamps: { ...previous?.fieldTimestamps, ...options.fieldTimestamps },
      upsertVersions: {
        ...previous?.upsertVersions,
        ...(options.writerId && { [options.writerId]: syncVersion }),
      },
    } as StoredRecord);
  }

  writeTombstone({ entity, id, parentId }: RecordHeader): void {
    this.storeWrite({
      entity,
      id,
      parentId,
      syncVersion: this.allocateVersion(),
      record: null,
      fieldTimestamps: {},
      upsertVersions: {},
    });
  }

  /** Gives `stored` a new version, so that every device pulls it again. */
  renewVersion(stored: StoredRecord, writerId?: string): void {
    if (stored.record) this.writeRecord(stored.entity, stored.record, { writerId });
    else this.writeTombstone(stored);
  }

  getOutput(): MergeOutput {
    const writes = [...this.writes.values()];
    return {
      writes,
      purgedAttachmentIds: writes
        .filter(({ entity, record }) => entity === 'attachment' && !record)
        .map(({ id }) => id),
      previousVersion: this.previousVersion,
      latestVersion: this.latestVersion,
    };
  }

  private allocateVersion(): SyncVersion {
    this.latestVersion = Math.max(this.now * 1000, this.latestVersion + 1);
    return this.latestVersion;
  }

  private storeWrite(stored: StoredRecord): void {
    this.addRecords([stored]);
    this.writes.set(stored.id, stored);
  }
}
