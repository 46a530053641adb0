import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ReorderHandle } from '../../../../components/reorder/ReorderableList';
import { Text } from '../../../../components/Text';
import { selectNoteCount } from '../../../../data/selectors';
import { showTabMenu } from '../../../../features/tabs/showTabMenu';
import { getTabRenameStore } from '../../../../features/tabs/tabRename';
import { t } from '../../../../i18n';
import type { View } from '../../../../platform/View';
import { useDatabaseState, useRuntime } from '../../../../runtime/RuntimeContext';
import { useIsHovered } from '../../hooks/useIsHovered';
import { getNoteDragStore } from '../../noteDragStore';
import { HoverMenuButton } from '../HoverMenuButton';
import { TabButton } from './TabButton';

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
  const noteCount = useDatabaseState((state) => hasCount && selectNoteCount(state, tabId));
  const isDropTarget = useStore(getNoteDragStore(runtime), (state) => state.targetTabId === tabId);
  const draftName = useStore(getTabRenameStore(runtime), ({ rename }) =>
    rename?.tabId === tabId && rename.location === 'strip' ? rename.draft : undefined,
  );
  const [isHovered, hoverProps] = useIsHovered();
  const isRenaming = draftName !== undefined;
  const hasMenuButton = isHovered && hasCount && !isRenaming && !isDropTarget;
  const showMenu = (): void => showTabMenu(runtime, tabId, 'strip');

  return (
    <ReorderHandle
      id={tabId}
      touchActivation="longPress"
      isEnabled={!isRenaming}
      {...hoverProps}
      className="web:static web:z-auto"
    >
      <TabButton
        tabId={tabId}
        draftName={draftName}
        isDropTarget={isDropTarget}
        registerTab={registerTab}
        onMenu={showMenu}
      >
        {hasCount && (
          <Text
            variant="caption"
            color="textMuted"
            className={`min-w-3.5 ${hasMenuButton || isRenaming ? 'opacity-0' : ''}`}
          >
            {noteCount}
          </Text>
        )}
      </TabButton>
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
