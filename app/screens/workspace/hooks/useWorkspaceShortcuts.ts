import { runToastAction } from '../../../components/toast/toastStore';
import { selectStripTabs } from '../../../data/selectors';
import { openNewNote } from '../../../features/notes/openNote';
import { useShortcuts } from '../../../features/shortcuts/shortcuts';
import { requestNewTab } from '../../../features/tabs/tabActions';
import { commitTabRename } from '../../../features/tabs/tabRename';
import { activateTab, getActiveTabId } from '../../../features/view-state/viewState';
import { getCurrentRouteName, navigateBack, navigateTo } from '../../../navigation/navigationRef';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { openSearch } from '../searchFocus';

/** They also work in the Editor of a narrow window, which they leave where they must. */
export function useWorkspaceShortcuts(): void {
  const runtime = useRuntime();

  function runInWorkspace(action: () => void): void {
    if (getCurrentRouteName() === 'Editor') navigateBack();
    action();
  }

  function switchTab(getIndex: (activeIndex: number, tabCount: number) => number): void {
    const tabs = selectStripTabs(runtime.database.getState());
    const tab = tabs.at(
      getIndex(
        tabs.findIndex(({ id }) => id === getActiveTabId(runtime)),
        tabs.length,
      ),
    );
    commitTabRename(runtime);
    if (tab) runInWorkspace(() => activateTab(runtime, tab.id));
  }

  useShortcuts({
    selectTab: (digit) => switchTab(() => Number(digit) - 1),
    previousTab: () => switchTab((index) => index - 1),
    nextTab: () => switchTab((index, tabCount) => (index + 1) % tabCount),
    allTabs: () => navigateTo('AllTabs'),
    newTab: () => runInWorkspace(() => requestNewTab(runtime, 'strip')),
    newNote: () => openNewNote(runtime, getActiveTabId(runtime)),
    search: () => runInWorkspace(() => openSearch(runtime)),
    undoAction: runToastAction,
    showShortcuts: () => navigateTo('Shortcuts'),
  });
}
