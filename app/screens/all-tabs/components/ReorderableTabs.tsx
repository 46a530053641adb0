import { useCallback, useLayoutEffect, useState, type ReactNode } from 'react';
import { createReorderController } from '../../../components/reorder/createReorderController';
import { ReorderableList } from '../../../components/reorder/ReorderableList';
import { ReorderGrip } from '../../../components/reorder/ReorderGrip';
import { TabRow } from '../../../features/tabs/components/TabRow';
import { moveTabAndAnnounce } from '../../../features/tabs/tabActions';
import { useStripTabIds } from '../../../features/tabs/useStripTabIds';
import { useViewState } from '../../../features/view-state/useViewState';
import { useRuntime } from '../../../runtime/RuntimeContext';

export function ReorderableTabs(): ReactNode {
  const runtime = useRuntime();
  const [controller] = useState(() => createReorderController('vertical'));
  const activeTabId = useViewState((state) => state.activeTabId);
  useLayoutEffect(() => controller.revealItem(activeTabId, false), [controller, activeTabId]);
  const renderTab = useCallback(
    (tabId: string) => (
      <TabRow tabId={tabId} onMoved={() => controller.revealItem(tabId, false)}>
        <ReorderGrip id={tabId} />
      </TabRow>
    ),
    [controller],
  );
  return (
    <ReorderableList
      controller={controller}
      ids={useStripTabIds()}
      renderItem={renderTab}
      onReorder={(tabId, toIndex) => moveTabAndAnnounce(runtime, tabId, toIndex)}
    />
  );
}
