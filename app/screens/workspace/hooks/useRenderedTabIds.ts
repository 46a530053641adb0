import { useMemo } from 'react';
import { Dimensions } from 'react-native';
import { useIsFirstFrame } from '../../../components/useIsFirstFrame';
import { useViewState } from '../../../features/view-state/useViewState';

/** That of a tab with a four-letter name. */
const NARROW_TAB_WIDTH = 80;

/** Omits the tabs beyond the strip's right edge from the first frame. */
export function useRenderedTabIds(tabIds: string[]): string[] {
  const isFirstFrame = useIsFirstFrame();
  const endIndex = useViewState(({ activeTabId }) =>
    isFirstFrame
      ? tabIds.indexOf(activeTabId) + Math.ceil(Dimensions.get('window').width / NARROW_TAB_WIDTH)
      : undefined,
  );
  return useMemo(() => tabIds.slice(0, endIndex), [tabIds, endIndex]);
}
