import { allocatePositions, compareByPosition } from '../../../contract/positions';
import type { Section } from '../../../contract/records';
import { hashBody } from '../../../contract/sync-hash';
import { CONFLICT_COPY_HEADING, type UpsertOp } from '../../../contract/sync-protocol';
import { SERVER_WRITER_ID, type RecordSet } from './record-set';
import type { MergeContext, StoredRecord } from './types';

/**
 * `unchanged`: the op carries no new body. `sequential`: it was made from the stored body, or
 * equals it. `concurrent`: it was made without seeing the stored body.
 */
type BodyRelation = 'unchanged' | 'sequential' | 'concurrent';

export function compareBodies(op: UpsertOp, stored: StoredRecord | undefined): BodyRelation {
  if (op.entity !== 'section' || op.changedFields.body === undefined) return 'unchanged';
  if (stored?.entity !== 'section' || !stored.record) return 'sequential';
  const storedBody = stored.record.body;
  if (storedBody === op.record.body || hashBody(storedBody) === op.baseBodyHash) {
    return 'sequential';
  }
  return hashBody(op.record.body) === op.baseBodyHash ? 'unchanged' : 'concurrent';
}

function getSections(records: RecordSet, noteId: string): Section[] {
  return records
    .getDescendants(noteId)
    .flatMap(({ id }) => {
      const stored = records.getRecord(id);
      return stored?.entity === 'section' && stored.record ? [stored.record] : [];
    })
    .sort(compareByPosition);
}

/**
 * Keeps `losingBody` directly below the section of `op`. An unresolved copy is reused when it
 * holds the same body, or the body that `op` replaced, so two devices that keep typing in one
 * section produce one copy.
 */
export function writeConflictCopy(
  records: RecordSet,
  op: UpsertOp<'section'>,
  losingBody: string,
  context: MergeContext,
): void {
  const { id: sectionId, noteId } = op.record;
  const sections = getSections(records, noteId);
  const copies = sections.filter(
    (section) => section.conflictOfSectionId === sectionId && section.deletedAt === null,
  );
  let copy =
    copies.find(({ body }) => body === losingBody) ??
    copies.find(({ body }) => hashBody(body) === op.baseBodyHash);
  if (!copy) {
    const index = sections.findIndex(({ id }) => id === sectionId) + 1;
    const { positions, renumbered } = allocatePositions(sections, index);
    for (const section of renumbered) records.writeRecord('section', section);
    copy = {
      id: context.createId(),
      noteId,
      heading: CONFLICT_COPY_HEADING,
      body: losingBody,
      position: positions[0] ?? 0,
      conflictOfSectionId: sectionId,
      updatedAt: records.now,
      deletedAt: null,
    };
  }
  records.writeRecord(
    'section',
    { ...copy, body: losingBody, updatedAt: records.now },
    { writerId: SERVER_WRITER_ID },
  );
}
