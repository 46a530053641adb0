import { useCallback, useRef, type KeyboardEvent } from 'react';
import type { View } from 'react-native';
import { confirmTabDeletion } from '../../../features/tabs/tabActions';
import { startTabRename } from '../../../features/tabs/tabRename';
import { activateTab, getActiveTabId } from '../../../features/view-state/viewState';
import { focusView } from '../../../platform/focusView';
import { useRuntime } from '../../../runtime/RuntimeContext';

interface StripKeyboard {
  registerTab: (tabId: string, view: View | null) => void;
  focusTab: (tabId: string) => void;
  handleKeyDown: (event: KeyboardEvent) => void;
}

/** The WAI-ARIA tabs pattern with automatic activation, plus F2 to rename. */
export function useStripKeyboard(tabIds: string[]): StripKeyboard {
  const runtime = useRuntime();
  const viewsRef = useRef(new Map<string, View | null>());
  const registerTab = useCallback(
    (tabId: string, view: View | null) => void viewsRef.current.set(tabId, view),
    [],
  );
  const focusTab = (tabId: string): void => focusView(viewsRef.current.get(tabId));

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.altKey || event.ctrlKey || event.metaKey) return;
    const activeTabId = getActiveTabId(runtime);
    const index = tabIds.indexOf(activeTabId);
    const targetIds: Record<string, string | undefined> = {
      ArrowLeft: tabIds.at(index - 1),
      ArrowRight: tabIds[(index + 1) % tabIds.length],
      Home: tabIds[0],
      End: tabIds.at(-1),
    };
    const targetId = targetIds[event.key];
    if (targetId) {
      activateTab(runtime, targetId);
      focusTab(targetId);
    } else if (event.key === 'F2') {
      startTabRename(runtime, activeTabId, 'strip');
    } else if (event.key === 'Delete') {
      void confirmTabDeletion(runtime, activeTabId).then(() => focusTab(getActiveTabId(runtime)));
    } else {
      return;
    }
    event.preventDefault();
  }

  return { registerTab, focusTab, handleKeyDown };
}
