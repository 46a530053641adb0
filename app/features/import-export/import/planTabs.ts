import { TAB_COLOR_COUNT } from '../../../../contract/limits';
import { allocatePositions } from '../../../../contract/positions';
import type { Tab } from '../../../../contract/records';
import { groupBy } from '../../../data/groupBy';
import { buildTab } from '../../../data/recordFactories';
import { isLive } from '../../../data/selectors';
import type { DatabaseState } from '../../../data/state';
import type { AppRuntime } from '../../../runtime/runtime';
import { isUnmodifiedDefaultTab } from '../../tabs/defaultTab';
import { planTabAddition } from '../../tabs/tabLimit';
import { pickLeastUsedColor } from '../../tabs/tabRules';
import type { SourceGroup, SourceTab } from './source';

export interface TabPlan {
  /** The existing tabs that source tabs go into. */
  matchedTabs: Map<SourceTab, Tab>;
  /** An uncommitted tab for each other source tab. */
  addedTabs: Map<SourceTab, Tab>;
  /** Unmodified default tabs, to purge in the first commit of `addedTabs`. */
  replacedTabs: Tab[];
  isAllowed: boolean;
}

/** From the strongest evidence that two tabs are one project to the weakest. */
const MATCH_KEYS: ((tab: SourceTab) => string | undefined)[] = [
  (tab) => tab.id,
  (tab) => `${tab.createdAt} ${tab.name}`,
  (tab) => tab.name,
];

/** Pairs each existing tab with at most one source tab, so equally named projects stay apart. */
function matchTabs(state: DatabaseState, sourceTabs: SourceTab[]): Map<SourceTab, Tab> {
  const liveTabs = state.tabs.filter(isLive);
  const isEmptyDevice = liveTabs.every((tab) => isUnmodifiedDefaultTab(state, tab));
  const unmatchedTabs = new Set(isEmptyDevice ? [] : liveTabs);
  const matchedTabs = new Map<SourceTab, Tab>();
  for (const getKey of MATCH_KEYS) {
    const candidatesByKey = groupBy(
      sourceTabs.filter((tab) => !matchedTabs.has(tab)),
      getKey,
    );
    for (const tab of unmatchedTabs) {
      const sourceTab = candidatesByKey.get(getKey(tab))?.shift();
      if (!sourceTab) continue;
      matchedTabs.set(sourceTab, tab);
      unmatchedTabs.delete(tab);
    }
  }
  return matchedTabs;
}

/** Decides which tabs an import adds, without changing anything. */
export function planTabs(
  runtime: AppRuntime,
  groups: SourceGroup[],
  currentTabId: string,
): TabPlan {
  const { database } = runtime;
  const { tabs } = database.getState();
  const sourceTabs = groups.flatMap(({ tab }) => tab ?? []);
  const matchedTabs = matchTabs(database.getState(), sourceTabs);
  const newTabs = sourceTabs.filter((tab) => !matchedTabs.has(tab));
  if (newTabs.length === 0)
    return { matchedTabs, addedTabs: new Map(), replacedTabs: [], isAllowed: true };

  // A default tab that receives notes stays, and so counts toward the limit.
  const destinationIds = [...matchedTabs.values()].map(({ id }) => id);
  if (groups.some(({ tab, noteCount }) => !tab && noteCount > 0)) destinationIds.push(currentTabId);
  const defaultTabs = planTabAddition(runtime, 'import').replacedTabs;
  const replacedTabs = defaultTabs.filter(({ id }) => !destinationIds.includes(id));
  const { isAllowed } = planTabAddition(
    runtime,
    'import',
    newTabs.length + defaultTabs.length - replacedTabs.length,
  );

  const keptTabs = tabs.filter((tab) => isLive(tab) && !replacedTabs.includes(tab));
  // An empty strip would get a new default tab, beyond the limit.
  const isStripEmpty = [...keptTabs, ...newTabs].every(
    ({ archivedAt = null }) => archivedAt !== null,
  );
  const firstColor = pickLeastUsedColor(keptTabs);
  const { positions } = allocatePositions(tabs, tabs.length, newTabs.length);
  const addedTabs = new Map(
    newTabs.map((sourceTab, index) => [
      sourceTab,
      buildTab(
        {
          color: (firstColor + index) % TAB_COLOR_COUNT,
          ...sourceTab,
          ...(isStripEmpty && index === 0 && { archivedAt: null }),
          id: database.createId(),
          position: positions[index] ?? 0,
        },
        database.getCurrentTime(),
      ),
    ]),
  );
  return { matchedTabs, addedTabs, replacedTabs, isAllowed };
}
