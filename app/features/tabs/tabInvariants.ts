import { selectStripTabs, selectTab } from '../../data/selectors';
import type { AppRuntime } from '../../runtime/runtime';
import { activateTab, getActiveTabId, getViewStore } from '../view-state/viewState';
import { buildDefaultTab } from './defaultTab';

function removePurgedViewStates(runtime: AppRuntime): void {
  const viewStore = getViewStore(runtime);
  const entries = Object.entries(viewStore.getState().tabs);
  const remaining = entries.filter(([tabId]) => selectTab(runtime.database.getState(), tabId));
  if (remaining.length < entries.length)
    viewStore.setState({ tabs: Object.fromEntries(remaining) });
}

/**
 * After any change, local or remote, the strip has a tab and one of its tabs is active. When the
 * active tab leaves, its right neighbour succeeds it, else its left one.
 */
export function enforceTabInvariants(runtime: AppRuntime): void {
  const { database } = runtime;
  let previousTabs: ReturnType<typeof selectStripTabs> = [];

  function checkInvariants(): void {
    const stripTabs = selectStripTabs(database.getState());
    if (stripTabs === previousTabs) return;
    if (stripTabs.length === 0) {
      void database.commitChanges({ tabs: [buildDefaultTab(database)] });
      return;
    }
    const stripIds = stripTabs.map((tab) => tab.id);
    const previousIds = previousTabs.map((tab) => tab.id);
    previousTabs = stripTabs;
    removePurgedViewStates(runtime);

    const activeTabId = getActiveTabId(runtime);
    const activeIndex = Math.max(0, previousIds.indexOf(activeTabId));
    const successorId = [
      activeTabId,
      ...previousIds.slice(activeIndex),
      ...previousIds.slice(0, activeIndex).reverse(),
      ...stripIds,
    ].find((id) => stripIds.includes(id));
    if (successorId) activateTab(runtime, successorId);
  }

  database.subscribe(checkInvariants);
  checkInvariants();
}
