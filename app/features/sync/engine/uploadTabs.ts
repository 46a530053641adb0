import { MAX_TAB_NAME_LENGTH } from '../../../../contract/limits';
import { editRecord, type Tab } from '../../../../contract/records';
import { countCharacters, truncateText } from '../../../../contract/text';
import { selectTab, isLive } from '../../../data/selectors';
import { splitIntoChunks } from '../../../data/storage';
import { getOpTarget } from '../queue/pendingOps';
import { claimTab, queueWholeNote } from '../queue/queueChanges';
import { throwIfAborted } from './errors';
import { listNoteIds } from './localRecords';
import { buildRecoveredTab } from './recoverNotes';
import type { SyncContext } from './types';

const NOTES_PER_TRANSACTION = 50;

/** Returns `name`, or "name (phone)", "name (phone 2)" and so on if the account already has it. */
export function getUniqueTabName(
  { database, userId, deviceLabel }: SyncContext,
  name: string,
  accountTabs: readonly Tab[] = database.getState().tabs,
): string {
  const isSameName = (tab: Tab): boolean => tab.ownerId === userId && tab.name === name;
  if (!accountTabs.filter(isLive).some(isSameName)) return name;
  const usedNames = new Set(
    database
      .getState()
      .tabs.filter(isLive)
      .map((tab) => tab.name),
  );
  for (let number = 1; ; number += 1) {
    const suffix = number === 1 ? ` (${deviceLabel})` : ` (${deviceLabel} ${number})`;
    const candidate =
      truncateText(name, MAX_TAB_NAME_LENGTH - countCharacters(suffix)).trimEnd() + suffix;
    if (!usedNames.has(candidate)) return candidate;
  }
}

/**
 * Gives the account each tab without an owner, except an unmodified default tab or a deleted tab.
 * On the first sign-in, a name that the account already has gets a suffix.
 */
export function claimUnownedTabs(context: SyncContext, isFirstSignIn = false): void {
  const { database, queue } = context;
  const state = database.getState();
  const accountTabs = isFirstSignIn ? state.tabs : [];
  for (;;) {
    // Each claim notifies subscribers, which may change the tabs or call this function again.
    const tab = state.tabs.find(
      (candidate) =>
        candidate.ownerId === null &&
        isLive(candidate) &&
        !context.isUnmodifiedDefaultTab(candidate),
    );
    if (!tab) return;
    const name = getUniqueTabName(context, tab.name, accountTabs);
    claimTab(queue, name === tab.name ? tab : editRecord(tab, { name }, database.getCurrentTime()));
  }
}

/** Queues the notes of `unqueuedTabs`. An interrupted run repeats, and its ops coalesce. */
export async function queueTabContents(context: SyncContext): Promise<void> {
  const { database, queue, signal } = context;
  const state = database.getState();
  for (const tabId of queue.state.unqueuedTabIds) {
    for (const noteIds of splitIntoChunks(listNoteIds(state, tabId), NOTES_PER_TRANSACTION)) {
      await database.loadNotes(noteIds);
      throwIfAborted(signal);
      for (const note of noteIds.flatMap((id) => state.notes.get(id) ?? [])) {
        if (note.tabId === tabId && !queue.state.queuedNoteIds.includes(note.id)) {
          queueWholeNote(queue, state, note);
        }
      }
      await queue.commit();
      if (noteIds.length === NOTES_PER_TRANSACTION) await context.waitForInputPause?.();
    }
    const unqueuedTabIds = queue.state.unqueuedTabIds.filter((id) => id !== tabId);
    queue.updateState({
      unqueuedTabIds,
      ...(unqueuedTabIds.length === 0 && { queuedNoteIds: [] }),
    });
  }
}

/**
 * Replaces the queue with an upsert of every record, after the server was restored from a backup.
 * Base hashes and deletes refer to changes that the server has lost, so none is kept.
 */
export function queueEverything(context: SyncContext): Promise<void> {
  const { database, queue, userId } = context;
  const state = database.getState();
  const ownedTabs = state.tabs.filter(({ ownerId }) => ownerId === userId);
  for (const op of queue.listOps()) queue.removeOp(op.op, op.entityId);
  queue.setBatch(null);
  queue.partialBase = null;
  for (const tab of ownedTabs) {
    queue.enqueue({ ...getOpTarget('tab', tab), op: 'upsert', scope: 'record' });
  }
  // The server may have lost a missing tab too. If it or another device has the tab, theirs wins.
  const missingTabs = [...state.noteIndexes.keys()]
    .filter((id) => !selectTab(state, id) && listNoteIds(state, id).length > 0)
    .map((id) => buildRecoveredTab(context, id));
  for (const tab of missingTabs) {
    queue.enqueue({ ...getOpTarget('tab', tab), op: 'upsert', scope: 'insert' });
  }
  queue.updateState({
    lastPulledAt: 0,
    baseVersion: 0,
    databaseGeneration: null,
    unqueuedTabIds: [...ownedTabs, ...missingTabs].map(({ id }) => id),
    queuedNoteIds: [],
  });
  return queue.commit({ tabs: missingTabs });
}
