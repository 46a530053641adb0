import { useEffect, useState } from 'react';
import { isLive, selectTab } from '../../../data/selectors';
import type { DatabaseState } from '../../../data/state';
import { useDatabaseState, useRuntime } from '../../../runtime/RuntimeContext';

export type NoteAvailability = 'ready' | 'loading' | 'failed' | 'missing' | 'deleted';

export function selectNoteAvailability(state: DatabaseState, noteId: string): NoteAvailability {
  if (state.unloadedNoteIds.has(noteId)) return 'loading';
  const note = state.notes.get(noteId);
  const tab = selectTab(state, note?.tabId);
  if (!note || !tab) return 'missing';
  if (!isLive(note) || !isLive(tab)) return 'deleted';
  return state.contents.has(noteId) ? 'ready' : 'loading';
}

/** Loads the note's content when it is not in memory. */
export function useNoteAvailability(noteId: string): {
  availability: NoteAvailability;
  retryLoad: () => void;
} {
  const { database } = useRuntime();
  const availability = useDatabaseState((state) => selectNoteAvailability(state, noteId));
  const [hasFailed, setHasFailed] = useState(false);
  const isLoading = availability === 'loading';
  useEffect(() => {
    if (isLoading && !hasFailed) database.loadContents([noteId]).catch(() => setHasFailed(true));
  }, [database, noteId, isLoading, hasFailed]);
  return {
    availability: isLoading && hasFailed ? 'failed' : availability,
    retryLoad: () => setHasFailed(false),
  };
}
