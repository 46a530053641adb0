import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  hasTransition,
  selectItemMotion,
  selectItemTranslation,
  type ReorderController,
} from '../../../../components/reorder/createReorderController';
import type { Extent } from '../../../../components/reorder/reorderGeometry';
import { selectTab } from '../../../../data/selectors';
import { getTabColor } from '../../../../design/tokens';
import { TransitionView } from '../../../../platform/TransitionView';
import { useDatabaseState } from '../../../../runtime/RuntimeContext';

/** The underline is scaled from this width, so that its motion needs no layout. */
const BASE_WIDTH = 100;
const TAB_PADDING = 12;

interface TabUnderlineProps {
  controller: ReorderController;
  tabId: string;
  extent: Extent;
}

export function TabUnderline({ controller, tabId, extent }: TabUnderlineProps): ReactNode {
  const color = useDatabaseState((state) => selectTab(state, tabId)?.color ?? 0);
  const translation = useStore(controller.store, (state) => selectItemTranslation(state, tabId));
  const isAnimated = useStore(
    controller.store,
    (state) => !(state.drag ?? state.drop) || hasTransition(selectItemMotion(state, tabId)),
  );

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
