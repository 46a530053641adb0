import { hashBody, hashBodyInSlices } from '../../../../contract/sync-hash';
import {
  EDITABLE_FIELDS,
  MAX_BATCH_BYTES,
  type PushOp,
  type SyncedRecord,
} from '../../../../contract/sync-protocol';
import { splitIntoChunks } from '../../../data/storage';
import type { PendingOp } from '../queue/pendingOps';
import type { FrozenOp, SyncQueue } from '../queue/SyncQueue';
import { throwIfAborted } from './errors';
import { findLocalRecord, isForeignRecord, type LocalRecord } from './localRecords';
import type { SyncContext } from './types';

/** Below `MAX_BATCH_OP_COUNT`, because freezing a batch is one task that input has to wait for. */
export const OPS_PER_BATCH = 250;
const OPS_PER_LOAD = 50;
/** Upserts parent first, then deletes, then purges. */
const SEND_ORDER = ['tab', 'note', 'section', 'attachment', 'delete', 'purge'] as const;

function listNextOps(queue: SyncQueue): PendingOp[] {
  const groups = SEND_ORDER.map((): PendingOp[] => []);
  for (const op of queue.listOps()) {
    const group = groups[SEND_ORDER.indexOf(op.op === 'upsert' ? op.entity : op.op)];
    if (group && group.length < OPS_PER_BATCH && !op.failureCode) group.push(op);
  }
  return groups.flat().slice(0, OPS_PER_BATCH);
}

function omitDeviceFields(record: LocalRecord): SyncedRecord {
  const { ownerId, localUri, uploadState, ...synced } = record as LocalRecord &
    Record<'ownerId' | 'localUri' | 'uploadState', unknown>;
  return synced;
}

export function buildPushOp(frozen: FrozenOp): PushOp {
  const {
    id,
    entity,
    entityId,
    noteId,
    op,
    record,
    base,
    changedFields = {},
    baseVersion,
  } = frozen;
  if (op === 'purge' && noteId && noteId !== entityId) {
    return { id, entity, entityId, op, parentId: noteId };
  }
  if (!record) return { id, entity, entityId, op, baseVersion } as PushOp;
  const upsert = { id, entity, entityId, op, record };
  if (frozen.scope !== 'record') {
    const baseBodyHash = base && 'hash' in base ? base.hash : null;
    return { ...upsert, changedFields, baseBodyHash } as PushOp;
  }
  const fields = [...EDITABLE_FIELDS[entity], ...(record.deletedAt === null ? ['deletedAt'] : [])];
  return {
    ...upsert,
    changedFields: Object.fromEntries(fields.map((field) => [field, record.updatedAt])),
    baseBodyHash: null,
  } as PushOp;
}

/** Stops at the first op that does not fit or is not loaded, so no op overtakes its parent. */
function takeOps(context: SyncContext, hashByBody: Map<string, string>): FrozenOp[] {
  const { database, queue } = context;
  const state = database.getState();
  const encoder = new TextEncoder();
  const batch: FrozenOp[] = [];
  let byteCount = 0;
  for (const op of listNextOps(queue)) {
    const frozen: FrozenOp = { ...op };
    if (op.op === 'upsert') {
      if (op.noteId !== null && !state.contents.has(op.noteId)) break;
      const record = findLocalRecord(state, op);
      if (!record || isForeignRecord(context, op)) {
        queue.removeOp('upsert', op.entityId);
        continue;
      }
      frozen.record = omitDeviceFields(record);
      if (op.base && 'body' in op.base) {
        frozen.base = { hash: hashByBody.get(op.base.body) ?? hashBody(op.base.body) };
      }
    }
    byteCount += encoder.encode(JSON.stringify(buildPushOp(frozen))).length + 1;
    if (byteCount > MAX_BATCH_BYTES && batch.length > 0) break;
    queue.removeOp(op.op, op.entityId);
    batch.push(frozen);
  }
  return batch;
}

/** Moves the next ops, with their records' current values, from the queue into `queue.batch`. */
export async function freezeBatch(context: SyncContext): Promise<void> {
  const { database, queue, signal, startTimer } = context;
  const yieldToInput = (): Promise<void> => new Promise((resolve) => startTimer(resolve, 0));
  const hashByBody = new Map<string, string>();
  const ops = listNextOps(queue).filter(({ op }) => op === 'upsert');
  const releaseContents = database.retainContents(ops.flatMap(({ noteId }) => noteId ?? []));
  try {
    let loadedLength = 0;
    for (const chunk of splitIntoChunks(ops, OPS_PER_LOAD)) {
      if (loadedLength > MAX_BATCH_BYTES) break;
      await database.loadContents([...new Set(chunk.flatMap(({ noteId }) => noteId ?? []))]);
      for (const op of chunk) {
        const record = findLocalRecord(database.getState(), op);
        if (record && 'body' in record) loadedLength += record.body.length;
        if (op.base && 'body' in op.base) {
          hashByBody.set(op.base.body, await hashBodyInSlices(op.base.body, yieldToInput));
        }
      }
    }
    throwIfAborted(signal);
    // A tab was claimed during the load: an edit in it would precede the insert of its note.
    if (queue.state.unqueuedTabIds.length > 0) return;
    const batch = takeOps(context, hashByBody);
    if (batch.length === 0) return;
    queue.setBatch(batch);
    queue.updateState({ batchSequence: queue.state.batchSequence + 1 });
  } finally {
    releaseContents();
  }
}
