import { createDeviceStore } from '../../data/deviceStore';
import { selectStripTabs } from '../../data/selectors';
import { createRuntimeSingleton, type AppRuntime } from '../../runtime/runtime';

export interface EditorPosition {
  noteId: string;
  /** In blocks (0 is the title, then each section), so that it holds at any width and text size. */
  scrollOffset: number;
  /** Offsets in UTF-16 code units of the section's body. */
  cursor: { sectionId: string; start: number; end: number } | null;
}

/** What one tab shows on this device. */
export interface TabViewState {
  /** The list's scroll offset in rows, so that it holds at any text size. */
  scrollRowOffset: number;
  /** Null while search is closed. */
  searchText: string | null;
  openNoteId: string | null;
  editorPosition: EditorPosition | null;
}

export interface ViewState {
  activeTabId: string;
  /** Previously active tabs, most recent first. */
  recentTabIds: string[];
  tabs: Record<string, TabViewState>;
}

const SAVE_DELAY_MS = 400;
const RECENT_TAB_COUNT = 8;
const DEFAULT_TAB_VIEW_STATE: TabViewState = {
  scrollRowOffset: 0,
  searchText: null,
  openNoteId: null,
  editorPosition: null,
};

export const getViewStore = createRuntimeSingleton(({ database }) =>
  createDeviceStore<ViewState>(
    database,
    'viewState',
    { activeTabId: '', recentTabIds: [], tabs: {} },
    SAVE_DELAY_MS,
  ),
);

export function selectTabViewState(state: ViewState, tabId: string): TabViewState {
  return state.tabs[tabId] ?? DEFAULT_TAB_VIEW_STATE;
}

export function getTabViewState(runtime: AppRuntime, tabId: string): TabViewState {
  return selectTabViewState(getViewStore(runtime).getState(), tabId);
}

export function updateTabViewState(
  runtime: AppRuntime,
  tabId: string,
  fields: Partial<TabViewState>,
): void {
  getViewStore(runtime).setState((state) => ({
    tabs: { ...state.tabs, [tabId]: { ...selectTabViewState(state, tabId), ...fields } },
  }));
}

export function getActiveTabId(runtime: AppRuntime): string {
  return getViewStore(runtime).getState().activeTabId;
}

/** Ignores a tab that is not in the strip. */
export function activateTab(runtime: AppRuntime, tabId: string): void {
  const isInStrip = selectStripTabs(runtime.database.getState()).some(({ id }) => id === tabId);
  if (!isInStrip || tabId === getActiveTabId(runtime)) return;
  getViewStore(runtime).setState(({ activeTabId, recentTabIds }) => ({
    activeTabId: tabId,
    recentTabIds: [activeTabId, ...recentTabIds]
      .filter((id) => id !== tabId && id !== '')
      .slice(0, RECENT_TAB_COUNT),
  }));
}
