import { moveNotesWithUndo } from '../../../features/notes/noteActions';
import { getNoteSelectionStore } from '../../../features/notes/noteSelection';
import { t } from '../../../i18n';
import type { DragHandlers } from '../../../platform/dragTypes';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { getNoteDragStore } from '../noteDragStore';

/** Lets the mouse drag a row, or the selection that it belongs to, onto a tab. */
export function useNoteDrag(noteId: string, title: string): DragHandlers {
  const runtime = useRuntime();
  const store = getNoteDragStore(runtime);
  return {
    touchActivation: 'never',
    onDragStart(point) {
      const selection = getNoteSelectionStore(runtime).getState().noteIds;
      const noteIds = selection?.has(noteId) ? [...selection] : [noteId];
      const label = noteIds.length > 1 ? t('common.noteCount', { count: noteIds.length }) : title;
      store.setState({ drag: { noteIds, label, point } });
    },
    onDragMove: (point) => store.setState(({ drag }) => ({ drag: drag && { ...drag, point } })),
    onDragEnd(isCancelled) {
      const { drag, targetTabId } = store.getState();
      store.setState({ drag: null });
      if (drag && targetTabId && !isCancelled)
        void moveNotesWithUndo(runtime, drag.noteIds, targetTabId);
    },
  };
}
