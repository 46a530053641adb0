import { DAY_MS, DELETED_RETENTION_MS } from '../../../contract/limits';
import type { Entity, RecordByEntity, Timestamp } from '../../../contract/records';
import type { Database } from '../../data/database';

export type DeletedItem = {
  [E in Entity]: { entity: E; record: RecordByEntity[E]; deletedAt: Timestamp };
}[Entity];

/** A deleted note, or a deleted part of a note. */
export type NoteItem = Exclude<DeletedItem, { entity: 'tab' }>;

export function getItemNoteId({ entity, record }: NoteItem): string {
  return entity === 'note' ? record.id : record.noteId;
}

function listDeletedItems<E extends Entity>(
  entity: E,
  records: readonly RecordByEntity[E][],
): DeletedItem[] {
  return records.flatMap((record) =>
    record.deletedAt === null
      ? []
      : [{ entity, record, deletedAt: record.deletedAt } as DeletedItem],
  );
}

/** Returns every soft-deleted record, the latest first. */
export async function readDeletedItems(database: Database): Promise<DeletedItem[]> {
  const state = database.getState();
  await database.loadNotes([...state.unloadedNoteIds]);
  const parentIds = [...state.summaries].flatMap(([id, summary]) =>
    summary.hasDeletedChild ? id : [],
  );
  const contents = [...(await database.readContents(parentIds)).values()];
  return [
    ...listDeletedItems('tab', state.tabs),
    ...listDeletedItems('note', [...state.notes.values()]),
    ...listDeletedItems(
      'section',
      contents.flatMap((content) => content.sections),
    ),
    ...listDeletedItems(
      'attachment',
      contents.flatMap((content) => content.attachments),
    ),
  ].sort((left, right) => right.deletedAt - left.deletedAt);
}

export function countDaysLeft(deletedAt: Timestamp, now: Timestamp): number {
  return Math.ceil((DELETED_RETENTION_MS - Math.max(0, now - deletedAt)) / DAY_MS);
}
