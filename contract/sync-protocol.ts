import type { Attachment, Entity, Note, Section, Tab, Timestamp } from './records';

/** Limits of one push request. The largest valid op, 100,000 escaped characters, is 600 kB. */
export const MAX_BATCH_BYTES = 1_000_000;
export const MAX_BATCH_OP_COUNT = 1_000;

/** Carries the lowercase hex SHA-256 of the body of `PUT /files/:id` and `GET /files/:id`. */
export const FILE_HASH_HEADER = 'x-content-sha256';

/** The server repeats its newest version at this interval, so a client can detect a dead socket. */
export const EVENTS_HEARTBEAT_MS = 25_000;
export const EVENTS_CLOSE_CODES = {
  unauthorized: 4401,
  planRequired: 4403,
  tokenExpired: 4408,
} as const;

export const CONFLICT_COPY_HEADING = 'Conflict copy';
export const RECOVERED_TAB_NAME = 'Recovered';

/** Microseconds since the Unix epoch. Unique and increasing within an account; 0 precedes all. */
export type SyncVersion = number;

/** The records without their per-device fields. */
export interface SyncedRecordByEntity {
  tab: Omit<Tab, 'ownerId'>;
  note: Note;
  section: Section;
  attachment: Omit<Attachment, 'localUri' | 'uploadState'>;
}

export type SyncedRecord = SyncedRecordByEntity[Entity];

/** The fields that an upsert can change on an existing record. A `noteId` is never among them. */
export const EDITABLE_FIELDS = {
  tab: ['name', 'color', 'position', 'templateNoteId', 'archivedAt'],
  note: ['tabId', 'title', 'position'],
  section: ['heading', 'body', 'position', 'conflictOfSectionId'],
  attachment: ['fileName'],
} as const satisfies { [E in Entity]: readonly (keyof SyncedRecordByEntity[E])[] };

export type EditableField = (typeof EDITABLE_FIELDS)[Entity][number];

/** A view of any record that permits access by `EditableField`. */
export type FieldValues = Partial<Record<EditableField, unknown>>;

/** The time of the latest edit per field. The key `deletedAt` marks a restore. */
export type ChangedFields = Partial<Record<EditableField | 'deletedAt', Timestamp>>;

interface OpBase<E extends Entity = Entity> {
  id: string;
  entity: E;
  entityId: string;
}

export type UpsertOp<E extends Entity = Entity> = {
  [K in E]: OpBase<K> & {
    op: 'upsert';
    record: SyncedRecordByEntity[K];
    changedFields: ChangedFields;
    /** `hashBody` of the section body that the edit started from; null when there is none. */
    baseBodyHash: string | null;
  };
}[E];

export interface DeleteOp extends OpBase {
  op: 'delete';
  /** The deleting device had displayed every change up to this version. */
  baseVersion: SyncVersion;
}

export interface PurgeOp extends OpBase {
  op: 'purge';
  /** The note of a section or an attachment, for the tombstone of one that the server lacks. */
  parentId?: string;
}

export type PushOp = UpsertOp | DeleteOp | PurgeOp;

export type RejectionCode = 'invalid_op' | 'parent_missing' | 'record_purged' | 'quota_exceeded';

/** `conflict`: a field lost, a conflict copy was written, or a delete or purge was skipped. */
export type OpResult =
  { status: 'applied' | 'conflict' } | { status: 'rejected'; code: RejectionCode };

/** Error codes of the two 409 responses. */
export type SyncConflictCode = 'batch_sequence_used' | 'generation_mismatch';

export interface PushRequest {
  deviceId: string;
  batchSequence: number;
  /** Null until the client has received one; any other mismatch gets `generation_mismatch`. */
  databaseGeneration: string | null;
  ops: PushOp[];
}

export interface PushResponse {
  /** One per op, in the order of `ops`. */
  results: OpResult[];
  databaseGeneration: string;
}

export interface PullQuery {
  since: SyncVersion;
  databaseGeneration?: string;
  /** Counting on every page would make a first sync quadratic. */
  skipCount?: boolean;
}

/** A null `record` is a tombstone. `parentId` is a note's tab, or a child's note. */
export type PulledRecord<E extends Entity = Entity> = {
  [K in E]: {
    entity: K;
    id: string;
    parentId: string | null;
    syncVersion: SyncVersion;
    record: SyncedRecordByEntity[K] | null;
  };
}[E];

export interface PullResponse {
  /** In ascending `syncVersion`. */
  records: PulledRecord[];
  /** The last record's version, or `since` for an empty page. */
  nextCursor: SyncVersion;
  hasMore: boolean;
  /** The number of records after `nextCursor`; 0 with `skipCount`. */
  remainingCount: number;
  databaseGeneration: string;
}

/** The records that one transaction wrote: what a pull from `since` returned at its commit. */
export interface CommittedChanges extends Pick<PullResponse, 'records'> {
  since: SyncVersion;
}

/** The only message that the server sends on `GET /sync/events`. */
export interface VersionEvent {
  version: SyncVersion;
  /** Present when `version` results from a small transaction. */
  changes?: CommittedChanges;
}

export function getParentId(record: SyncedRecord): string | null {
  if ('noteId' in record) return record.noteId;
  return 'tabId' in record ? record.tabId : null;
}
