import type { UpsertOp } from '../../../contract/sync-protocol';
import { compareBodies } from './conflict-copy';
import type { StoredRecord } from './types';

function countStoredBytes(body: string): number {
  return Buffer.byteLength(JSON.stringify(body));
}

/**
 * Whether `op` adds a record, makes a conflict copy or enlarges a body. Other fields are short, so
 * an account without free storage can still rename, move and restore.
 */
export function needsStorage(op: UpsertOp, stored: StoredRecord | undefined): boolean {
  if (!stored?.record) return true;
  if (op.entity !== 'section' || stored.entity !== 'section') return false;
  const bodyRelation = compareBodies(op, stored);
  if (bodyRelation !== 'sequential') return bodyRelation === 'concurrent';
  return countStoredBytes(op.record.body) > countStoredBytes(stored.record.body);
}
