import { memo, useRef, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ColorDot } from '../../../components/ColorDot';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import {
  selectNoteCount,
  selectNoteEditedAt,
  selectNoteIndex,
  selectStripTabs,
  selectTab,
} from '../../../data/selectors';
import type { DatabaseState } from '../../../data/state';
import { t } from '../../../i18n';
import { formatRelativeTime } from '../../../i18n/formatTime';
import { focusView } from '../../../platform/focusView';
import { View } from '../../../platform/View';
import { useDatabaseState, useRuntime } from '../../../runtime/RuntimeContext';
import { useCurrentTime } from '../../../runtime/useCurrentTime';
import { useViewState } from '../../view-state/useViewState';
import { listTabMoveActions, showTabMenu } from '../showTabMenu';
import { showTabInWorkspace } from '../tabActions';
import { getTabRenameStore } from '../tabRename';
import { TabNameField } from './TabNameField';

function selectTabEditedAt(state: DatabaseState, tabId: string): number {
  return selectNoteIndex(state, tabId).live.reduce(
    (latest, { id }) => Math.max(latest, selectNoteEditedAt(state, id)),
    selectTab(state, tabId)?.createdAt ?? 0,
  );
}

interface TabRowProps {
  tabId: string;
  /** Defaults to whether this is the active tab. */
  isHighlighted?: boolean;
  /** Enables the move actions, and is called once the row is at its new position. */
  onMoved?: () => void;
  /** Follows the menu button. */
  children?: ReactNode;
}

export const TabRow = memo(function TabRow({
  tabId,
  isHighlighted,
  onMoved,
  children,
}: TabRowProps): ReactNode {
  const runtime = useRuntime();
  const menuButtonRef = useRef<View>(null);
  const tab = useDatabaseState((state) => selectTab(state, tabId));
  const noteCount = useDatabaseState((state) => selectNoteCount(state, tabId));
  const editedAt = useDatabaseState((state) => selectTabEditedAt(state, tabId));
  const editedTime = useCurrentTime((now) => formatRelativeTime(editedAt, now));
  const isActive = useViewState((state) => state.activeTabId === tabId);
  const rename = useStore(getTabRenameStore(runtime), (state) =>
    state.rename?.tabId === tabId && state.rename.location === 'list' ? state.rename : null,
  );
  // The available moves depend on the order of the strip.
  useDatabaseState(selectStripTabs);
  if (!tab) return null;

  const moveActions = onMoved
    ? listTabMoveActions(runtime, tabId, () => requestAnimationFrame(onMoved))
    : [];
  const details = [
    t('common.noteCount', { count: noteCount }),
    tab.archivedAt === null ? editedTime : t('archived.title'),
  ];
  const showMenu = (): void => showTabMenu(runtime, tabId, 'list', moveActions);
  return (
    <View
      testID="tab-row"
      className={`min-h-[66px] flex-row items-center border-b border-border pr-1 ${(isHighlighted ?? isActive) ? 'bg-selection' : 'web:hover:bg-hover'}`}
    >
      {rename ? (
        <View className="flex-1 flex-row items-center gap-1 pl-4">
          <ColorDot colorIndex={tab.color} size={12} />
          <TabNameField
            rename={rename}
            onClosedByKey={() => focusView(menuButtonRef.current)}
            className="min-h-11 min-w-0 flex-1"
          />
        </View>
      ) : (
        <Touchable
          feedback="opacity"
          aria-label={[tab.name, ...details].join(', ')}
          aria-current={isActive || undefined}
          accessibilityActions={moveActions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            moveActions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
          }
          onPress={() => showTabInWorkspace(runtime, tabId)}
          onMenu={showMenu}
          className="flex-1 flex-row items-center gap-3 self-stretch py-2 pl-4"
        >
          <ColorDot colorIndex={tab.color} size={12} />
          <View className="flex-1 gap-0.5">
            <Text numberOfLines={1} className="text-left font-semibold">
              {tab.name}
            </Text>
            <Text variant="caption" color="textMuted">
              {details.join(' · ')}
            </Text>
          </View>
        </Touchable>
      )}
      <IconButton
        ref={menuButtonRef}
        icon="ellipsis-horizontal"
        size={18}
        color="textMuted"
        label={t('tabs.menu', { name: tab.name })}
        onPress={showMenu}
      />
      {children}
    </View>
  );
});
