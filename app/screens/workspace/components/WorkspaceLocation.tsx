import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { isNoteInTab, selectTabName } from '../../../data/selectors';
import { openNote } from '../../../features/notes/openNote';
import { reportReadError } from '../../../features/storage-status/reportReadError';
import { useTabViewState, useViewState } from '../../../features/view-state/useViewState';
import { activateTab } from '../../../features/view-state/viewState';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routeTypes';
import { setWindowLocation } from '../../../platform/windowLocation';
import { useDatabaseState, useRuntime } from '../../../runtime/RuntimeContext';

type WorkspaceProps = ScreenProps<'Workspace'>;

/** Opens the tab and note that a link names, and keeps the window's title and URL on the current ones. */
export function WorkspaceLocation({ isWide }: { isWide: boolean }): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation<WorkspaceProps['navigation']>();
  const { tab: linkedTabId, note: linkedNoteId } = useRoute<WorkspaceProps['route']>().params ?? {};
  const isFocused = useIsFocused();
  const tabId = useViewState((state) => state.activeTabId);
  const name = useDatabaseState((state) => selectTabName(state, tabId));
  const noteId = useTabViewState(tabId, (state) => (isWide ? state.openNoteId : null));

  useLayoutEffect(() => {
    if (!linkedTabId) return;
    activateTab(runtime, linkedTabId);
    const { database } = runtime;
    database.loadNotes(linkedNoteId ? [linkedNoteId] : []).then(() => {
      // The link is consumed, so that returning to this route does not switch the tab again.
      navigation.setParams({ tab: undefined, note: undefined });
      if (linkedNoteId && isNoteInTab(database.getState(), linkedNoteId, linkedTabId))
        void openNote(runtime, linkedNoteId);
    }, reportReadError);
  }, [runtime, navigation, linkedTabId, linkedNoteId]);

  useEffect(
    () =>
      setWindowLocation(
        `${name} – ${t('common.appName')}`,
        isFocused ? `/?tab=${tabId}${noteId ? `&note=${noteId}` : ''}` : undefined,
      ),
    [name, isFocused, tabId, noteId, linkedTabId],
  );
  return null;
}
