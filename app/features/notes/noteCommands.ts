import { allocatePositions, compareByPosition } from '../../../contract/positions';
import { editRecord, type Note, type Tab } from '../../../contract/records';
import type { Database } from '../../data/database';
import { isLive, selectNoteIndex, selectTab } from '../../data/selectors';

/** Reverts the command that returned it. Edits that were made meanwhile are kept. */
export type UndoCommand = () => void;

type Placement = Partial<Pick<Note, 'tabId' | 'position' | 'deletedAt'>>;

export function allocateTopPositions(database: Database, tabId: string, count = 1): number[] {
  const { live, deleted } = selectNoteIndex(database.getState(), tabId);
  // A deleted note keeps its position for a restore, so a new position must differ from it too.
  const topEntries = [...live.slice(0, 1), ...deleted.slice(0, 1)].sort(compareByPosition);
  return allocatePositions(topEntries, 0, count).positions;
}

function undoPlacements(database: Database, originals: Note[], unmarkedTabs: Tab[]): void {
  const state = database.getState();
  const now = database.getCurrentTime();
  const liveTabIds = new Set(state.tabs.filter(isLive).map((tab) => tab.id));
  void database.commitChanges({
    notes: originals.flatMap(({ id, tabId, position, deletedAt }) => {
      const note = state.notes.get(id);
      return note && liveTabIds.has(tabId)
        ? editRecord(note, { tabId, position, deletedAt }, now)
        : [];
    }),
    tabs: unmarkedTabs.flatMap(({ id, templateNoteId }) => {
      const tab = selectTab(state, id);
      return tab?.templateNoteId === null ? editRecord(tab, { templateNoteId }, now) : [];
    }),
  });
}

/** Applies one placement per note, in list order. A note that leaves its tab loses the template mark. */
async function placeNotes(
  database: Database,
  noteIds: readonly string[],
  buildPlacements: (notes: Note[]) => Placement[],
): Promise<UndoCommand> {
  await database.loadNotes(noteIds);
  database.flushInput();
  const state = database.getState();
  const now = database.getCurrentTime();
  const originals = noteIds.flatMap((id) => state.notes.get(id) ?? []).sort(compareByPosition);
  const placements = buildPlacements(originals);
  const notes = originals.map((note, index) => editRecord(note, placements[index] ?? {}, now));
  const unmarkedTabs = state.tabs.filter(
    (tab) =>
      tab.templateNoteId !== null &&
      notes.some(
        (note) => note.id === tab.templateNoteId && (note.tabId !== tab.id || !isLive(note)),
      ),
  );
  void database.commitChanges({
    notes,
    tabs: unmarkedTabs.map((tab) => editRecord(tab, { templateNoteId: null }, now)),
  });
  return () => undoPlacements(database, originals, unmarkedTabs);
}

/** Puts the notes on top of the list of `tabId`, restoring any that is deleted. */
export function moveNotes(
  database: Database,
  noteIds: readonly string[],
  tabId: string,
): Promise<UndoCommand> {
  return placeNotes(database, noteIds, (notes) =>
    // The target can have been purged since the user chose it.
    selectTab(database.getState(), tabId)
      ? allocateTopPositions(database, tabId, notes.length).map((position) => ({
          tabId,
          position,
          deletedAt: null,
        }))
      : [],
  );
}

export function deleteNotes(database: Database, noteIds: readonly string[]): Promise<UndoCommand> {
  const deletedAt = database.getCurrentTime();
  return placeNotes(database, noteIds, (notes) => notes.map(() => ({ deletedAt })));
}

export async function restoreNote(database: Database, noteId: string): Promise<void> {
  await placeNotes(database, [noteId], () => [{ deletedAt: null }]);
}
