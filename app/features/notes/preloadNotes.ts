import { selectNoteIndex, selectStripTabs } from '../../data/selectors';
import { splitIntoChunks } from '../../data/storage';
import type { AppRuntime } from '../../runtime/runtime';
import { waitForIdle } from '../../runtime/waitForIdle';
import { getTabViewState } from '../view-state/viewState';

/** More rows than the tallest window shows. */
const VISIBLE_ROW_COUNT = 24;
const NOTES_PER_CHUNK = 100;

function listVisibleNoteIds(runtime: AppRuntime, tabId: string): string[] {
  const { live } = selectNoteIndex(runtime.database.getState(), tabId);
  const endIndex = Math.min(
    live.length,
    getTabViewState(runtime, tabId).scrollRowOffset + VISIBLE_ROW_COUNT,
  );
  return live.slice(Math.max(0, endIndex - VISIBLE_ROW_COUNT), endIndex).map(({ id }) => id);
}

/** Loads what the first frame of each tab shows: its visible rows and its open note. */
export async function loadFirstFrames(runtime: AppRuntime, tabIds: string[]): Promise<void> {
  const openNoteIds = tabIds.flatMap((tabId) => getTabViewState(runtime, tabId).openNoteId ?? []);
  await runtime.database.loadNotes([
    ...openNoteIds,
    ...tabIds.flatMap((tabId) => listVisibleNoteIds(runtime, tabId)),
  ]);
  await runtime.database.loadContents(openNoteIds);
}

/** Loads every note's row while the app is idle, starting with the first frame of each tab. */
export async function preloadNotes(runtime: AppRuntime): Promise<void> {
  const { database, signal } = runtime;
  const tabIds = selectStripTabs(database.getState()).map((tab) => tab.id);
  for (const chunk of splitIntoChunks(tabIds, Math.floor(NOTES_PER_CHUNK / VISIBLE_ROW_COUNT))) {
    if (signal.aborted) return;
    await loadFirstFrames(runtime, chunk);
  }
  for (const chunk of splitIntoChunks([...database.getState().unloadedNoteIds], NOTES_PER_CHUNK)) {
    await waitForIdle();
    if (signal.aborted) return;
    await database.loadNotes(chunk);
  }
}
