import type { Tab } from '../../../contract/records';
import { isLive } from '../../data/selectors';
import { foldText } from '../../features/search/foldText';

/**
 * Returns the tabs whose name contains every term. Archived tabs come last, since opening one
 * unarchives it; within each group, names that start with the first term come first.
 */
export function findTabs(tabs: readonly Tab[], terms: readonly string[]): Tab[] {
  const [firstTerm] = terms;
  if (firstTerm === undefined) return [];
  const getRank = ({ name, archivedAt }: Tab): number =>
    (archivedAt === null ? 0 : 2) + (foldText(name).startsWith(firstTerm) ? 0 : 1);
  return tabs
    .filter((tab) => isLive(tab) && terms.every((term) => foldText(tab.name).includes(term)))
    .sort((first, second) => getRank(first) - getRank(second));
}
