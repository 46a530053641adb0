import { showChoiceDialog } from '../../components/dialog/showChoiceDialog';
import { showToast, showUndoToast } from '../../components/toast/toastStore';
import {
  selectNoteCount,
  selectNoteIndex,
  selectStripTabs,
  selectTab,
  selectTabName,
} from '../../data/selectors';
import { t } from '../../i18n';
import { getCurrentRouteName, navigateTo } from '../../navigation/navigationRef';
import { announceMessage } from '../../platform/announce';
import type { AppRuntime } from '../../runtime/runtime';
import { openPaywall } from '../billing/paywall';
import { moveNotes } from '../notes/noteCommands';
import { reportReadError } from '../storage-status/reportReadError';
import { activateTab, getActiveTabId } from '../view-state/viewState';
import { archiveTab, createTab, deleteTab, moveTab, restoreTab, unarchiveTab } from './tabCommands';
import { commitTabRename, startTabRename, type TabLocation } from './tabRename';

function getTabName({ database }: AppRuntime, tabId: string): string {
  return selectTabName(database.getState(), tabId);
}

/** Creates a tab and opens its name for editing, after the Paywall where the plan requires it. */
export function requestNewTab(runtime: AppRuntime, location: TabLocation): void {
  commitTabRename(runtime);
  const tabId = createTab(runtime);
  if (tabId) startTabRename(runtime, tabId, location);
  else openPaywall(runtime, () => requestNewTab(runtime, location));
}

export function moveTabAndAnnounce(runtime: AppRuntime, tabId: string, targetIndex: number): void {
  moveTab(runtime, tabId, targetIndex);
  const total = selectStripTabs(runtime.database.getState()).length;
  announceMessage(
    t('tabs.position', { name: getTabName(runtime, tabId), position: targetIndex + 1, total }),
  );
}

export function archiveTabWithUndo(runtime: AppRuntime, tabId: string): void {
  const wasActive = getActiveTabId(runtime) === tabId;
  archiveTab(runtime, tabId);
  showUndoToast(t('tabs.archived', { name: getTabName(runtime, tabId) }), () => {
    unarchiveTab(runtime, tabId);
    if (wasActive) activateTab(runtime, tabId);
  });
}

export function unarchiveTabWithUndo(runtime: AppRuntime, tabId: string): void {
  unarchiveTab(runtime, tabId);
  showUndoToast(t('tabs.unarchived', { name: getTabName(runtime, tabId) }), () =>
    archiveTab(runtime, tabId),
  );
}

/** Activates a tab, unarchiving it if necessary, and returns to the Workspace. */
export function showTabInWorkspace(runtime: AppRuntime, tabId: string): void {
  commitTabRename(runtime);
  if (selectTab(runtime.database.getState(), tabId)?.archivedAt)
    unarchiveTabWithUndo(runtime, tabId);
  activateTab(runtime, tabId);
  if (getCurrentRouteName() !== 'Workspace') navigateTo('Workspace');
}

/** Restores a deleted tab. When the limit blocks that, its notes can go into the active tab instead. */
export async function requestTabRestore(
  runtime: AppRuntime,
  tabId: string,
  onRestored: () => void,
): Promise<void> {
  if (restoreTab(runtime, tabId)) return onRestored();
  const targetTabId = getActiveTabId(runtime);
  const name = getTabName(runtime, targetTabId);
  const noteIds = selectNoteIndex(runtime.database.getState(), tabId).live.map(({ id }) => id);
  const hasNotes = noteIds.length > 0;
  const choice = await showChoiceDialog<'moveNotes' | 'seePlans'>({
    title: t('tabs.limitTitle'),
    message: hasNotes ? t('tabs.limitDetail', { name: getTabName(runtime, tabId) }) : undefined,
    choices: [
      ...(hasNotes ? [{ value: 'moveNotes' as const, label: t('tabs.putNotesIn', { name }) }] : []),
      { value: 'seePlans', label: t('tabs.seePlans'), variant: hasNotes ? 'secondary' : 'primary' },
    ],
  });
  if (choice === 'seePlans')
    openPaywall(runtime, () => requestTabRestore(runtime, tabId, onRestored));
  if (choice === 'moveNotes') {
    await moveNotes(runtime.database, noteIds, targetTabId).then(
      () => showToast({ message: t('notes.moved', { count: noteIds.length, name }) }),
      reportReadError,
    );
  }
}

export async function confirmTabDeletion(runtime: AppRuntime, tabId: string): Promise<void> {
  runtime.database.flushInput();
  const name = getTabName(runtime, tabId);
  const isConfirmed = await showChoiceDialog({
    title: t('tabs.confirmDelete', { name }),
    message: t('tabs.confirmDeleteDetail', {
      count: selectNoteCount(runtime.database.getState(), tabId),
    }),
    choices: [{ value: true, label: t('common.delete'), variant: 'danger' }],
  });
  if (!isConfirmed) return;
  const wasActive = getActiveTabId(runtime) === tabId;
  deleteTab(runtime, tabId);
  showUndoToast(t('tabs.deleted', { name }), () =>
    requestTabRestore(runtime, tabId, () => wasActive && activateTab(runtime, tabId)),
  );
}
