import { memo, useEffect, useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../../components/Button';
import { SearchField } from '../../../../components/SearchField';
import { selectTabName } from '../../../../data/selectors';
import { openNewNote } from '../../../../features/notes/openNote';
import { useTabViewState } from '../../../../features/view-state/useViewState';
import { getViewStore, updateTabViewState } from '../../../../features/view-state/viewState';
import { t } from '../../../../i18n';
import { View } from '../../../../platform/View';
import { useDatabaseState, useRuntime } from '../../../../runtime/RuntimeContext';
import { getSearchFocusStore } from '../../searchFocus';

/** Permanent on wide layouts, where it also holds "New note". */
export const SearchBar = memo(function SearchBar({
  tabId,
  isWide,
}: {
  tabId: string;
  isWide: boolean;
}): ReactNode {
  const runtime = useRuntime();
  const inputRef = useRef<TextInput>(null);
  const name = useDatabaseState((state) => selectTabName(state, tabId));
  const text = useTabViewState(tabId, (state) => state.searchText ?? '');
  const focusStore = getSearchFocusStore(runtime);
  const isFocusRequested = useStore(focusStore, (state) => state.tabId === tabId);
  const setSearchText = (searchText: string | null): void =>
    updateTabViewState(runtime, tabId, { searchText });

  useEffect(() => {
    if (!isFocusRequested) return;
    inputRef.current?.focus();
    focusStore.setState({ tabId: null });
  }, [focusStore, isFocusRequested]);

  useEffect(
    // A field that kept the focus would take typing that is meant for another tab.
    () =>
      getViewStore(runtime).subscribe((state, previous) => {
        if (previous.activeTabId === tabId && state.activeTabId !== tabId) inputRef.current?.blur();
      }),
    [runtime, tabId],
  );

  return (
    <View className="min-h-14 flex-row items-center gap-2 border-b border-border px-2.5 py-[5px]">
      <SearchField
        ref={inputRef}
        label={t('search.field', { name })}
        value={text}
        autoFocus={isFocusRequested}
        onChangeText={setSearchText}
        onFocus={() => setSearchText(text)}
        onBlur={() => isWide && text === '' && setSearchText(null)}
        className="flex-1"
      />
      {isWide ? (
        <Button
          isCompact
          label={t('notes.new')}
          onPress={() => openNewNote(runtime, tabId)}
          className="!px-3"
        />
      ) : (
        <Button
          variant="plain"
          label={t('common.cancel')}
          onPress={() => setSearchText(null)}
          className="-ml-1"
        />
      )}
    </View>
  );
});
