import { randomUUID } from 'node:crypto';

import type { Entity } from '../../contract/records';
import { hashBody } from '../../contract/sync-hash';
import {
  EDITABLE_FIELDS,
  type DeleteOp,
  type PurgeOp,
  type SyncedRecordByEntity,
  type UpsertOp,
} from '../../contract/sync-protocol';

const DEFAULT_FIELDS = {
  tab: { name: 'Project', color: 0, position: 0, templateNoteId: null, archivedAt: null },
  note: { title: '', position: 0, revision: 0 },
  section: { heading: '', body: '', position: 0, conflictOfSectionId: null },
  attachment: { kind: 'file', fileName: 'file.txt', mimeType: 'text/plain', remotePath: null },
};

type Fields<E extends Entity> = Partial<SyncedRecordByEntity[E]>;

/** Returns the upsert of a new record. `fields` must name the parent, and an attachment's size. */
export function createInsertOp<E extends Entity>(entity: E, fields: Fields<E> = {}): UpsertOp<E> {
  const now = Date.now();
  const record = {
    id: randomUUID(),
    ...DEFAULT_FIELDS[entity],
    ...(entity !== 'section' && { createdAt: now }),
    updatedAt: now,
    deletedAt: null,
    ...fields,
  };
  return {
    id: randomUUID(),
    op: 'upsert',
    entity,
    entityId: record.id,
    record,
    changedFields: Object.fromEntries(EDITABLE_FIELDS[entity].map((field) => [field, now])),
    baseBodyHash: null,
  } as unknown as UpsertOp<E>;
}

/** Returns the upsert of a device that has seen `previous` and changes `fields`. */
export function createEditOp<E extends Entity>(
  previous: UpsertOp<E>,
  fields: Fields<E>,
): UpsertOp<E> {
  const record: SyncedRecordByEntity[Entity] = previous.record;
  const updatedAt = Math.max(Date.now(), record.updatedAt + 1);
  return {
    ...previous,
    id: randomUUID(),
    record: { ...record, ...fields, updatedAt },
    changedFields: Object.fromEntries(Object.keys(fields).map((field) => [field, updatedAt])),
    baseBodyHash: 'body' in record ? hashBody(record.body) : null,
  };
}

/** The deleting device has seen every change. */
export function createDeleteOp({ entity, entityId }: UpsertOp): DeleteOp {
  return { id: randomUUID(), op: 'delete', entity, entityId, baseVersion: Number.MAX_SAFE_INTEGER };
}

export function createPurgeOp({ entity, entityId }: UpsertOp): PurgeOp {
  return { id: randomUUID(), op: 'purge', entity, entityId };
}

/** Returns the upserts of a tab with one note, which has one section. */
export function createNoteOps(body = ''): [UpsertOp<'tab'>, UpsertOp<'note'>, UpsertOp<'section'>] {
  const tab = createInsertOp('tab');
  const note = createInsertOp('note', { tabId: tab.entityId });
  return [tab, note, createInsertOp('section', { noteId: note.entityId, body })];
}
