import type { Tab } from '../../../contract/records';
import { isLive } from '../../data/selectors';

/** Returns the live tabs that belong to an account other than `userId`. */
export function listForeignTabs(tabs: readonly Tab[], userId: string): Tab[] {
  return tabs.filter((tab) => isLive(tab) && tab.ownerId !== null && tab.ownerId !== userId);
}
