import { memo, type ReactNode } from 'react';
import { isNoteInTab } from '../../../data/selectors';
import { useTabViewState, useViewState } from '../../../features/view-state/useViewState';
import { View } from '../../../platform/View';
import { useDatabaseState } from '../../../runtime/RuntimeContext';
import { EditorPane } from '../../editor/EditorPane';
import { useMountedTabIds } from '../hooks/useMountedTabIds';
import { NewNotePrompt } from './NewNotePrompt';

function useOpenNoteId(tabId: string): string | null {
  const noteId = useTabViewState(tabId, (state) => state.openNoteId);
  return useDatabaseState((state) => (isNoteInTab(state, noteId, tabId) ? noteId : null));
}

const TabEditor = memo(function TabEditor({
  tabId,
  isActive,
}: {
  tabId: string;
  isActive: boolean;
}): ReactNode {
  const noteId = useOpenNoteId(tabId);
  return (
    noteId !== null && (
      // An inactive pane is hidden in a way that keeps its layout and scroll offset.
      <View
        aria-hidden={!isActive}
        collapsable={false}
        data-page={isActive ? 'shown' : 'hidden'}
        className={`absolute inset-y-0 left-0 w-full ${isActive ? '' : 'native:-left-[200%]'}`}
      >
        <EditorPane key={noteId} noteId={noteId} isActive={isActive} />
      </View>
    )
  );
});

/** The Editor beside the list. The open notes of recent tabs stay mounted, so returning is instant. */
export function EditorPanes(): ReactNode {
  const activeTabId = useViewState((state) => state.activeTabId);
  const mountedTabIds = useMountedTabIds(activeTabId);
  const hasOpenNote = useOpenNoteId(activeTabId) !== null;
  return (
    <View className="min-w-0 flex-1 overflow-hidden border-l border-border">
      {!hasOpenNote && <NewNotePrompt tabId={activeTabId} />}
      {mountedTabIds.map((tabId) => (
        <TabEditor key={tabId} tabId={tabId} isActive={tabId === activeTabId} />
      ))}
    </View>
  );
}
