import { editRecord, type Note, type Tab } from '../../../../contract/records';
import { isLive, selectTab } from '../../../data/selectors';
import { copyNotes } from './copyNotes';
import { createRecordLists, listNoteIds, runWithContents } from './localRecords';
import type { SyncContext } from './types';
import { getUniqueTabName } from './uploadTabs';

const NOTES_PER_TRANSACTION = 50;

/** Creates an empty copy of each of `tabs` for `copyForeignTabs` to fill. */
export function startCopyingTabs(context: SyncContext, tabs: readonly Tab[]): void {
  const { database, queue, userId } = context;
  const accountTabs = database.getState().tabs;
  for (const tab of tabs.filter(({ id }) => !queue.state.copiedTabIds[id])) {
    const id = database.createId();
    const name = getUniqueTabName(context, tab.name, accountTabs);
    queue.updateState({ copiedTabIds: { ...queue.state.copiedTabIds, [tab.id]: id } });
    void database.commitChanges({
      tabs: [{ ...tab, id, name, ownerId: userId, templateNoteId: null }],
    });
  }
}

/** Replaces `noteIds` with copies in one transaction, so an interruption leaves no duplicate. */
function moveNotes(
  context: SyncContext,
  noteIds: string[],
  sourceId: string,
  targetId: string,
): Promise<void> {
  const { database } = context;
  const state = database.getState();

  function listNotes(): Note[] {
    database.flushInput();
    return noteIds
      .flatMap((id) => state.notes.get(id) ?? [])
      .filter(({ tabId }) => tabId === sourceId);
  }

  return copyNotes(context, listNotes, async (notes, { copyNote, getCopyId }) => {
    const target = selectTab(state, targetId);
    if (!target || !isLive(target)) return;
    const copies = createRecordLists();
    for (const note of notes) {
      copyNote(copies, { ...note, tabId: targetId });
      if (note.id !== selectTab(state, sourceId)?.templateNoteId) continue;
      const templateNoteId = getCopyId(note.id);
      copies.tabs.push(editRecord(target, { templateNoteId }, database.getCurrentTime()));
    }
    await database.commitChanges({ ...copies, purged: { notes } });
  });
}

/** Moves the notes of each tab in `copiedTabIds` into its copy, under new ids, and removes it. */
export async function copyForeignTabs(context: SyncContext): Promise<void> {
  const { database, queue } = context;
  const state = database.getState();
  for (const [sourceId, targetId] of Object.entries(queue.state.copiedTabIds)) {
    while (selectTab(state, targetId)?.deletedAt === null) {
      const noteIds = listNoteIds(state, sourceId).slice(0, NOTES_PER_TRANSACTION);
      const source = selectTab(state, sourceId);
      if (!source) break;
      if (noteIds.length === 0) {
        context.onTabReplaced?.(sourceId, targetId);
        void database.commitChanges({ purged: { tabs: [source] } });
        break;
      }
      const targets = noteIds.map((noteId) => ({ noteId }));
      await runWithContents(database, targets, () =>
        moveNotes(context, noteIds, sourceId, targetId),
      );
    }
    const { [sourceId]: copiedId, ...copiedTabIds } = queue.state.copiedTabIds;
    queue.updateState({ copiedTabIds });
  }
}
