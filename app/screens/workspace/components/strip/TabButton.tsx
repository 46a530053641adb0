import { useCallback, type ReactNode } from 'react';
import { ColorDot } from '../../../../components/ColorDot';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { selectTab } from '../../../../data/selectors';
import { commitTabRename, startTabRename } from '../../../../features/tabs/tabRename';
import { useViewState } from '../../../../features/view-state/useViewState';
import { activateTab } from '../../../../features/view-state/viewState';
import { t } from '../../../../i18n';
import type { View } from '../../../../platform/View';
import { useDatabaseState, useRuntime } from '../../../../runtime/RuntimeContext';
import { getPressedTabStore } from '../../pressedTabStore';

const MENU_ACTIONS = [{ name: 'longpress', label: t('tabs.options') }];

interface TabButtonProps {
  tabId: string;
  /** Present while the tab is being renamed. */
  draftName: string | undefined;
  isDropTarget: boolean;
  registerTab: (tabId: string, view: View | null) => void;
  onMenu: () => void;
  /** Follows the name. */
  children: ReactNode;
}

export function TabButton({
  tabId,
  draftName,
  isDropTarget,
  registerTab,
  onMenu,
  children,
}: TabButtonProps): ReactNode {
  const runtime = useRuntime();
  const tab = useDatabaseState((state) => selectTab(state, tabId));
  const isActive = useViewState((state) => state.activeTabId === tabId);
  const registerView = useCallback(
    (view: View | null) => registerTab(tabId, view),
    [registerTab, tabId],
  );
  if (!tab) return null;

  return (
    <Touchable
      ref={registerView}
      role="tab"
      aria-label={tab.name}
      aria-selected={isActive}
      tabIndex={isActive ? 0 : -1}
      accessibilityActions={MENU_ACTIONS}
      onAccessibilityAction={onMenu}
      onMenu={onMenu}
      // The drag gesture reports a long-press, once the finger lifts without having moved.
      onLongPress={undefined}
      tooltip={tab.name}
      onPressIn={() => isActive || getPressedTabStore(runtime).setState({ tabId })}
      onPress={({ isDoubleClick }) => {
        commitTabRename(runtime);
        activateTab(runtime, tabId);
        if (isActive && isDoubleClick) startTabRename(runtime, tabId, 'strip');
      }}
      className={`h-12 flex-row items-center gap-2 rounded-t-control px-3 web:static ${isDropTarget ? 'bg-selection hover:bg-selection' : ''}`}
    >
      <ColorDot colorIndex={tab.color} />
      {/* While renaming, the invisible draft sizes the tab under the field. */}
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        color={isActive ? 'text' : 'textMuted'}
        className={`max-w-[200px] font-medium ${draftName === undefined ? '' : 'min-w-24 pr-4 opacity-0'}`}
      >
        {draftName ?? tab.name}
      </Text>
      {children}
    </Touchable>
  );
}
