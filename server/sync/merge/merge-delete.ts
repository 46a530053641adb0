import type { DeleteOp, OpResult } from '../../../contract/sync-protocol';
import type { RecordSet } from './record-set';
import type { StoredRecord } from './types';

/** `deletedAt` is the server's time, so that a slow device clock cannot shorten the retention. */
export function deleteRecord(
  records: RecordSet,
  op: DeleteOp,
  stored: StoredRecord,
  deviceId: string,
): OpResult {
  const hasUnseenUpsert = [stored, ...records.getDescendants(stored.id)].some((header) =>
    Object.entries(header.upsertVersions).some(
      ([writerId, version]) => writerId !== deviceId && version > op.baseVersion,
    ),
  );
  if (stored.record?.deletedAt === null && !hasUnseenUpsert) {
    records.writeRecord(stored.entity, { ...stored.record, deletedAt: records.now });
    return { status: 'applied' };
  }
  records.renewVersion(stored);
  return { status: stored.record?.deletedAt === null ? 'conflict' : 'applied' };
}

/** Replaces `stored` and its descendants with tombstones, unless it is no longer deleted. */
export function purgeRecord(records: RecordSet, stored: StoredRecord): OpResult {
  if (stored.record?.deletedAt === null) {
    records.renewVersion(stored);
    return { status: 'conflict' };
  }
  for (const header of [stored, ...records.getDescendants(stored.id)]) {
    records.writeTombstone(header);
  }
  return { status: 'applied' };
}
