import type {
  Attachment,
  Entity,
  Note,
  RecordByEntity,
  Section,
  Tab,
} from '../../../../contract/records';
import type { Database } from '../../../data/database';
import { selectNoteIndex, selectTab } from '../../../data/selectors';
import type { DatabaseState } from '../../../data/state';
import type { OpTarget } from '../queue/pendingOps';
import type { SyncContext } from './types';

export type LocalRecord = RecordByEntity[Entity];

export interface RecordLists {
  tabs: Tab[];
  notes: Note[];
  sections: Section[];
  attachments: Attachment[];
}

export function createRecordLists(): RecordLists {
  return { tabs: [], notes: [], sections: [], attachments: [] };
}

export function appendRecord(lists: RecordLists, entity: Entity, record: LocalRecord): void {
  (lists[`${entity}s`] as LocalRecord[]).push(record);
}

/** The note of `target` must be loaded, with its content for a section or an attachment. */
export function findLocalRecord(
  state: DatabaseState,
  { entity, entityId, noteId }: OpTarget,
): LocalRecord | undefined {
  if (entity === 'tab') return selectTab(state, entityId);
  if (entity === 'note') return state.notes.get(entityId);
  return state.contents.get(noteId ?? '')?.[`${entity}s`].find(({ id }) => id === entityId);
}

/** Whether `target` is in a tab of another account, where this account neither reads nor writes. */
export function isForeignRecord({ database, userId }: SyncContext, target: OpTarget): boolean {
  const state = database.getState();
  const tabId = target.noteId === null ? target.entityId : state.notes.get(target.noteId)?.tabId;
  return tabId !== undefined && (selectTab(state, tabId)?.ownerId ?? userId) !== userId;
}

export function collectIdsWithAncestors(
  { notes }: DatabaseState,
  targets: readonly OpTarget[],
): Set<string> {
  return new Set(
    targets
      .flatMap(({ entityId, noteId }) => [entityId, noteId, notes.get(noteId ?? '')?.tabId])
      .filter((id) => typeof id === 'string'),
  );
}

export function listNoteIds(state: DatabaseState, tabId: string): string[] {
  const { live, deleted } = selectNoteIndex(state, tabId);
  return [...live, ...deleted].map(({ id }) => id);
}

/** Runs `action` with the notes of `targets` and their contents loaded. */
export async function runWithContents<T>(
  database: Database,
  targets: readonly { noteId: string | null }[],
  action: () => T | Promise<T>,
): Promise<T> {
  const noteIds = [...new Set(targets.flatMap(({ noteId }) => noteId ?? []))];
  const releaseContents = database.retainContents(noteIds);
  try {
    await database.loadContents(noteIds);
    return await action();
  } finally {
    releaseContents();
  }
}
