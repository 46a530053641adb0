import { allocatePositions } from '../../../contract/positions';
import type { Tab } from '../../../contract/records';
import type { Database } from '../../data/database';
import { buildTab } from '../../data/recordFactories';
import { selectNoteIndex } from '../../data/selectors';
import type { DatabaseState } from '../../data/state';
import { t } from '../../i18n';

export function buildDefaultTab(database: Database): Tab {
  const { tabs } = database.getState();
  const [position = 0] = allocatePositions(tabs, tabs.length).positions;
  return buildTab(
    { id: database.createId(), name: t('tabs.defaultName'), position },
    database.getCurrentTime(),
  );
}

/** True for a default tab that was never edited or synced and holds no note, deleted or not. */
export function isUnmodifiedDefaultTab(state: DatabaseState, tab: Tab): boolean {
  const { live, deleted } = selectNoteIndex(state, tab.id);
  return (
    tab.updatedAt === tab.createdAt &&
    tab.ownerId === null &&
    live.length + deleted.length === 0 &&
    tab.name === t('tabs.defaultName')
  );
}
