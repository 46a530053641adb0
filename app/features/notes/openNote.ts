import { createStore } from 'zustand/vanilla';
import { isWideLayout } from '../../design/layout';
import { getCurrentRouteName, navigateTo } from '../../navigation/navigationRef';
import { createRuntimeSingleton, type AppRuntime } from '../../runtime/runtime';
import { reportReadError } from '../storage-status/reportReadError';
import { activateTab, updateTabViewState } from '../view-state/viewState';
import { createDraftNote } from './createNote';

/** Where the Editor starts, instead of at the tab's stored position. */
export type EditorTarget =
  /** Focus the stored cursor, or else the end of the last body. */
  | { kind: 'typing' }
  /** Scroll to a search match. The offsets are in the body; both are 0 for a match in the heading. */
  | { kind: 'match'; sectionId: string; start: number; end: number };

/** The Editor of `noteId` applies the request and then resets it to null. */
export const getEditorRequestStore = createRuntimeSingleton(() =>
  createStore<{ request: { noteId: string; target: EditorTarget } | null }>(() => ({
    request: null,
  })),
);

function showLoadedNote(runtime: AppRuntime, noteId: string, target?: EditorTarget): void {
  const note = runtime.database.getState().notes.get(noteId);
  if (!note) return;
  getEditorRequestStore(runtime).setState({ request: target ? { noteId, target } : null });
  activateTab(runtime, note.tabId);
  updateTabViewState(runtime, note.tabId, { openNoteId: noteId });
  if (!isWideLayout()) navigateTo('Editor', { noteId });
  else if (getCurrentRouteName() !== 'Workspace') navigateTo('Workspace');
}

/** Shows the note in the Editor, with its content loaded and its tab active. */
export function openNote(
  runtime: AppRuntime,
  noteId: string,
  target?: EditorTarget,
): Promise<void> {
  return runtime.database
    .loadContents([noteId])
    .then(() => showLoadedNote(runtime, noteId, target), reportReadError);
}

export function openNewNote(runtime: AppRuntime, tabId: string): Promise<void> {
  // The open draft has to be stored first, so that the new note is positioned above it.
  runtime.database.flushInput();
  return createDraftNote(runtime.database, tabId).then(
    (noteId) => showLoadedNote(runtime, noteId, { kind: 'typing' }),
    reportReadError,
  );
}
