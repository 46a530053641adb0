import type { Entity, Timestamp } from '../../../../contract/records';
import type {
  ChangedFields,
  RejectionCode,
  SyncedRecord,
  SyncVersion,
} from '../../../../contract/sync-protocol';

export interface OpTarget {
  entity: Entity;
  entityId: string;
  /** The note that must be loaded to read the record; null for a tab. */
  noteId: string | null;
}

/**
 * `fields`: changes `changedFields`. `insert`: the same, for a record created on this device.
 * `record`: changes every field, from an unknown base.
 */
type UpsertScope = 'fields' | 'insert' | 'record';

/** Holds no values of the record; they are read when the op is frozen into a batch. */
export interface PendingOp extends OpTarget {
  id: string;
  op: 'upsert' | 'delete' | 'purge';
  queuedAt: Timestamp;
  scope?: UpsertScope;
  changedFields?: ChangedFields;
  /** The body that the edit started from. It is hashed when frozen, so a save never hashes. */
  base?: { body: string } | { hash: string };
  baseVersion?: SyncVersion;
  failureCode?: RejectionCode;
}

export const OP_KINDS = ['upsert', 'delete', 'purge'] as const;

export function getOpTarget(entity: Entity, record: SyncedRecord): OpTarget {
  const noteId = 'noteId' in record ? record.noteId : entity === 'note' ? record.id : null;
  return { entity, entityId: record.id, noteId };
}

/** The server has seen neither upsert, so the result starts from the base of `earlier`. */
export function coalesceUpserts(earlier: PendingOp, later: PendingOp): PendingOp {
  return {
    ...later,
    queuedAt: earlier.queuedAt,
    scope: later.scope === 'fields' || earlier.scope === 'record' ? earlier.scope : later.scope,
    changedFields: { ...earlier.changedFields, ...later.changedFields },
    base: earlier.base ?? later.base,
  };
}

/** Whether dropping `op` would lose text or a file that no other device has. */
export function carriesContent({ op, scope, changedFields = {} }: PendingOp): boolean {
  return (
    op === 'upsert' &&
    (scope !== 'fields' || ['title', 'heading', 'body'].some((field) => field in changedFields))
  );
}
