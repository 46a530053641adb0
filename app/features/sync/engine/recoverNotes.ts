import { allocatePositions } from '../../../../contract/positions';
import type { Note, Tab } from '../../../../contract/records';
import { RECOVERED_TAB_NAME } from '../../../../contract/sync-protocol';
import { buildTab } from '../../../data/recordFactories';
import { isLive, selectStripTabs, selectTab } from '../../../data/selectors';
import { carriesContent, type OpTarget } from '../queue/pendingOps';
import { copyNotes } from './copyNotes';
import { createRecordLists, findLocalRecord, isForeignRecord } from './localRecords';
import type { SyncContext } from './types';

/** Whether this device's user has chosen "Delete forever" for `target` or an ancestor. */
function isBeingPurged({ database, queues }: SyncContext, target: OpTarget): boolean {
  const state = database.getState();
  const note = state.notes.get(target.noteId ?? '');
  return [findLocalRecord(state, target), note, note && selectTab(state, note.tabId)].some(
    (record) => record && !isLive(record) && queues.purgingIds.getState().has(record.id),
  );
}

function listUnsentTargets(context: SyncContext, tombstones: OpTarget[]): OpTarget[] {
  const { database, queue } = context;
  if (tombstones.length === 0) return [];
  database.flushInput();
  const purgedIds = new Set<string | null>(tombstones.map(({ entityId }) => entityId));
  return queue
    .listOps()
    .filter((op) => carriesContent(op) && (purgedIds.has(op.entityId) || purgedIds.has(op.noteId)))
    .filter((op) => ![op.entityId, op.noteId].some((id) => id && queue.getOp('delete', id)))
    .filter((op) => !isForeignRecord(context, op) && !isBeingPurged(context, op));
}

export function buildRecoveredTab({ database, userId }: SyncContext, id: string): Tab {
  const { tabs } = database.getState();
  const [position = 0] = allocatePositions(tabs, tabs.length).positions;
  return buildTab(
    { id, name: RECOVERED_TAB_NAME, position, ownerId: userId },
    database.getCurrentTime(),
  );
}

function getRecoveredTab(context: SyncContext): Tab {
  const { database, userId } = context;
  const tab = selectStripTabs(database.getState()).find(
    ({ name, ownerId }) => name === RECOVERED_TAB_NAME && ownerId === userId,
  );
  return tab ?? buildRecoveredTab(context, database.createId());
}

/**
 * Copies each note in which one of `tombstones` meets unsent or failed text into the "Recovered"
 * tab, then calls `applyTombstones` synchronously, so that both share one transaction.
 */
export function recoverPurgedNotes(
  context: SyncContext,
  tombstones: OpTarget[],
  applyTombstones: () => Promise<void>,
): Promise<void> {
  const { database } = context;
  let unsentTargets: OpTarget[] = [];

  function listNotes(): Note[] {
    unsentTargets = listUnsentTargets(context, tombstones);
    const noteIds = new Set(unsentTargets.map(({ noteId }) => noteId ?? ''));
    return [...noteIds].flatMap((id) => database.getState().notes.get(id) ?? []);
  }

  return copyNotes(context, listNotes, (notes, { copyNote, getCopyId }) => {
    if (notes.length === 0) return applyTombstones();
    const tab = getRecoveredTab(context);
    const copies = createRecordLists();
    for (const note of notes) copyNote(copies, { ...note, tabId: tab.id, deletedAt: null });
    const unsentIds = new Set(unsentTargets.map(({ entityId }) => getCopyId(entityId)));
    const sections = copies.sections.map((section) =>
      unsentIds.has(section.id) ? { ...section, deletedAt: null } : section,
    );
    void database.commitChanges({ ...copies, tabs: [tab], sections });
    const applied = applyTombstones();
    for (const note of copies.notes) context.onNoteRecovered?.(note.id);
    return applied;
  });
}
