import {
  getParentId,
  type OpResult,
  type PushOp,
  type RejectionCode,
  type UpsertOp,
} from '../../../contract/sync-protocol';
import { deleteRecord, purgeRecord } from './merge-delete';
import { insertRecord, updateRecord } from './merge-upsert';
import { SERVER_WRITER_ID, type RecordSet } from './record-set';
import { needsStorage } from './storage-growth';
import type { MergeContext, StoredRecord } from './types';

/**
 * The sender still displays the rejected change, so it counts as another device's upsert: after a
 * rejected move, deleting the tab that looks empty must not take the note with it.
 */
export function rejectOp(
  records: RecordSet,
  stored: StoredRecord | undefined,
  code: RejectionCode,
): OpResult {
  if (stored) records.renewVersion(stored, SERVER_WRITER_ID);
  return { status: 'rejected', code };
}

function mergeUpsert(records: RecordSet, op: UpsertOp, context: MergeContext): OpResult {
  const stored = records.getRecord(op.entityId);
  if (stored && 'noteId' in op.record && op.record.noteId !== stored.parentId) {
    return rejectOp(records, stored, 'invalid_op');
  }
  if (context.isStorageFull && needsStorage(op, stored)) {
    // No move is rejected here, so the op counts as the sender's, who can then delete the record.
    if (stored) records.renewVersion(stored, context.deviceId);
    return { status: 'rejected', code: 'quota_exceeded' };
  }
  if (op.entity !== 'tab' && (!stored || op.changedFields.tabId !== undefined)) {
    const parent = records.getRecord(getParentId(op.record));
    if (parent?.entity !== (op.entity === 'note' ? 'tab' : 'note')) {
      return rejectOp(records, stored, 'parent_missing');
    }
    if (parent.entity === 'note' && !parent.record) {
      return rejectOp(records, parent, 'record_purged');
    }
  }
  return stored ? updateRecord(records, op, stored, context) : insertRecord(records, op, context);
}

/**
 * Merges one validated op into `records`. Every op gives its record a new version, even one that
 * loses or changes nothing, because the sender ignored pulled values while the op was pending.
 */
export function mergeOp(records: RecordSet, op: PushOp, context: MergeContext): OpResult {
  const stored = records.getRecord(op.entityId);
  if (stored && stored.entity !== op.entity) return rejectOp(records, stored, 'invalid_op');
  if (stored && !stored.record) return rejectOp(records, stored, 'record_purged');
  if (op.op === 'upsert') return mergeUpsert(records, op, context);
  if (op.op === 'delete') {
    return stored ? deleteRecord(records, op, stored, context.deviceId) : { status: 'applied' };
  }
  if (stored) return purgeRecord(records, stored);
  // The record's upsert was rejected. Its device still needs a tombstone to remove it.
  records.writeTombstone({
    entity: op.entity,
    id: op.entityId,
    parentId: op.parentId ?? null,
    upsertVersions: {},
  });
  return { status: 'applied' };
}
