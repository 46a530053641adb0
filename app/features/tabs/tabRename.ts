import { createStore } from 'zustand/vanilla';
import { selectTab } from '../../data/selectors';
import { createRuntimeSingleton, type AppRuntime } from '../../runtime/runtime';
import { renameTab } from './tabCommands';

/** Where a tab is displayed: in the Workspace's strip, or as a row of a list of tabs. */
export type TabLocation = 'strip' | 'list';

export interface TabRename {
  tabId: string;
  location: TabLocation;
  initialName: string;
  draft: string;
}

export const getTabRenameStore = createRuntimeSingleton(() =>
  createStore<{ rename: TabRename | null }>(() => ({ rename: null })),
);

export function cancelTabRename(runtime: AppRuntime): void {
  getTabRenameStore(runtime).setState({ rename: null });
}

/** Stores the draft and closes the field. An invalid draft stays in the field. */
export function commitTabRename(runtime: AppRuntime): void {
  const { rename } = getTabRenameStore(runtime).getState();
  if (!rename) return;
  // An untouched draft must not revert a rename that arrived from another device meanwhile.
  if (rename.draft === rename.initialName || renameTab(runtime, rename.tabId, rename.draft))
    cancelTabRename(runtime);
}

export function startTabRename(runtime: AppRuntime, tabId: string, location: TabLocation): void {
  commitTabRename(runtime);
  const tab = selectTab(runtime.database.getState(), tabId);
  if (tab)
    getTabRenameStore(runtime).setState({
      rename: { tabId, location, initialName: tab.name, draft: tab.name },
    });
}
