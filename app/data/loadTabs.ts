import { compareByPosition } from '../../contract/positions';
import type { Tab } from '../../contract/records';
import { groupBy } from './groupBy';
import {
  buildTabIndex,
  decodeNoteIndex,
  hasExpectedPageSizes,
  listPageIds,
  replaceIndexEntries,
  writeChangedPages,
  type StoredTabIndex,
} from './noteIndex';
import { EMPTY_NOTE_INDEX, type DatabaseState } from './state';
import { buildKey, TAB_INDEX_KEY, type Writes } from './storage';
import type { StorageReader } from './storageReader';
import { trackUnloadedNoteIds } from './unloadedNoteIds';

interface LoadContext {
  state: DatabaseState;
  reader: StorageReader;
  /** Undefined when it is absent or unreadable. */
  tabIndex: StoredTabIndex | undefined;
  repairs: Writes;
}

/** An unreadable tab is replaced, so that its notes stay reachable. */
async function loadTabRecords(
  { state, reader, tabIndex, repairs }: LoadContext,
  createRecoveredTab: (tabId: string) => Tab,
): Promise<void> {
  const tabIds = tabIndex?.map(([tabId]) => tabId) ?? (await reader.listIds('tab'));
  const { values, unreadableIds } = await reader.readValues('tab', tabIds);
  const recoveredTabs = unreadableIds.map(createRecoveredTab);
  for (const tab of recoveredTabs) repairs.set(buildKey('tab', tab.id), tab);
  state.tabs = [...values.values(), ...recoveredTabs].sort(compareByPosition);
}

async function rebuildNoteIndexes({ state, reader, repairs }: LoadContext): Promise<void> {
  for (const [tabId, notes] of groupBy(await reader.scanValues('note'), (note) => note.tabId)) {
    const index = replaceIndexEntries(EMPTY_NOTE_INDEX, new Set(), notes);
    state.noteIndexes.set(tabId, index);
    writeChangedPages(repairs, tabId, index);
  }
}

async function loadNoteIndexes(context: LoadContext): Promise<void> {
  const { state, reader, tabIndex, repairs } = context;
  if (!tabIndex) return rebuildNoteIndexes(context);
  const pageIds = tabIndex.flatMap(([tabId, pageCount]) => listPageIds(tabId, pageCount));
  const { values: pagesById } = await reader.readValues('noteIndex', pageIds);
  if (pagesById.size < pageIds.length) return rebuildNoteIndexes(context);
  for (const [tabId, pageCount] of tabIndex) {
    const pages = listPageIds(tabId, pageCount).flatMap((pageId) => pagesById.get(pageId) ?? []);
    const index = decodeNoteIndex(pages);
    state.noteIndexes.set(tabId, index);
    if (!hasExpectedPageSizes(pages)) writeChangedPages(repairs, tabId, index);
  }
}

/** Reads the tabs and their note indexes into `state`. Returns the writes that repair damaged ones. */
export async function loadTabs(
  state: DatabaseState,
  reader: StorageReader,
  tabIndex: StoredTabIndex | undefined,
  createRecoveredTab: (tabId: string) => Tab,
): Promise<Writes> {
  const repairs: Writes = new Map();
  const context = { state, reader, tabIndex, repairs };
  await Promise.all([loadTabRecords(context, createRecoveredTab), loadNoteIndexes(context)]);
  if (repairs.size > 0 || !tabIndex) repairs.set(TAB_INDEX_KEY, buildTabIndex(state));
  state.unloadedNoteIds = trackUnloadedNoteIds(state);
  return repairs;
}
