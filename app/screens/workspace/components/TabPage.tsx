import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { selectTabName } from '../../../data/selectors';
import { useTabViewState } from '../../../features/view-state/useViewState';
import { updateTabViewState } from '../../../features/view-state/viewState';
import { moveListFocus } from '../../../platform/moveListFocus';
import { useDismissRequest } from '../../../platform/useDismissRequest';
import { View } from '../../../platform/View';
import { useDatabaseState, useRuntime } from '../../../runtime/RuntimeContext';
import { useIsSelecting } from '../hooks/useIsSelecting';
import { NoteList } from './list/NoteList';
import { SelectionBar } from './list/SelectionBar';
import { SearchBar } from './search/SearchBar';
import { SearchResults } from './search/SearchResults';

interface TabPageProps {
  tabId: string;
  isActive: boolean;
  isWide: boolean;
}

function SearchDismissHandler({ tabId }: { tabId: string }): ReactNode {
  const runtime = useRuntime();
  useDismissRequest(useIsFocused(), () => updateTabViewState(runtime, tabId, { searchText: null }));
  return null;
}

/** One tab's list with its search. Each tab has its own instance, so no state can cross tabs. */
export const TabPage = memo(function TabPage({ tabId, isActive, isWide }: TabPageProps): ReactNode {
  const name = useDatabaseState((state) => selectTabName(state, tabId));
  const isSearchOpen = useTabViewState(tabId, (state) => state.searchText !== null);
  const hasQuery = useTabViewState(tabId, (state) => Boolean(state.searchText?.trim()));
  const isSelecting = useIsSelecting() && isActive;
  return (
    <View
      role="tabpanel"
      aria-label={name}
      aria-hidden={!isActive}
      collapsable={false}
      onKeyDownCapture={moveListFocus}
      className="flex-1"
    >
      {isSelecting
        ? isWide && <SelectionBar />
        : (isWide || isSearchOpen) && <SearchBar tabId={tabId} isWide={isWide} />}
      {isSearchOpen && <SearchResults tabId={tabId} isWide={isWide} />}
      {isSearchOpen && isActive && <SearchDismissHandler tabId={tabId} />}
      {!hasQuery && <NoteList tabId={tabId} isWide={isWide} isSelecting={isSelecting} />}
    </View>
  );
});
