import { useCallback, type ReactNode } from 'react';
import { Pager } from '../../../components/Pager';
import { showTabInWorkspace } from '../../../features/tabs/tabActions';
import { useStripTabIds } from '../../../features/tabs/useStripTabIds';
import { useViewState } from '../../../features/view-state/useViewState';
import { HAS_TOUCH_SCREEN } from '../../../platform/touchInput';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useIsSelecting } from '../hooks/useIsSelecting';
import { useMountedTabIds } from '../hooks/useMountedTabIds';
import { TabPage } from './TabPage';

export function TabPager({ width, isWide }: { width: number; isWide: boolean }): ReactNode {
  const runtime = useRuntime();
  const tabIds = useStripTabIds();
  const activeTabId = useViewState((state) => state.activeTabId);
  const activeIndex = tabIds.indexOf(activeTabId);
  const neighbourIds = HAS_TOUCH_SCREEN ? [tabIds[activeIndex - 1], tabIds[activeIndex + 1]] : [];
  const renderPage = useCallback(
    (tabId: string, isActive: boolean) => (
      <TabPage tabId={tabId} isActive={isActive} isWide={isWide} />
    ),
    [isWide],
  );
  return (
    <Pager
      ids={tabIds}
      activeId={activeTabId}
      mountedIds={useMountedTabIds(activeTabId, ...neighbourIds)}
      width={width}
      isSwipeEnabled={!useIsSelecting()}
      renderPage={renderPage}
      onSwipe={(tabId) => showTabInWorkspace(runtime, tabId)}
    />
  );
}
