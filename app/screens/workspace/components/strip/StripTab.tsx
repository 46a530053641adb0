import { memo, type ReactNode } from 'react';
import type { View } from 'react-native';
import { useStore } from 'zustand';
import { ColorDot } from '../../../../components/ColorDot';
import { ReorderHandle } from '../../../../components/reorder/ReorderableList';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { selectNoteCount, selectTab } from '../../../../data/selectors';
import { showTabMenu } from '../../../../features/tabs/showTabMenu';
import {
  commitTabRename,
  getTabRenameStore,
  startTabRename,
} from '../../../../features/tabs/tabRename';
import { useViewState } from '../../../../features/view-state/useViewState';
import { activateTab } from '../../../../features/view-state/viewState';
import { t } from '../../../../i18n';
import { useDatabaseState, useRuntime } from '../../../../runtime/RuntimeContext';
import { useIsHovered } from '../../hooks/useIsHovered';
import { getNoteDragStore } from '../../noteDragStore';
import { getPressedTabStore } from '../../pressedTabStore';
import { HoverMenuButton } from '../HoverMenuButton';

const MENU_ACTIONS = [{ name: 'longpress', label: t('tabs.options') }];

interface StripTabProps {
  tabId: string;
  /** Adds the note count, whose space the menu button takes on hover. */
  hasCount: boolean;
  registerTab: (tabId: string, view: View | null) => void;
}

export const StripTab = memo(function StripTab({
  tabId,
  hasCount,
  registerTab,
}: StripTabProps): ReactNode {
  const runtime = useRuntime();
  const tab = useDatabaseState((state) => selectTab(state, tabId));
  const noteCount = useDatabaseState((state) => hasCount && selectNoteCount(state, tabId));
  const isActive = useViewState((state) => state.activeTabId === tabId);
  const isDropTarget = useStore(getNoteDragStore(runtime), (state) => state.targetTabId === tabId);
  const draftName = useStore(getTabRenameStore(runtime), ({ rename }) =>
    rename?.tabId === tabId && rename.location === 'strip' ? rename.draft : undefined,
  );
  const [isHovered, hoverProps] = useIsHovered();
  if (!tab) return null;
  const isRenaming = draftName !== undefined;
  const hasMenuButton = isHovered && hasCount && !isRenaming && !isDropTarget;
  const showMenu = (): void => showTabMenu(runtime, tabId, 'strip');

  return (
    <ReorderHandle id={tabId} touchActivation="longPress" isEnabled={!isRenaming} {...hoverProps}>
      <Touchable
        ref={(view) => registerTab(tabId, view)}
        role="tab"
        aria-label={tab.name}
        aria-selected={isActive}
        tabIndex={isActive ? 0 : -1}
        accessibilityActions={MENU_ACTIONS}
        onAccessibilityAction={showMenu}
        onMenu={showMenu}
        // The drag gesture reports a long-press, once the finger lifts without having moved.
        onLongPress={undefined}
        tooltip={tab.name}
        onPressIn={() => isActive || getPressedTabStore(runtime).setState({ tabId })}
        onPress={({ isDoubleClick }) => {
          commitTabRename(runtime);
          activateTab(runtime, tabId);
          if (isActive && isDoubleClick) startTabRename(runtime, tabId, 'strip');
        }}
        className={`h-12 flex-row items-center gap-2 rounded-t-control px-3 ${isDropTarget ? 'bg-selection hover:bg-selection' : ''}`}
      >
        <ColorDot colorIndex={tab.color} />
        {/* While renaming, the invisible draft sizes the tab under the field. */}
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          color={isActive ? 'text' : 'textMuted'}
          className={`max-w-[200px] font-medium ${isRenaming ? 'min-w-24 pr-4 opacity-0' : ''}`}
        >
          {draftName ?? tab.name}
        </Text>
        {hasCount && (
          <Text
            variant="caption"
            color="textMuted"
            className={`min-w-3.5 ${hasMenuButton || isRenaming ? 'opacity-0' : ''}`}
          >
            {noteCount}
          </Text>
        )}
      </Touchable>
      {hasMenuButton && (
        <HoverMenuButton
          label={t('tabs.options')}
          onPress={showMenu}
          className="right-1 top-2.5 h-7 w-7"
        />
      )}
    </ReorderHandle>
  );
});
