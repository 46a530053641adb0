import { startTransition, useEffect, useState } from 'react';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { getPressedTabStore } from '../pressedTabStore';

const RECENT_TAB_COUNT = 4;
/** Lets the switch paint and the underline slide before other pages mount or unmount. */
const SETTLE_DELAY_MS = 250;

interface MountedTabs {
  /** Most recent first. */
  visitedIds: string[];
  preloadedIds: string[];
}

/**
 * Returns the active tab, the few before it, a pressed one and, after a delay, its two neighbours. They are sorted by
 * id, because a view that moves among its siblings loses its scroll offset.
 */
export function useMountedTabIds(
  activeTabId: string,
  previousId?: string,
  nextId?: string,
): string[] {
  const [mounted, setMounted] = useState<MountedTabs>({
    visitedIds: [activeTabId],
    preloadedIds: [],
  });
  if (mounted.visitedIds[0] !== activeTabId) {
    setMounted({ ...mounted, visitedIds: [...new Set([activeTabId, ...mounted.visitedIds])] });
  }
  useEffect(() => {
    const settleMountedTabs = (): void =>
      setMounted(({ visitedIds }) => ({
        visitedIds: visitedIds.slice(0, RECENT_TAB_COUNT),
        preloadedIds: [previousId, nextId].filter((id) => id !== undefined),
      }));
    const timer = setTimeout(() => startTransition(settleMountedTabs), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [activeTabId, previousId, nextId]);
  const pressedTabStore = getPressedTabStore(useRuntime());
  useEffect(() => {
    const preloadTab = (tabId: string): void =>
      setMounted((current) =>
        current.visitedIds.includes(tabId)
          ? current
          : { ...current, preloadedIds: [...current.preloadedIds, tabId] },
      );
    return pressedTabStore.subscribe(
      ({ tabId }) => tabId && startTransition(() => preloadTab(tabId)),
    );
  }, [pressedTabStore]);
  return [...new Set([activeTabId, ...mounted.visitedIds, ...mounted.preloadedIds])].sort();
}
