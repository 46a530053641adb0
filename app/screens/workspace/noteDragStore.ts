import { createStore } from 'zustand/vanilla';
import type { Point } from '../../platform/dragTypes';
import { createRuntimeSingleton } from '../../runtime/runtime';

interface NoteDragState {
  drag: { noteIds: string[]; label: string; point: Point } | null;
  /** The other tab under the pointer, maintained by the strip. */
  targetTabId: string | undefined;
}

/** The rows that the mouse is dragging towards a tab. */
export const getNoteDragStore = createRuntimeSingleton(() =>
  createStore<NoteDragState>(() => ({ drag: null, targetTabId: undefined })),
);
