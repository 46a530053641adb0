import { useLayoutEffect, useState } from 'react';
import type { ReorderController } from '../../../components/reorder/createReorderController';
import type { Extent } from '../../../components/reorder/reorderGeometry';

/** Measures a tab of the strip before paint, whenever `tabId` or `layoutKey` changes. */
export function useTabExtent(
  controller: ReorderController,
  tabId: string,
  layoutKey: unknown,
): Extent | undefined {
  const [extent, setExtent] = useState<Extent>();
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- Layout exists only after the commit.
    setExtent(controller.measureItem(tabId));
  }, [controller, tabId, layoutKey]);
  return extent;
}
