import { useMemo } from 'react';
import { selectStripTabs } from '../../data/selectors';
import { useDatabaseState } from '../../runtime/RuntimeContext';

export function useStripTabIds(): string[] {
  const tabs = useDatabaseState(selectStripTabs);
  return useMemo(() => tabs.map(({ id }) => id), [tabs]);
}
