import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { selectStripTabs } from '../../data/selectors';
import { useIsWideLayout } from '../../design/layout';
import { openNote } from '../../features/notes/openNote';
import { getActiveTabId, getTabViewState } from '../../features/view-state/viewState';
import { navigateBack } from '../../navigation/navigationRef';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useDatabaseState, useRuntime } from '../../runtime/RuntimeContext';
import { EditorPane } from './EditorPane';
import { selectNoteAvailability } from './hooks/useNoteAvailability';

/**
 * Activates the tab of a linked note, hands the note to the Workspace on a wide layout, and leaves
 * when the note is deleted while it is shown.
 */
function useEditorRoute(noteId: string): void {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const isWide = useIsWideLayout();
  const isReady = useDatabaseState((state) => selectNoteAvailability(state, noteId) === 'ready');
  const shownNoteIdRef = useRef<string>(undefined);

  useEffect(() => {
    if (!isFocused) return;
    const wasShown = shownNoteIdRef.current === noteId;
    if (!isReady) return wasShown ? navigateBack() : undefined;
    shownNoteIdRef.current = noteId;
    const state = runtime.database.getState();
    const isInStrip = selectStripTabs(state).some(
      ({ id }) => id === state.notes.get(noteId)?.tabId,
    );
    const isOpen = getTabViewState(runtime, getActiveTabId(runtime)).openNoteId === noteId;
    if (isInStrip && (isWide || (!wasShown && !isOpen))) void openNote(runtime, noteId);
  }, [runtime, noteId, isFocused, isWide, isReady]);
}

export function EditorScreen({ route }: ScreenProps<'Editor'>): ReactNode {
  const { noteId } = route.params;
  useEditorRoute(noteId);
  return (
    <Screen>
      <EditorPane key={noteId} noteId={noteId} onBack={navigateBack} />
    </Screen>
  );
}
