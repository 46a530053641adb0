import { useShallow } from 'zustand/react/shallow';
import { selectStripTabs } from '../../data/selectors';
import { useDatabaseState } from '../../runtime/RuntimeContext';

export function useStripTabIds(): string[] {
  return useDatabaseState(useShallow((state) => selectStripTabs(state).map(({ id }) => id)));
}
