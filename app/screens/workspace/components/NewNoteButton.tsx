import type { ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { selectNoteCount } from '../../../data/selectors';
import { SHADOWS } from '../../../design/tokens';
import { openNewNote } from '../../../features/notes/openNote';
import { useTabViewState, useViewState } from '../../../features/view-state/useViewState';
import { t } from '../../../i18n';
import { useDatabaseState, useRuntime } from '../../../runtime/RuntimeContext';

/** The floating button. An empty tab has a button of its own. */
export function NewNoteButton(): ReactNode {
  const runtime = useRuntime();
  const tabId = useViewState((state) => state.activeTabId);
  const hasNotes = useDatabaseState((state) => selectNoteCount(state, tabId) > 0);
  const isSearchOpen = useTabViewState(tabId, (state) => state.searchText !== null);
  if (!hasNotes || isSearchOpen) return null;
  return (
    <Touchable
      aria-label={t('notes.new')}
      feedback="opacity"
      onPress={() => openNewNote(runtime, tabId)}
      className="absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-full bg-primary"
      style={{ boxShadow: SHADOWS.raised }}
    >
      <Icon name="create-outline" size={26} color="onPrimary" />
    </Touchable>
  );
}
