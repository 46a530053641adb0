import { DELETED_RETENTION_MS } from '../../../contract/limits';
import { opTargetSchema, pushOpSchema } from '../../../contract/sync';
import { getParentId, type OpResult, type PushOp } from '../../../contract/sync-protocol';
import { compareBodies } from './conflict-copy';
import { purgeRecord } from './merge-delete';
import { mergeOp, rejectOp } from './merge-op';
import { RecordSet } from './record-set';
import type { MergeContext, MergeOutput, RecordReader, StoredRecord, VersionClock } from './types';

export type * from './types';

type ParsedOp = PushOp | { op: 'invalid'; entityId: string | null };

function parseOp(value: unknown): ParsedOp {
  return (
    pushOpSchema.safeParse(value).data ?? {
      op: 'invalid',
      entityId: opTargetSchema.safeParse(value).data?.entityId ?? null,
    }
  );
}

async function readDistinct<T>(
  ids: (string | null)[],
  read: (ids: string[]) => Promise<T[]>,
): Promise<T[]> {
  const distinctIds = [...new Set(ids)].filter((id) => id !== null);
  return distinctIds.length > 0 ? read(distinctIds) : [];
}

/** Reads everything that merging `ops` can touch. A batch of plain edits takes one read. */
async function loadRecords(
  reader: RecordReader,
  ops: ParsedOp[],
  clock: VersionClock,
): Promise<RecordSet> {
  const records = new RecordSet(clock);
  const upserts = ops.filter((op) => op.op === 'upsert');
  const targetIds = [
    ...ops.map((op) => op.entityId),
    ...upserts.map((op) => getParentId(op.record)),
  ];
  records.addRecords(await readDistinct(targetIds, (ids) => reader.readWithAncestors(ids)));

  const removedIds = new Set(
    ops.filter(({ op }) => op === 'delete' || op === 'purge').map((op) => op.entityId),
  );
  const movedNoteIds = upserts
    .filter((op) => op.entity === 'note' && removedIds.has(op.record.tabId))
    .map((op) => op.entityId);
  records.addHeaders(
    await readDistinct([...removedIds, ...movedNoteIds], (ids) =>
      reader.readDescendantHeaders(ids),
    ),
  );

  const conflictedNoteIds = upserts
    .filter((op) => compareBodies(op, records.getRecord(op.entityId)) === 'concurrent')
    .map((op) => records.getRecord(op.entityId)?.parentId ?? null);
  records.addRecords(await readDistinct(conflictedNoteIds, (ids) => reader.readChildren(ids)));
  return records;
}

/** Validates and merges `uncheckedOps` in order. */
export async function applyBatch(
  reader: RecordReader,
  uncheckedOps: unknown[],
  context: MergeContext,
): Promise<MergeOutput & { results: OpResult[] }> {
  const ops = uncheckedOps.map(parseOp);
  const records = await loadRecords(reader, ops, context);
  const results = ops.map((op) =>
    op.op === 'invalid'
      ? rejectOp(records, records.getRecord(op.entityId), 'invalid_op')
      : mergeOp(records, op, context),
  );
  return { ...records.getOutput(), results };
}

/** Purges those of `candidateIds` that were deleted at least `DELETED_RETENTION_MS` ago. */
export async function purgeExpiredRecords(
  reader: RecordReader,
  candidateIds: string[],
  clock: VersionClock,
): Promise<MergeOutput> {
  const records = new RecordSet(clock);
  records.addRecords(await readDistinct(candidateIds, (ids) => reader.readWithAncestors(ids)));
  records.addHeaders(await readDistinct(candidateIds, (ids) => reader.readDescendantHeaders(ids)));
  for (const id of candidateIds) {
    const stored = records.getRecord(id);
    const deletedAt = stored?.record?.deletedAt ?? Infinity;
    if (stored && deletedAt + DELETED_RETENTION_MS <= clock.now) purgeRecord(records, stored);
  }
  return records.getOutput();
}

/** Sets the `remotePath` of `attachment`, which tells other devices to download its file. */
export function markFileStored(
  attachment: StoredRecord<'attachment'>,
  clock: VersionClock,
): MergeOutput {
  const records = new RecordSet(clock);
  records.addRecords([attachment]);
  if (attachment.record) {
    const remotePath = `/files/${attachment.id}`;
    records.writeRecord('attachment', { ...attachment.record, remotePath });
  }
  return records.getOutput();
}
