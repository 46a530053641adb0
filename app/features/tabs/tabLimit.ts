import type { Entitlement } from '../../../contract/entitlement';
import type { Tab } from '../../../contract/records';
import { isLive } from '../../data/selectors';
import type { AppRuntime } from '../../runtime/runtime';
import { getCurrentEntitlement, getEntitlementStore } from '../billing/entitlementStore';
import { isUnmodifiedDefaultTab } from './defaultTab';

const FREE_TAB_COUNT = 1;
const TAB_COUNT_AT_LAPSE = 'tabCountAtLapse';

/** Undoing a delete is a `restore`. */
type TabAdditionReason = 'create' | 'restore' | 'import';

interface TabLimitInput {
  plan: Entitlement['plan'];
  reason: TabAdditionReason;
  /** Live tabs, archived ones included, after the addition. */
  resultingTabCount: number;
  tabCountAtLapse: number;
}

function isWithinTabLimit({
  plan,
  reason,
  resultingTabCount,
  tabCountAtLapse,
}: TabLimitInput): boolean {
  const limit = Math.max(FREE_TAB_COUNT, reason === 'restore' ? tabCountAtLapse : 0);
  return plan !== 'free' || resultingTabCount <= limit;
}

interface TabAddition {
  isAllowed: boolean;
  /** Unmodified default tabs that the caller purges in the commit that adds its tabs. */
  replacedTabs: Tab[];
}

/** Decides the tab limit for every path that adds a tab, except sync. */
export function planTabAddition(
  runtime: AppRuntime,
  reason: TabAdditionReason,
  addedCount = 1,
): TabAddition {
  const { database } = runtime;
  // Unsaved input can be all that distinguishes a default tab from an unmodified one.
  database.flushInput();
  const state = database.getState();
  const liveTabs = state.tabs.filter(isLive);
  const replacedTabs =
    reason === 'create' ? [] : liveTabs.filter((tab) => isUnmodifiedDefaultTab(state, tab));
  const isAllowed = isWithinTabLimit({
    plan: getCurrentEntitlement(runtime).plan,
    reason,
    resultingTabCount: liveTabs.length - replacedTabs.length + addedCount,
    tabCountAtLapse: database.getDeviceValue<number>(TAB_COUNT_AT_LAPSE) ?? 0,
  });
  return { isAllowed, replacedTabs };
}

/** Records the tab count whenever the plan becomes Free. */
export function trackTabCountAtLapse(runtime: AppRuntime): void {
  const { database } = runtime;
  function recordTabCount({ plan }: Entitlement): void {
    const isRecorded = database.getDeviceValue(TAB_COUNT_AT_LAPSE) !== undefined;
    if (isRecorded === (plan === 'free')) return;
    const tabCount = isRecorded ? null : database.getState().tabs.filter(isLive).length;
    void database.commitChanges({ deviceValues: { [TAB_COUNT_AT_LAPSE]: tabCount } });
  }
  recordTabCount(getCurrentEntitlement(runtime));
  getEntitlementStore(runtime).subscribe(recordTabCount);
}
