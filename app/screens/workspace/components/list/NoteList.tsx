import { memo, useEffect, useRef, type ReactNode } from 'react';
import type { Positioned } from '../../../../../contract/positions';
import { WindowedList } from '../../../../components/WindowedList';
import { selectNoteIndex, selectTab } from '../../../../data/selectors';
import { reportReadError } from '../../../../features/storage-status/reportReadError';
import { useTabViewState } from '../../../../features/view-state/useViewState';
import { getTabViewState, updateTabViewState } from '../../../../features/view-state/viewState';
import { useDatabaseState, useRuntime } from '../../../../runtime/RuntimeContext';
import { useRowHeight } from '../../hooks/useRowHeight';
import { NewNotePrompt } from '../NewNotePrompt';
import { NoteRow } from './NoteRow';

/** Contents are read once the list rests, so that Copy and opening need no storage read. */
const CONTENT_PRELOAD_DELAY_MS = 120;
const FLOATING_BUTTON_CLEARANCE = 88;

interface NoteListProps {
  tabId: string;
  isWide: boolean;
  isSelecting: boolean;
}

export const NoteList = memo(function NoteList({
  tabId,
  isWide,
  isSelecting,
}: NoteListProps): ReactNode {
  const runtime = useRuntime();
  const entries = useDatabaseState((state) => selectNoteIndex(state, tabId).live);
  const templateNoteId = useDatabaseState((state) => selectTab(state, tabId)?.templateNoteId);
  const openNoteId = useTabViewState(tabId, (state) => isWide && state.openNoteId);
  const rowHeight = useRowHeight();
  const preloadTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(preloadTimerRef.current), []);

  function loadRows(mountedEntries: Positioned[]): void {
    const noteIds = mountedEntries.map(({ id }) => id);
    runtime.database.loadNotes(noteIds).catch(reportReadError);
    clearTimeout(preloadTimerRef.current);
    preloadTimerRef.current = setTimeout(
      () => runtime.database.loadContents(noteIds).catch(reportReadError),
      CONTENT_PRELOAD_DELAY_MS,
    );
  }

  function renderRow({ id: noteId }: Positioned, top: number): ReactNode {
    return (
      <NoteRow
        key={noteId}
        noteId={noteId}
        top={top}
        height={rowHeight}
        isOpen={noteId === openNoteId}
        isTemplate={noteId === templateNoteId}
        isSelecting={isSelecting}
      />
    );
  }

  if (entries.length === 0) {
    return isWide ? null : <NewNotePrompt tabId={tabId} />;
  }
  return (
    <WindowedList
      items={entries}
      rowHeight={rowHeight}
      renderRow={renderRow}
      initialRowOffset={getTabViewState(runtime, tabId).scrollRowOffset}
      onRowOffsetChange={(scrollRowOffset) =>
        updateTabViewState(runtime, tabId, { scrollRowOffset })
      }
      onMountedItemsChange={loadRows}
      bottomPadding={isWide ? 0 : FLOATING_BUTTON_CLEARANCE}
    />
  );
});
