import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { ReorderController } from '../../../../components/reorder/createReorderController';
import type { Extent } from '../../../../components/reorder/reorderGeometry';
import { TabNameField } from '../../../../features/tabs/components/TabNameField';
import { getTabRenameStore } from '../../../../features/tabs/tabRename';
import { useViewState } from '../../../../features/view-state/useViewState';
import { useRuntime } from '../../../../runtime/RuntimeContext';
import { TabUnderline } from './TabUnderline';

/** Leaves the colour dot visible. */
const FIELD_INSET = 24;

interface StripOverlayProps {
  controller: ReorderController;
  tabCount: number;
  /** Changes whenever a tab may have moved or resized. */
  layoutKey: unknown;
  focusTab: (tabId: string) => void;
}

/** Lays the underline and the name field over the tabs, and keeps their tab in view. */
export function StripOverlay({
  controller,
  tabCount,
  layoutKey,
  focusTab,
}: StripOverlayProps): ReactNode {
  const activeTabId = useViewState((state) => state.activeTabId);
  const rename = useStore(getTabRenameStore(useRuntime()), (state) =>
    state.rename?.location === 'strip' ? state.rename : null,
  );
  const [extents, setExtents] = useState<ReadonlyMap<string, Extent>>();
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- Layout exists only after the commit.
    setExtents(controller.measureItems());
  }, [controller, layoutKey, rename]);
  useLayoutEffect(() => {
    if (!controller.store.getState().drag) controller.revealItem(activeTabId, true);
  }, [controller, activeTabId, tabCount]);
  useLayoutEffect(() => {
    if (rename) controller.revealItem(rename.tabId, false);
  }, [controller, rename]);

  const activeExtent = extents?.get(activeTabId);
  const fieldExtent = rename && extents?.get(rename.tabId);
  return (
    <>
      {activeExtent && (
        <TabUnderline controller={controller} tabId={activeTabId} extent={activeExtent} />
      )}
      {fieldExtent && (
        <TabNameField
          key={rename.tabId}
          rename={rename}
          onClosedByKey={() => focusTab(rename.tabId)}
          className="absolute top-1.5 h-9"
          style={{ left: fieldExtent.start + FIELD_INSET, width: fieldExtent.size - FIELD_INSET }}
        />
      )}
    </>
  );
}
