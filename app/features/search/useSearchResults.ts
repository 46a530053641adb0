import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { selectNoteIndex } from '../../data/selectors';
import { useDatabaseState, useRuntime } from '../../runtime/RuntimeContext';
import { reportReadError } from '../storage-status/reportReadError';
import { createSearchIndex, type IndexedNote } from './searchIndex';

interface SearchResults {
  groups: { tabId: string; notes: IndexedNote[] }[];
  /** False while notes are still being read. */
  isComplete: boolean;
}

/** Indexes the notes of `tabIds` while the caller is mounted, and returns those that contain all `terms`. */
export function useSearchResults(tabIds: readonly string[], terms: string[]): SearchResults {
  const { database } = useRuntime();
  const [index] = useState(() => createSearchIndex(database));
  useEffect(() => index.trackTabs(tabIds, reportReadError), [index, tabIds]);
  const indexState = useStore(index.store);
  const noteLists = useDatabaseState(
    useShallow((state) => tabIds.map((tabId) => selectNoteIndex(state, tabId).live)),
  );

  return useMemo(() => {
    const findMatchingNote = ({ id }: { id: string }): IndexedNote | [] => {
      const note = indexState.notes.get(id);
      return note && terms.length > 0 && terms.every((term) => note.foldedText.includes(term))
        ? note
        : [];
    };
    return {
      groups: tabIds
        .map((tabId, tabIndex) => ({
          tabId,
          notes: noteLists[tabIndex]?.flatMap(findMatchingNote) ?? [],
        }))
        .filter(({ notes }) => notes.length > 0),
      isComplete: tabIds.every((tabId) => indexState.indexedTabIds.includes(tabId)),
    };
  }, [indexState, noteLists, tabIds, terms]);
}
