import { shallow } from 'zustand/vanilla/shallow';
import { listLiveSections } from '../../data/selectors';
import { isWideLayout } from '../../design/layout';
import type { AppRuntime } from '../../runtime/runtime';
import { getEditorRequestStore } from '../notes/openNote';
import { getTabViewState, updateTabViewState } from '../view-state/viewState';
import type { NoteEditor } from './NoteEditor';
import { buildBodyCursor, buildEndCursor, type Cursor } from './types';

interface EditorStartPosition {
  /**
   * The index of the block at the top of the viewport (0 is the title) plus the fraction of it that
   * is scrolled out, so that the position holds at any width and text size.
   */
  scrollOffset: number;
  cursor?: Cursor;
}

/** Code units of a body that stay visible above a search match. */
const MATCH_CONTEXT_LENGTH = 200;

/** Returns the position of a requested search match, else the one that the note's tab stored. */
export function readEditorPosition(runtime: AppRuntime, noteId: string): EditorStartPosition {
  const state = runtime.database.getState();
  const sections = listLiveSections(state, noteId);
  const { request } = getEditorRequestStore(runtime).getState();
  const match = request?.noteId === noteId && request.target.kind === 'match' && request.target;
  const matchSection = match && sections.find(({ id }) => id === match.sectionId);
  if (match && matchSection) {
    const hiddenLength = Math.max(0, match.start - MATCH_CONTEXT_LENGTH);
    const fraction = hiddenLength / Math.max(matchSection.body.length, hiddenLength + 1);
    return { scrollOffset: sections.indexOf(matchSection) + 1 + fraction };
  }

  const { editorPosition } = getTabViewState(runtime, state.notes.get(noteId)?.tabId ?? '');
  if (editorPosition?.noteId !== noteId) return { scrollOffset: 0 };
  const { cursor, scrollOffset } = editorPosition;
  const section = sections.find(({ id }) => id === cursor?.sectionId);
  const clampOffset = (offset = 0): number => Math.min(offset, section?.body.length ?? 0);
  return {
    scrollOffset: scrollOffset < sections.length + 1 ? scrollOffset : sections.length,
    cursor:
      section && buildBodyCursor(section.id, clampOffset(cursor?.start), clampOffset(cursor?.end)),
  };
}

export function saveEditorPosition(editor: NoteEditor, scrollOffset: number): void {
  const { runtime, noteId } = editor;
  const tabId = runtime.database.getState().notes.get(noteId)?.tabId;
  if (!tabId) return;
  const { openNoteId, editorPosition: stored } = getTabViewState(runtime, tabId);
  // A tab stores one position, and it belongs to the tab's open note.
  if (openNoteId !== null && openNoteId !== noteId) return;
  const current = editor.getCursor();
  const cursor =
    current?.name === 'body'
      ? { sectionId: current.recordId, start: current.start, end: current.end }
      : null;
  const isStored =
    stored?.noteId === noteId &&
    stored.scrollOffset === scrollOffset &&
    shallow(stored.cursor, cursor);
  if (!isStored)
    updateTabViewState(runtime, tabId, { editorPosition: { noteId, scrollOffset, cursor } });
}

/** Moves the cursor as a pending request for the editor's note asks, and resets the request. */
export function applyEditorRequest(editor: NoteEditor): void {
  const requestStore = getEditorRequestStore(editor.runtime);
  const { request } = requestStore.getState();
  if (request?.noteId !== editor.noteId) return;
  requestStore.setState({ request: null });
  const { target } = request;
  const lastSection = editor.buffer.listSections().at(-1);
  if (target.kind === 'match') {
    // On a phone the keyboard would cover half of what the user searched for.
    editor.moveCursor(buildBodyCursor(target.sectionId, target.start, target.end), isWideLayout());
  } else if (lastSection) {
    editor.moveCursor(editor.getCursor() ?? buildEndCursor(lastSection), true);
  }
}
