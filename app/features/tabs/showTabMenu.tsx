import { showActionMenu, type MenuAction } from '../../components/dialog/showActionMenu';
import { selectNoteCount, selectStripTabs, selectTab } from '../../data/selectors';
import { t } from '../../i18n';
import { navigateTo } from '../../navigation/navigationRef';
import type { AppRuntime } from '../../runtime/runtime';
import { exportTabs } from '../import-export/importExport';
import { TabColorPicker } from './components/TabColorPicker';
import {
  archiveTabWithUndo,
  confirmTabDeletion,
  moveTabAndAnnounce,
  unarchiveTabWithUndo,
} from './tabActions';
import { canArchiveTab } from './tabCommands';
import { startTabRename, type TabLocation } from './tabRename';

/** Returns the moves that change the tab's position in the strip. */
export function listTabMoveActions(
  runtime: AppRuntime,
  tabId: string,
  onMoved: () => void,
): MenuAction[] {
  const stripTabs = selectStripTabs(runtime.database.getState());
  const index = stripTabs.findIndex(({ id }) => id === tabId);
  const moves = [
    { label: t('tabs.moveUp'), icon: 'arrow-up-outline', targetIndex: index - 1 },
    { label: t('tabs.moveDown'), icon: 'arrow-down-outline', targetIndex: index + 1 },
    { label: t('tabs.moveToStart'), icon: 'arrow-up-circle-outline', targetIndex: 0 },
    {
      label: t('tabs.moveToEnd'),
      icon: 'arrow-down-circle-outline',
      targetIndex: stripTabs.length - 1,
    },
  ] as const;
  return moves
    .filter(({ targetIndex }) => index >= 0 && targetIndex !== index && stripTabs[targetIndex])
    .map(({ label, icon, targetIndex }) => ({
      label,
      icon,
      onPress() {
        moveTabAndAnnounce(runtime, tabId, targetIndex);
        onMoved();
      },
    }));
}

export function showTabMenu(
  runtime: AppRuntime,
  tabId: string,
  location: TabLocation,
  moveActions: MenuAction[] = [],
): void {
  const state = runtime.database.getState();
  const tab = selectTab(state, tabId);
  if (!tab) return;
  const isArchived = tab.archivedAt !== null;
  showActionMenu({
    title: tab.name,
    message: t('common.noteCount', { count: selectNoteCount(state, tabId) }),
    header: <TabColorPicker tabId={tabId} />,
    actions: [
      {
        label: t('tabs.rename'),
        icon: 'pencil-outline',
        onPress: () => startTabRename(runtime, tabId, location),
      },
      location === 'strip' && {
        label: t('tabs.reorder'),
        icon: 'swap-horizontal-outline',
        onPress: () => navigateTo('AllTabs'),
      },
      ...moveActions,
      isArchived && {
        label: t('tabs.unarchive'),
        icon: 'arrow-undo-outline',
        onPress: () => unarchiveTabWithUndo(runtime, tabId),
      },
      !isArchived &&
        canArchiveTab(runtime) && {
          label: t('tabs.archive'),
          icon: 'archive-outline',
          onPress: () => archiveTabWithUndo(runtime, tabId),
        },
      {
        label: t('tabs.export'),
        icon: 'download-outline',
        onPress: () => exportTabs(runtime, [tabId]),
      },
      {
        label: t('common.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => confirmTabDeletion(runtime, tabId),
      },
    ],
  });
}
