import { useStore } from 'zustand';
import { getNoteSelectionStore } from '../../../features/notes/noteSelection';
import { useRuntime } from '../../../runtime/RuntimeContext';

export function useIsSelecting(): boolean {
  return useStore(getNoteSelectionStore(useRuntime()), ({ noteIds }) => noteIds !== null);
}
