import { POSITION_STEP } from '../../../contract/positions';
import {
  EDITABLE_FIELDS,
  RECOVERED_TAB_NAME,
  type ChangedFields,
  type EditableField,
  type FieldValues,
  type OpResult,
  type SyncedRecord,
  type UpsertOp,
} from '../../../contract/sync-protocol';
import { compareBodies, writeConflictCopy } from './conflict-copy';
import { SERVER_WRITER_ID, type RecordSet } from './record-set';
import type { MergeContext, StoredRecord } from './types';

/** A new value in one of these fields restores a deleted record and its ancestors. */
const RESTORING_FIELDS = new Set<EditableField>(['name', 'title', 'heading', 'body', 'tabId']);
/** Sorts a recovered tab last without reading the account's other tabs. */
const RECOVERED_TAB_POSITION = POSITION_STEP * 2 ** 20;

function clampTimestamps(records: RecordSet, changedFields: ChangedFields): ChangedFields {
  return Object.fromEntries(
    Object.entries(changedFields).map(([field, time]) => [field, Math.min(time, records.now)]),
  );
}

function recoverTab(records: RecordSet, id: string): void {
  const tab = {
    id,
    name: RECOVERED_TAB_NAME,
    color: 0,
    position: RECOVERED_TAB_POSITION,
    templateNoteId: null,
    createdAt: records.now,
    updatedAt: records.now,
    archivedAt: null,
    deletedAt: null,
  };
  records.writeRecord('tab', tab, { writerId: SERVER_WRITER_ID });
}

function restoreWithAncestors(records: RecordSet, id: string | null): void {
  const stored = records.getRecord(id);
  if (!stored) return;
  restoreWithAncestors(records, stored.parentId);
  // `mergeOp` rejects an op under a purged note, so a tombstone here is a tab's.
  if (!stored.record) recoverTab(records, stored.id);
  else if (stored.record.deletedAt !== null) {
    records.writeRecord(stored.entity, { ...stored.record, deletedAt: null });
  }
}

export function insertRecord(records: RecordSet, op: UpsertOp, context: MergeContext): OpResult {
  const record = {
    ...op.record,
    ...(op.entity === 'attachment' && { remotePath: null }),
    updatedAt: Math.min(op.record.updatedAt, records.now),
    deletedAt: op.record.deletedAt === null ? null : records.now,
  };
  records.writeRecord(op.entity, record, {
    writerId: context.deviceId,
    fieldTimestamps: clampTimestamps(records, op.changedFields),
  });
  restoreWithAncestors(records, records.getRecord(op.entityId)?.parentId ?? null);
  return { status: 'applied' };
}

export function updateRecord(
  records: RecordSet,
  op: UpsertOp,
  stored: StoredRecord,
  context: MergeContext,
): OpResult {
  const storedValues: FieldValues = stored.record ?? {};
  const incomingValues: FieldValues = op.record;
  const merged = { ...stored.record } as SyncedRecord;
  const editTimes = clampTimestamps(records, op.changedFields);
  const bodyRelation = compareBodies(op, stored);
  const fieldTimestamps: ChangedFields = {};
  let shouldRestore = editTimes.deletedAt !== undefined && merged.deletedAt !== null;
  let hasLostField = false;

  for (const field of EDITABLE_FIELDS[op.entity]) {
    const editTime = editTimes[field];
    if (editTime === undefined || (field === 'body' && bodyRelation === 'unchanged')) continue;
    const value = incomingValues[field];
    const isNewValue = value !== storedValues[field];
    const storedTime = stored.fieldTimestamps[field] ?? -Infinity;
    if (isNewValue && RESTORING_FIELDS.has(field)) shouldRestore = true;
    if (editTime >= storedTime || (field === 'body' && bodyRelation === 'sequential')) {
      Object.assign(merged, { [field]: value, updatedAt: Math.max(merged.updatedAt, editTime) });
      fieldTimestamps[field] = Math.max(editTime, storedTime);
    } else if (isNewValue) hasLostField = true;
  }

  // The copy gets the lower version, so a device stores it before it replaces the losing body.
  if (op.entity === 'section' && bodyRelation === 'concurrent') {
    const losingBody = 'body' in fieldTimestamps ? String(storedValues.body) : op.record.body;
    if (losingBody !== '') writeConflictCopy(records, op, losingBody, context);
  }
  records.writeRecord(op.entity, merged, { writerId: context.deviceId, fieldTimestamps });
  if (shouldRestore) restoreWithAncestors(records, op.entityId);
  return { status: hasLostField || bodyRelation === 'concurrent' ? 'conflict' : 'applied' };
}
