import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { ListMeasurer } from '../../../components/reorder/createListMeasurer';
import { getAutoScrollSpeed } from '../../../components/reorder/reorderGeometry';
import { getActiveTabId } from '../../../features/view-state/viewState';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { getNoteDragStore } from '../noteDragStore';

const SCROLL_INTERVAL_MS = 16;

/** While rows are dragged, tracks the tab under the pointer and scrolls the strip at its edges. */
export function useNoteDropTarget(strip: ListMeasurer): void {
  const runtime = useRuntime();
  const store = getNoteDragStore(runtime);
  const isDragging = useStore(store, (state) => state.drag !== null);

  useEffect(() => {
    function updateTarget(): string | undefined {
      const { drag, targetTabId } = store.getState();
      const hoveredTabId = drag ? strip.findItemAt(drag.point) : undefined;
      const nextTargetId = hoveredTabId === getActiveTabId(runtime) ? undefined : hoveredTabId;
      if (nextTargetId !== targetTabId) store.setState({ targetTabId: nextTargetId });
      return hoveredTabId;
    }
    function scrollAtEdge(): void {
      const { drag } = store.getState();
      if (drag && updateTarget())
        strip.scrollBy(
          getAutoScrollSpeed(drag.point.x, strip.measureViewport()) * SCROLL_INTERVAL_MS,
        );
    }
    const unsubscribe = store.subscribe(updateTarget);
    const timer = isDragging ? setInterval(scrollAtEdge, SCROLL_INTERVAL_MS) : undefined;
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }, [isDragging, runtime, store, strip]);
}
