import { startTransition, useEffect, useState } from 'react';
import { getViewStore } from '../../../features/view-state/viewState';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { getPressedTabStore } from '../pressedTabStore';

const RECENT_TAB_COUNT = 3;
/** Lets the switch paint and the underline slide before other pages mount or unmount. */
const SETTLE_DELAY_MS = 250;

function addTabId(tabIds: string[], tabId: string): string[] {
  return tabIds.includes(tabId) ? tabIds : [...tabIds, tabId];
}

/**
 * Returns the active tab, the few before it, a pressed one and, after a delay, its two neighbours.
 * They keep their order, because a view that moves among its siblings loses its scroll offset.
 */
export function useMountedTabIds(
  activeTabId: string,
  previousId?: string,
  nextId?: string,
): string[] {
  const runtime = useRuntime();
  const [mountedIds, setMountedIds] = useState([activeTabId]);
  if (!mountedIds.includes(activeTabId)) setMountedIds([...mountedIds, activeTabId]);

  useEffect(() => {
    function settleTabIds(tabIds: string[]): string[] {
      const requiredIds = [activeTabId, previousId, nextId].filter((id) => id !== undefined);
      const recentIds = getViewStore(runtime).getState().recentTabIds.slice(0, RECENT_TAB_COUNT);
      return requiredIds
        .reduce(addTabId, tabIds)
        .filter((id) => requiredIds.includes(id) || recentIds.includes(id));
    }
    const timer = setTimeout(
      () => startTransition(() => setMountedIds(settleTabIds)),
      SETTLE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [runtime, activeTabId, previousId, nextId]);

  useEffect(
    () =>
      getPressedTabStore(runtime).subscribe(
        ({ tabId }) => tabId && startTransition(() => setMountedIds((ids) => addTabId(ids, tabId))),
      ),
    [runtime],
  );
  return mountedIds;
}
