import type { Attachment } from '../../../../contract/records';
import {
  EDITABLE_FIELDS,
  type PulledRecord,
  type SyncedRecord,
} from '../../../../contract/sync-protocol';
import { isLive, selectTab } from '../../../data/selectors';
import { carriesContent, type OpTarget } from '../queue/pendingOps';
import { claimTab } from '../queue/queueChanges';
import { throwIfAborted } from './errors';
import { updateTransfers } from './fileTransfers';
import {
  appendRecord,
  collectIdsWithAncestors,
  createRecordLists,
  findLocalRecord,
  isForeignRecord,
  runWithContents,
  type LocalRecord,
} from './localRecords';
import { recoverPurgedNotes } from './recoverNotes';
import type { SyncContext } from './types';

type PulledTarget = OpTarget & { record: SyncedRecord | null };

function getPulledTarget({ entity, id, parentId, record }: PulledRecord): PulledTarget {
  return { entity, entityId: id, noteId: entity === 'note' ? id : parentId, record };
}

function hasSameValues(left: object, right: object, fields: readonly string[]): boolean {
  return fields.every((field) => Reflect.get(left, field) === Reflect.get(right, field));
}

/**
 * A device restored from a backup of a never-synced device holds records whose ids the account
 * knows, with edits that were never queued. Once queued, they are merged or recovered.
 */
function queueUntrackedRecord(context: SyncContext, target: OpTarget, hasEdits: boolean): void {
  const { database, queue } = context;
  const state = database.getState();
  const tabId = state.notes.get(target.noteId ?? '')?.tabId ?? target.entityId;
  const tab = selectTab(state, tabId);
  if (tab?.ownerId === null) claimTab(queue, tab);
  const { unqueuedTabIds, queuedNoteIds } = queue.state;
  if (hasEdits && unqueuedTabIds.includes(tabId) && !queuedNoteIds.includes(target.noteId ?? '')) {
    queue.enqueue({ ...target, op: 'upsert', scope: 'record' });
  }
}

/** Combines a pulled record with the per-device fields and the fields that have a queued op. */
function mergeRecord(
  { queue, userId }: SyncContext,
  { entity, entityId }: OpTarget,
  pulled: SyncedRecord,
  local: LocalRecord | undefined,
): LocalRecord {
  const merged: Record<string, unknown> = { ...pulled };
  if (entity === 'tab') merged.ownerId = userId;
  if ('remotePath' in pulled) {
    const { localUri = null, uploadState } = (local ?? {}) as Partial<Attachment>;
    merged.localUri = localUri;
    merged.uploadState = pulled.remotePath
      ? 'synced'
      : uploadState === 'failed'
        ? 'failed'
        : 'local';
  }
  if (!local) return merged as unknown as LocalRecord;
  const upsert = queue.getOp('upsert', entityId);
  const keptFields = [
    ...(upsert?.scope === 'record' ? EDITABLE_FIELDS[entity] : []),
    ...Object.keys(upsert?.changedFields ?? {}),
    ...(queue.getOp('delete', entityId) ? ['deletedAt'] : []),
  ];
  for (const field of keptFields) merged[field] = Reflect.get(local, field);
  if (keptFields.length > 0) merged.updatedAt = Math.max(local.updatedAt, pulled.updatedAt);
  return merged as unknown as LocalRecord;
}

function commitRecords(context: SyncContext, targets: PulledTarget[]): Promise<void> {
  const { database, queue } = context;
  const state = database.getState();
  const written = createRecordLists();
  const purged = createRecordLists();
  let idsWithUnsentText: Set<string> | undefined;
  const attachments: Attachment[] = [];
  let hasTabArrived = false;

  for (const { record, ...target } of targets) {
    const { entity, entityId } = target;
    const local = findLocalRecord(state, target);
    if (!record) queue.removeEntityOps(entityId);
    if (isForeignRecord(context, target)) continue;
    if (!record) {
      if (local) appendRecord(purged, entity, local);
      continue;
    }
    if (local) {
      queueUntrackedRecord(context, target, !hasSameValues(local, record, EDITABLE_FIELDS[entity]));
    }
    // The server will restore the record for that text, so it stays on screen meanwhile.
    if (local && isLive(local) && !isLive(record)) {
      idsWithUnsentText ??= collectIdsWithAncestors(state, queue.listOps().filter(carriesContent));
      // Queueing a rejected restore again would repeat the rejection and this pull without end.
      const upsert = queue.getOp('upsert', entityId);
      const isRestoreRejected =
        upsert?.failureCode && upsert.changedFields?.deletedAt !== undefined;
      if (idsWithUnsentText.has(entityId) && !isRestoreRejected) {
        const changedFields = { deletedAt: record.updatedAt };
        queue.enqueue({ ...target, op: 'upsert', scope: 'fields', changedFields });
      }
    }
    const merged = mergeRecord(context, target, record, local);
    if ('remotePath' in merged) attachments.push(merged);
    if (local && hasSameValues(local, merged, Object.keys(merged))) continue;
    appendRecord(written, entity, merged);
    hasTabArrived ||= isInStrip(merged) && !isInStrip(local);
  }

  const purgedNoteIds = new Set<string | null>(purged.notes.map(({ id }) => id));
  for (const op of purgedNoteIds.size > 0 ? queue.listOps() : []) {
    if (purgedNoteIds.has(op.noteId)) queue.removeOp(op.op, op.entityId);
  }
  if (hasTabArrived) {
    // An open, still empty note is in no index, but its tab has to exist when it is saved.
    const openTabId = state.notes.get(context.getOpenNoteId() ?? '')?.tabId;
    purged.tabs.push(
      ...state.tabs.filter(
        (tab) =>
          tab.ownerId === null && tab.id !== openTabId && context.isUnmodifiedDefaultTab(tab),
      ),
    );
  }
  const purgedFiles = targets.filter(({ entity, record }) => entity === 'attachment' && !record);
  updateTransfers(
    queue,
    attachments,
    purgedFiles.map(({ entityId }) => entityId),
  );
  return queue.commit({ ...written, purged });
}

function isInStrip(record: LocalRecord | undefined): boolean {
  return !!record && 'archivedAt' in record && record.archivedAt === null && isLive(record);
}

/** Stores `records`, which are in version order, and the cursor after them in one transaction. */
export function storePulledRecords(context: SyncContext, records: PulledRecord[]): Promise<void> {
  const { database, queue, signal } = context;
  const targets = records.map(getPulledTarget);
  const tombstones = targets.filter(({ record }) => !record);
  return runWithContents(database, targets, () => {
    throwIfAborted(signal);
    for (const { record, ...target } of tombstones) {
      const local = findLocalRecord(database.getState(), target);
      if (local) queueUntrackedRecord(context, target, isLive(local));
    }
    return recoverPurgedNotes(context, tombstones, () => {
      // Unsaved input must be queued against the body that it was typed into.
      database.flushInput();
      queue.updateState({ lastPulledAt: records.at(-1)?.syncVersion });
      return commitRecords(context, targets);
    });
  });
}
