import { createStore } from 'zustand/vanilla';
import { endNoteSelection } from '../../features/notes/noteSelection';
import {
  getActiveTabId,
  getTabViewState,
  updateTabViewState,
} from '../../features/view-state/viewState';
import { createRuntimeSingleton, type AppRuntime } from '../../runtime/runtime';

/** The tab whose search field is to take focus. The field resets it. */
export const getSearchFocusStore = createRuntimeSingleton(() =>
  createStore<{ tabId: string | null }>(() => ({ tabId: null })),
);

export function openSearch(runtime: AppRuntime): void {
  const tabId = getActiveTabId(runtime);
  endNoteSelection(runtime);
  updateTabViewState(runtime, tabId, {
    searchText: getTabViewState(runtime, tabId).searchText ?? '',
  });
  getSearchFocusStore(runtime).setState({ tabId });
}
