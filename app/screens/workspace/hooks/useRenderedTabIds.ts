import { startTransition, useEffect, useMemo, useState } from 'react';
import { Dimensions } from 'react-native';
import { useViewState } from '../../../features/view-state/useViewState';

const MIN_TAB_WIDTH = 50;

/** Omits the tabs beyond the strip's right edge from the first frame. */
export function useRenderedTabIds(tabIds: string[]): string[] {
  const [isFirstFrame, setIsFirstFrame] = useState(true);
  const endIndex = useViewState(({ activeTabId }) =>
    isFirstFrame
      ? tabIds.indexOf(activeTabId) + Math.ceil(Dimensions.get('window').width / MIN_TAB_WIDTH)
      : undefined,
  );
  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setIsFirstFrame(false)));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return useMemo(() => tabIds.slice(0, endIndex), [tabIds, endIndex]);
}
