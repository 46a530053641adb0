import { compareByPosition } from '../../contract/positions';
import type { Tab } from '../../contract/records';
import { applyRecordChanges } from './applyRecordChanges';
import type { RecordChange } from './changes';
import { decodeNoteIndex, listPageIds, type StoredTabIndex } from './noteIndex';
import type { DatabaseState } from './state';
import type { StorageReader } from './storageReader';
import type { Writes } from './writeQueue';

/** Returns false when a page of a note index is missing or unreadable. */
async function loadNoteIndexes(
  state: DatabaseState,
  reader: StorageReader,
  tabIndex: StoredTabIndex,
): Promise<boolean> {
  const pageIds = tabIndex.flatMap(([tabId, pageCount]) => listPageIds(tabId, pageCount));
  const { values: pages } = await reader.readValues('noteIndex', pageIds);
  if (pages.size < pageIds.length) return false;
  for (const [tabId, pageCount] of tabIndex) {
    const tabPages = listPageIds(tabId, pageCount).flatMap((pageId) => pages.get(pageId) ?? []);
    state.noteIndexes.set(tabId, decodeNoteIndex(tabPages));
  }
  return true;
}

/**
 * Reads the tabs and their note indexes into `state`. Damaged indexes are rebuilt from the records,
 * and an unreadable tab is replaced so that its notes stay reachable. Returns the repair writes.
 */
export async function loadTabs(
  state: DatabaseState,
  reader: StorageReader,
  tabIndex: StoredTabIndex | undefined,
  createRecoveredTab: (tabId: string) => Tab,
): Promise<Writes> {
  const tabIds = tabIndex?.map(([tabId]) => tabId) ?? (await reader.listIds('tab'));
  const [tabs, areIndexesIntact] = await Promise.all([
    reader.readValues('tab', tabIds),
    tabIndex !== undefined && loadNoteIndexes(state, reader, tabIndex),
  ]);
  state.tabs = [...tabs.values.values()].sort(compareByPosition);

  const repairs: RecordChange[] = [
    ...tabs.unreadableIds.map(createRecoveredTab),
    ...(areIndexesIntact ? [] : state.tabs),
  ].map((tab) => ({ entity: 'tab', id: tab.id, previous: null, next: tab }));
  for (const note of areIndexesIntact ? [] : await reader.scanValues('note')) {
    repairs.push({ entity: 'note', id: note.id, previous: null, next: note });
  }
  const writes = applyRecordChanges(state, repairs);
  // Reindexed notes were applied without their summaries, which `loadNotes` reads.
  state.notes.clear();
  state.summaries.clear();

  for (const { live, deleted } of state.noteIndexes.values()) {
    for (const { id } of live.concat(deleted)) state.unloadedNoteIds.add(id);
  }
  return writes;
}
