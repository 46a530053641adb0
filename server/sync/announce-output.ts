import type { VersionEvent } from '../../contract/sync-protocol';
import type { EventBus } from '../event-bus';
import type { MergeOutput } from './merge';
import { omitMergeState } from './record-store';

/** Leaves room for the other fields of an event in the 8,000 bytes of a NOTIFY payload. */
const MAX_RECORD_BYTES = 7500;
/** Avoids serializing a batch that cannot fit: no record is smaller than 100 bytes. */
const MAX_RECORD_COUNT = MAX_RECORD_BYTES / 100;

/** Includes the records of a small `output`, which saves each up-to-date device a pull. */
function createVersionEvent({
  writes,
  previousVersion: since,
  latestVersion: version,
}: MergeOutput): VersionEvent {
  if (writes.length > MAX_RECORD_COUNT) return { version };
  const records = writes
    .map(omitMergeState)
    .sort((left, right) => left.syncVersion - right.syncVersion);
  if (Buffer.byteLength(JSON.stringify(records)) > MAX_RECORD_BYTES) return { version };
  return { version, changes: { since, records } };
}

/** Tells the account's devices of `output`, which must have been committed. */
export function announceOutput(events: EventBus, userId: string, output: MergeOutput): void {
  if (output.writes.length === 0) return;
  events.publish({ type: 'recordsChanged', userId, ...createVersionEvent(output) });
}
