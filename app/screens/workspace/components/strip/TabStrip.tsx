import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { createStore } from 'zustand';
import { IconButton } from '../../../../components/IconButton';
import { createReorderController } from '../../../../components/reorder/createReorderController';
import { ReorderableList } from '../../../../components/reorder/ReorderableList';
import { selectStripTabs } from '../../../../data/selectors';
import { showTabMenu } from '../../../../features/tabs/showTabMenu';
import { moveTabAndAnnounce, requestNewTab } from '../../../../features/tabs/tabActions';
import { useStripTabIds } from '../../../../features/tabs/useStripTabIds';
import { getActiveTabId } from '../../../../features/view-state/viewState';
import { t } from '../../../../i18n';
import { HAS_TOUCH_SCREEN } from '../../../../platform/touchInput';
import { View } from '../../../../platform/View';
import { useDatabaseState, useRuntime } from '../../../../runtime/RuntimeContext';
import { useNoteDropTarget } from '../../hooks/useNoteDropTarget';
import { useRenderedTabIds } from '../../hooks/useRenderedTabIds';
import { useStripKeyboard } from '../../hooks/useStripKeyboard';
import { AllTabsButton } from '../AllTabsButton';
import { EdgeFade } from './EdgeFade';
import { StripOverlay } from './StripOverlay';
import { StripTab } from './StripTab';

export function TabStrip({ isWide }: { isWide: boolean }): ReactNode {
  const runtime = useRuntime();
  const tabIds = useStripTabIds();
  const renderedTabIds = useRenderedTabIds(tabIds);
  const tabs = useDatabaseState(selectStripTabs);
  const [controller] = useState(() => createReorderController('horizontal'));
  const { registerTab, focusTab, handleKeyDown } = useStripKeyboard(tabIds);
  const [contentWidth, setContentWidth] = useState(0);
  const [clippedEdges] = useState(() => createStore(() => ({ left: false, right: false })));
  const layoutKey = useMemo(
    () => [tabs, renderedTabIds, contentWidth],
    [tabs, renderedTabIds, contentWidth],
  );
  useNoteDropTarget(controller);

  const renderTab = useCallback(
    (tabId: string) => (
      <StripTab tabId={tabId} hasCount={isWide || !HAS_TOUCH_SCREEN} registerTab={registerTab} />
    ),
    [isWide, registerTab],
  );

  function updateClippedEdges(): void {
    const offset = controller.getScrollOffset();
    clippedEdges.setState({
      left: offset > 1,
      right: offset < controller.getMaxScrollOffset() - 1,
    });
  }

  return (
    <View className="flex-row items-center border-b border-border pr-1">
      <View className="h-12 min-w-0 flex-1">
        <ReorderableList
          testID="tab-strip"
          controller={controller}
          ids={renderedTabIds}
          renderItem={renderTab}
          onReorder={(tabId, toIndex) => moveTabAndAnnounce(runtime, tabId, toIndex)}
          onItemMenu={(tabId) => showTabMenu(runtime, tabId, 'strip')}
          listProps={{
            role: 'tablist',
            'aria-label': t('tabs.stripLabel'),
            className: 'flex-row px-1',
            onKeyDown: handleKeyDown,
            onWheel: ({ deltaX, deltaY }) =>
              Math.abs(deltaY) > Math.abs(deltaX) && controller.scrollBy(deltaY),
          }}
          showsHorizontalScrollIndicator={false}
          className="web:overscroll-x-contain"
          onScroll={updateClippedEdges}
          onLayout={() => {
            controller.revealItem(getActiveTabId(runtime), false);
            updateClippedEdges();
          }}
          onContentSizeChange={(width) => {
            setContentWidth(width);
            updateClippedEdges();
          }}
        >
          <StripOverlay
            controller={controller}
            tabCount={tabIds.length}
            layoutKey={layoutKey}
            focusTab={focusTab}
          />
        </ReorderableList>
        <EdgeFade edge="left" clippedEdges={clippedEdges} />
        <EdgeFade edge="right" clippedEdges={clippedEdges} />
      </View>
      <IconButton
        icon="add"
        size={28}
        color="primary"
        label={t('tabs.new')}
        onPress={() => requestNewTab(runtime, 'strip')}
      />
      {isWide && <AllTabsButton />}
    </View>
  );
}
