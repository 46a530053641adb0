import { useLayoutEffect, type RefObject } from 'react';
import { Dimensions } from 'react-native';
import { applyEditorRequest, saveEditorPosition } from '../../../features/editor/editorPosition';
import type { NoteEditor } from '../../../features/editor/NoteEditor';
import { getEditorRequestStore } from '../../../features/notes/openNote';

/**
 * While the Editor is active, applies requests for its note. Saves the input, the cursor and the
 * scroll position whenever the Editor or the app may go away.
 */
export function useEditorPosition(
  editor: NoteEditor,
  scrollOffsetRef: RefObject<number>,
  isActive: boolean,
): void {
  useLayoutEffect(() => {
    if (!isActive) return undefined;
    const { runtime } = editor;
    function savePosition(): void {
      editor.flushInput();
      saveEditorPosition(editor, scrollOffsetRef.current);
    }

    const cursor = editor.getCursor();
    if (cursor) editor.getBinding(cursor)?.handle.focusIfIdle();
    applyEditorRequest(editor);
    // Crossing the wide layout's breakpoint renders another Editor before this one unmounts.
    const resizeSubscription = Dimensions.addEventListener('change', savePosition);
    const cleanups = [
      () => resizeSubscription.remove(),
      getEditorRequestStore(runtime).subscribe(() => applyEditorRequest(editor)),
      runtime.database.addInputFlusher(savePosition),
      savePosition,
    ];
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [editor, scrollOffsetRef, isActive]);
}
