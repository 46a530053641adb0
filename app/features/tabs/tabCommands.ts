import { allocatePositions } from '../../../contract/positions';
import { editRecord, type Tab } from '../../../contract/records';
import { buildTab } from '../../data/recordFactories';
import { isLive, selectStripTabs, selectTab } from '../../data/selectors';
import type { AppRuntime } from '../../runtime/runtime';
import { getCurrentEntitlement } from '../billing/entitlementStore';
import { activateTab } from '../view-state/viewState';
import { planTabAddition } from './tabLimit';
import { buildNewTabName, pickLeastUsedColor, validateTabName } from './tabRules';

export function updateTab({ database }: AppRuntime, tabId: string, fields: Partial<Tab>): void {
  const tab = selectTab(database.getState(), tabId);
  if (tab)
    void database.commitChanges({ tabs: [editRecord(tab, fields, database.getCurrentTime())] });
}

/** Appends and activates a tab. Returns its id, or null when the tab limit blocks it. */
export function createTab(runtime: AppRuntime): string | null {
  if (!planTabAddition(runtime, 'create').isAllowed) return null;
  const { database } = runtime;
  const { tabs } = database.getState();
  const liveTabs = tabs.filter(isLive);
  const [position = 0] = allocatePositions(tabs, tabs.length).positions;
  const tab = buildTab(
    {
      id: database.createId(),
      name: buildNewTabName(liveTabs),
      color: pickLeastUsedColor(liveTabs),
      position,
    },
    database.getCurrentTime(),
  );
  void database.commitChanges({ tabs: [tab] });
  activateTab(runtime, tab.id);
  return tab.id;
}

/** Returns false, changing nothing, when `validateTabName` rejects `input`. */
export function renameTab(runtime: AppRuntime, tabId: string, input: string): boolean {
  if (validateTabName(input)) return false;
  const name = input.trim();
  if (name !== '' && name !== selectTab(runtime.database.getState(), tabId)?.name) {
    updateTab(runtime, tabId, { name });
  }
  return true;
}

/** Moves a tab to `targetIndex` of the strip. */
export function moveTab({ database }: AppRuntime, tabId: string, targetIndex: number): void {
  const state = database.getState();
  const stripTabs = selectStripTabs(state);
  const tab = stripTabs.find(({ id }) => id === tabId);
  if (!tab || stripTabs[targetIndex] === tab) return;
  // Hidden tabs take part in the ordering, so that they return to their positions.
  const siblings = state.tabs.filter((sibling) => sibling !== tab);
  const successor = stripTabs.filter((sibling) => sibling !== tab)[Math.max(0, targetIndex)];
  const { positions, renumbered } = allocatePositions(
    siblings,
    successor ? siblings.indexOf(successor) : siblings.length,
  );
  const now = database.getCurrentTime();
  void database.commitChanges({
    tabs: [
      editRecord(tab, { position: positions[0] }, now),
      ...renumbered.map((sibling) => editRecord(sibling, {}, now)),
    ],
  });
}

export function canArchiveTab({ database }: AppRuntime): boolean {
  return selectStripTabs(database.getState()).length > 1;
}

export function archiveTab(runtime: AppRuntime, tabId: string): void {
  if (canArchiveTab(runtime))
    updateTab(runtime, tabId, { archivedAt: runtime.database.getCurrentTime() });
}

export function unarchiveTab(runtime: AppRuntime, tabId: string): void {
  updateTab(runtime, tabId, { archivedAt: null });
}

export function deleteTab(runtime: AppRuntime, tabId: string): void {
  // A lapse that has not been observed yet must record the tab count before it drops.
  getCurrentEntitlement(runtime);
  runtime.database.flushInput();
  updateTab(runtime, tabId, { deletedAt: runtime.database.getCurrentTime() });
}

/** Returns a deleted tab to its position. Returns false when the tab limit blocks it. */
export function restoreTab(runtime: AppRuntime, tabId: string): boolean {
  const { database } = runtime;
  const tab = selectTab(database.getState(), tabId);
  if (!tab || isLive(tab)) return true;
  const { isAllowed, replacedTabs } = planTabAddition(runtime, 'restore');
  if (!isAllowed) return false;
  // A tab that replaces the default tab joins the strip, which would otherwise get a new one.
  const archivedAt = replacedTabs.length > 0 ? null : tab.archivedAt;
  void database.commitChanges({
    tabs: [editRecord(tab, { deletedAt: null, archivedAt }, database.getCurrentTime())],
    purged: { tabs: replacedTabs },
  });
  return true;
}
