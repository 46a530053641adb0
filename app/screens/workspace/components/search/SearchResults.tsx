import { useMemo, useState, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Badge } from '../../../../components/Badge';
import { Button } from '../../../../components/Button';
import { ColorDot } from '../../../../components/ColorDot';
import { Text } from '../../../../components/Text';
import { WindowedList } from '../../../../components/WindowedList';
import { isLive, selectTab, selectTabName } from '../../../../data/selectors';
import { parseSearchTerms } from '../../../../features/search/foldText';
import type { IndexedNote } from '../../../../features/search/searchIndex';
import { useSearchResults } from '../../../../features/search/useSearchResults';
import { useTabViewState } from '../../../../features/view-state/useViewState';
import { t } from '../../../../i18n';
import { View } from '../../../../platform/View';
import { useDatabaseState } from '../../../../runtime/RuntimeContext';
import { useRowHeight } from '../../hooks/useRowHeight';
import { SearchResultRow } from './SearchResultRow';

type Slot = { tabId: string; note?: IndexedNote } | null;

interface GroupHeaderProps {
  tabId: string;
  top: number;
  height: number;
}

function GroupHeader({ tabId, top, height }: GroupHeaderProps): ReactNode {
  const tab = useDatabaseState((state) => selectTab(state, tabId));
  return (
    tab && (
      <View
        className="absolute w-full flex-row items-center gap-2 bg-surface px-4"
        style={{ top, height }}
      >
        <ColorDot colorIndex={tab.color} />
        <Text
          role="heading"
          aria-level={2}
          variant="label"
          numberOfLines={1}
          className="shrink font-semibold"
        >
          {tab.name}
        </Text>
        {tab.archivedAt !== null && <Badge label={t('archived.title')} />}
      </View>
    )
  );
}

/** Mounted from the moment that search opens, so that the notes are read before the first key. */
export function SearchResults({ tabId, isWide }: { tabId: string; isWide: boolean }): ReactNode {
  const query = useTabViewState(tabId, (state) => state.searchText ?? '');
  const openNoteId = useTabViewState(tabId, (state) => isWide && state.openNoteId);
  const name = useDatabaseState((state) => selectTabName(state, tabId));
  const [includesAllTabs, setIncludesAllTabs] = useState(false);
  const tabIds = useDatabaseState(
    useShallow(({ tabs }) => [
      tabId,
      ...tabs
        .filter((tab) => includesAllTabs && isLive(tab) && tab.id !== tabId)
        .map(({ id }) => id),
    ]),
  );
  const hasOtherTabs = useDatabaseState(({ tabs }) => tabs.filter(isLive).length > 1);
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  const { groups, isComplete } = useSearchResults(tabIds, terms);
  const rowHeight = useRowHeight();
  if (query.trim() === '') return null;

  const resultCount = groups.reduce((total, group) => total + group.notes.length, 0);
  // The list's slots are half a row high: a group header takes one and a result two.
  const slotHeight = rowHeight / 2;
  const slots: Slot[] = [];
  for (const group of groups) {
    if (includesAllTabs) slots.push({ tabId: group.tabId });
    for (const note of group.notes) slots.push(null, { tabId: group.tabId, note });
  }

  function renderSlot(slot: Slot, top: number): ReactNode {
    if (!slot?.note)
      return (
        slot && <GroupHeader key={slot.tabId} tabId={slot.tabId} top={top} height={slotHeight} />
      );
    const { noteId } = slot.note;
    return (
      <SearchResultRow
        key={noteId}
        note={slot.note}
        tabId={slot.tabId}
        terms={terms}
        top={top - slotHeight}
        height={rowHeight}
        isOpen={noteId === openNoteId}
      />
    );
  }

  return (
    <>
      <View className="min-h-11 flex-row items-center justify-between border-b border-border pl-4 pr-2.5">
        <Text aria-live="polite" variant="label" color="textMuted">
          {isComplete ? t('search.resultCount', { count: resultCount }) : t('search.searching')}
        </Text>
        {hasOtherTabs && (
          <Button
            variant="plain"
            label={t(includesAllTabs ? 'search.thisTab' : 'search.allTabs')}
            onPress={() => setIncludesAllTabs(!includesAllTabs)}
          />
        )}
      </View>
      {isComplete && resultCount === 0 ? (
        <Text color="textMuted" className="p-8 text-center">
          {includesAllTabs ? t('search.noMatch') : t('search.noMatchInTab', { name })}
        </Text>
      ) : (
        <WindowedList
          items={slots}
          rowHeight={slotHeight}
          renderRow={renderSlot}
          resetKey={terms}
        />
      )}
    </>
  );
}
