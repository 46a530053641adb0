import { createStore } from 'zustand/vanilla';
import { selectNoteIndex } from '../../data/selectors';
import { createRuntimeSingleton, type AppRuntime } from '../../runtime/runtime';
import { getActiveTabId, getViewStore } from '../view-state/viewState';

function listActiveNoteIds(runtime: AppRuntime): string[] {
  return selectNoteIndex(runtime.database.getState(), getActiveTabId(runtime)).live.map(
    ({ id }) => id,
  );
}

/** The selected notes of the active tab; null outside multi-select. */
export const getNoteSelectionStore = createRuntimeSingleton((runtime) => {
  const store = createStore<{ noteIds: ReadonlySet<string> | null }>(() => ({ noteIds: null }));
  getViewStore(runtime).subscribe((state, previous) => {
    if (state.activeTabId !== previous.activeTabId && store.getState().noteIds)
      store.setState({ noteIds: null });
  });
  runtime.database.subscribe(() => {
    const { noteIds } = store.getState();
    if (!noteIds) return;
    const remainingIds = listActiveNoteIds(runtime).filter((id) => noteIds.has(id));
    if (remainingIds.length < noteIds.size)
      store.setState({ noteIds: remainingIds.length > 0 ? new Set(remainingIds) : null });
  });
  return store;
});

export function toggleNoteSelection(runtime: AppRuntime, noteId: string): void {
  const store = getNoteSelectionStore(runtime);
  const noteIds = new Set(store.getState().noteIds);
  if (!noteIds.delete(noteId)) noteIds.add(noteId);
  store.setState({ noteIds });
}

export function selectAllNotes(runtime: AppRuntime): void {
  getNoteSelectionStore(runtime).setState({ noteIds: new Set(listActiveNoteIds(runtime)) });
}

export function endNoteSelection(runtime: AppRuntime): void {
  getNoteSelectionStore(runtime).setState({ noteIds: null });
}
