import { memo, type ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { selectNoteCount } from '../../../data/selectors';
import { SHADOWS } from '../../../design/tokens';
import { openNewNote } from '../../../features/notes/openNote';
import { useTabViewState, useViewState } from '../../../features/view-state/useViewState';
import { getActiveTabId } from '../../../features/view-state/viewState';
import { t } from '../../../i18n';
import { useDatabaseState, useRuntime } from '../../../runtime/RuntimeContext';

const FloatingButton = memo(function FloatingButton(): ReactNode {
  const runtime = useRuntime();
  return (
    <Touchable
      aria-label={t('notes.new')}
      feedback="opacity"
      onPress={() => openNewNote(runtime, getActiveTabId(runtime))}
      className="absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-full bg-primary"
      style={{ boxShadow: SHADOWS.raised }}
    >
      <Icon name="create-outline" size={26} color="onPrimary" />
    </Touchable>
  );
});

/** Absent during a search, and from an empty tab, which has a button of its own. */
export function NewNoteButton(): ReactNode {
  const tabId = useViewState((state) => state.activeTabId);
  const hasNotes = useDatabaseState((state) => selectNoteCount(state, tabId) > 0);
  const isSearchOpen = useTabViewState(tabId, (state) => state.searchText !== null);
  return hasNotes && !isSearchOpen && <FloatingButton />;
}
