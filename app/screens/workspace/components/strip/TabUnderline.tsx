import { useLayoutEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  selectIsItemAnimated,
  selectItemTranslation,
  type ReorderController,
} from '../../../../components/reorder/createReorderController';
import { selectTab } from '../../../../data/selectors';
import { getTabColor } from '../../../../design/tokens';
import { useViewState } from '../../../../features/view-state/useViewState';
import { TransitionView } from '../../../../platform/TransitionView';
import { useDatabaseState } from '../../../../runtime/RuntimeContext';
import { useTabExtent } from '../../hooks/useTabExtent';

/** The underline is scaled from this width, so that its motion needs no layout. */
const BASE_WIDTH = 100;
const TAB_PADDING = 12;

interface TabUnderlineProps {
  controller: ReorderController;
  layoutKey: unknown;
}

/** Marks the active tab and keeps it in view. */
export function TabUnderline({ controller, layoutKey }: TabUnderlineProps): ReactNode {
  const tabId = useViewState((state) => state.activeTabId);
  const color = useDatabaseState((state) => selectTab(state, tabId)?.color ?? 0);
  const extent = useTabExtent(controller, tabId, layoutKey);
  const translation = useStore(controller.store, (state) => selectItemTranslation(state, tabId));
  const isAnimated = useStore(
    controller.store,
    (state) => !(state.drag ?? state.drop) || selectIsItemAnimated(state, tabId),
  );
  useLayoutEffect(() => controller.revealItem(tabId, true), [controller, tabId]);
  if (!extent) return null;

  return (
    <TransitionView
      testID="tab-underline"
      isAnimated={isAnimated}
      style={{
        position: 'absolute',
        left: 0,
        bottom: 0,
        width: BASE_WIDTH,
        height: 3,
        borderTopLeftRadius: 3,
        borderTopRightRadius: 3,
        pointerEvents: 'none',
        backgroundColor: getTabColor(color),
        transform: [
          { translateX: extent.start + translation + (extent.size - BASE_WIDTH) / 2 },
          { scaleX: Math.max(0, extent.size - 2 * TAB_PADDING) / BASE_WIDTH },
        ],
      }}
    />
  );
}
