import type {
  Attachment,
  Entity,
  Note,
  RecordByEntity,
  Section,
  Tab,
} from '../../contract/records';
import { EMPTY_CONTENT, type DatabaseState, type NoteContent } from './state';

export interface RecordSet {
  tabs?: readonly Tab[];
  notes?: readonly Note[];
  sections?: readonly Section[];
  attachments?: readonly Attachment[];
}

/** Immutable JSON values that are stored in the same transaction as the records. Null removes one. */
export interface ValueChanges {
  /** Small values that are read at startup; see `Database.getDeviceValue`. */
  deviceValues?: Record<string, unknown>;
  /** Values that are read on demand; see `Database.readEntries`. Keep each under 1 MB. */
  entries?: Record<string, unknown>;
}

/** Whole records to insert or replace. A soft delete is a record with `deletedAt` set. */
export interface Changes extends RecordSet, ValueChanges {
  /** Records to remove from storage. A note takes its content along; a tab does not take its notes. */
  purged?: RecordSet;
}

/** `previous` is null for an inserted record, `next` for a purged one. */
export type RecordChange<E extends Entity = Entity> = {
  [K in E]: {
    entity: K;
    id: string;
    previous: RecordByEntity[K] | null;
    next: RecordByEntity[K] | null;
  };
}[E];

function listNoteIds({ notes = [], sections = [], attachments = [] }: RecordSet): string[] {
  return [
    ...notes.map(({ id }) => id),
    ...[...sections, ...attachments].map(({ noteId }) => noteId),
  ];
}

function getLoadedContent(state: DatabaseState, noteId: string): NoteContent {
  const content = state.contents.get(noteId);
  const summary = state.summaries.get(noteId);
  if (!content && summary && summary.sectionIds.length + summary.attachmentIds.length > 0) {
    throw new Error(`commitChanges requires loadContents for noteId ${noteId}`);
  }
  return content ?? EMPTY_CONTENT;
}

function diffRecords<E extends Entity>(
  entity: E,
  stored: readonly RecordByEntity[E][],
  written: readonly RecordByEntity[E][],
  purged: readonly RecordByEntity[E][],
): RecordChange<E>[] {
  const storedById = new Map(stored.map((record) => [record.id, record]));
  const nextById = new Map<string, RecordByEntity[E] | null>([
    ...written.map((record) => [record.id, record] as const),
    ...purged.map((record) => [record.id, null] as const),
  ]);
  return [...nextById]
    .map(([id, next]) => ({ entity, id, previous: storedById.get(id) ?? null, next }))
    .filter(({ previous, next }) => previous !== next);
}

/**
 * Expands `changes` to one `RecordChange` per record, parents first, without modifying `state`.
 * A draft note that `changes` touches is inserted whole.
 */
export function listRecordChanges(state: DatabaseState, changes: Changes): RecordChange[] {
  const { tabs = [], notes = [], sections = [], attachments = [], purged = {} } = changes;
  const noteIds = [...new Set([...listNoteIds(changes), ...listNoteIds(purged)])];
  const unloadedId = noteIds.find((id) => state.unloadedNoteIds.has(id));
  if (unloadedId) throw new Error(`commitChanges requires loadNotes for noteId ${unloadedId}`);

  const isStored = (id: string): boolean => !state.draftNoteIds.has(id);
  const getNotes = (ids: string[]): Note[] => ids.flatMap((id) => state.notes.get(id) ?? []);
  const mergeContents = (ids: string[]): NoteContent => {
    const contents = [...new Set(ids)].map((id) => getLoadedContent(state, id));
    return {
      sections: contents.flatMap((content) => content.sections),
      attachments: contents.flatMap((content) => content.attachments),
    };
  };
  const draftIds = noteIds.filter((id) => !isStored(id));
  const stored = mergeContents(
    [...listNoteIds({ sections, attachments }), ...listNoteIds(purged)].filter(isStored),
  );
  const cascaded = mergeContents(listNoteIds({ notes: purged.notes }));

  return [
    ...diffRecords('tab', state.tabs, tabs, purged.tabs ?? []),
    ...diffRecords(
      'note',
      getNotes(noteIds.filter(isStored)),
      [...getNotes(draftIds), ...notes],
      purged.notes ?? [],
    ),
    ...diffRecords(
      'section',
      stored.sections,
      [...mergeContents(draftIds).sections, ...sections],
      [...cascaded.sections, ...(purged.sections ?? [])],
    ),
    ...diffRecords('attachment', stored.attachments, attachments, [
      ...cascaded.attachments,
      ...(purged.attachments ?? []),
    ]),
  ];
}
