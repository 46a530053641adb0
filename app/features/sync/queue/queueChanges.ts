import type { Note, Tab } from '../../../../contract/records';
import {
  EDITABLE_FIELDS,
  type ChangedFields,
  type FieldValues,
} from '../../../../contract/sync-protocol';
import type { RecordChange } from '../../../data/changes';
import type { DatabaseState } from '../../../data/state';
import { getOpTarget, type OpTarget } from './pendingOps';
import type { SyncQueue } from './SyncQueue';

export function queueDelete(queue: SyncQueue, target: OpTarget): void {
  const { state, partialBase } = queue;
  const hasPartialBase = partialBase && !partialBase.excludedIds.has(target.entityId);
  const baseVersion = Math.max(state.baseVersion, hasPartialBase ? partialBase.version : 0);
  queue.enqueue({ ...target, op: 'delete', baseVersion });
}

/** Queues a local change of a record that the account of `queue` owns. */
export function queueChange(
  queue: SyncQueue,
  { entity, id, previous, next }: RecordChange,
  baseBody?: string,
): void {
  if (!next) {
    // Only a signed-out device purges. The server may still have the record, or restore it.
    queue.removeOp('upsert', id);
    queue.updateState({ lastPulledAt: 0 });
    return;
  }
  const target = getOpTarget(entity, next);
  const wasDeleted = previous !== null && previous.deletedAt !== null;
  const changedFields: ChangedFields = {};
  for (const field of previous ? EDITABLE_FIELDS[entity] : []) {
    if ((previous as FieldValues)[field] !== (next as FieldValues)[field]) {
      changedFields[field] = next.updatedAt;
    }
  }
  if (wasDeleted && next.deletedAt === null) changedFields.deletedAt = next.updatedAt;

  if (!previous) queue.enqueue({ ...target, op: 'upsert', scope: 'insert' });
  else if (Object.keys(changedFields).length > 0) {
    const base =
      'body' in previous && 'body' in changedFields
        ? { body: baseBody ?? previous.body }
        : undefined;
    queue.enqueue({ ...target, op: 'upsert', scope: 'fields', changedFields, base });
  }
  if (!wasDeleted && next.deletedAt !== null) queueDelete(queue, target);
}

/** Queues a loaded note with its sections and attachments. Their content need not be loaded. */
export function queueWholeNote(queue: SyncQueue, state: DatabaseState, note: Note): void {
  const summary = state.summaries.get(note.id);
  const idsByEntity = [
    ['note', [note.id]],
    ['section', summary?.sectionIds ?? []],
    ['attachment', summary?.attachmentIds ?? []],
  ] as const;
  for (const [entity, ids] of idsByEntity) {
    for (const entityId of ids) {
      queue.enqueue({ entity, entityId, noteId: note.id, op: 'upsert', scope: 'record' });
    }
  }
  // Inserting the sections of a deleted note restores it on the server.
  if (note.deletedAt !== null && note.revision === 0) {
    queue.enqueue({ ...getOpTarget('note', note), op: 'delete', baseVersion: 0 });
  }
}

/** Gives `tab` to the account of `queue`. The engine queues its notes before the next push. */
export function claimTab(queue: SyncQueue, tab: Tab): void {
  queue.enqueue({ ...getOpTarget('tab', tab), op: 'upsert', scope: 'insert' });
  queue.updateState({ unqueuedTabIds: [...queue.state.unqueuedTabIds, tab.id] });
  void queue.commit({ tabs: [{ ...tab, ownerId: queue.userId }] });
}
