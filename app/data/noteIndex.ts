import { compareByPosition, type Positioned } from '../../contract/positions';
import type { Note } from '../../contract/records';
import { EMPTY_NOTE_INDEX, type DatabaseState, type NoteIndex } from './state';
import { buildKey, splitIntoChunks } from './storage';
import type { Writes } from './writeQueue';

/** Parallel arrays; the first `liveCount` entries are live and the rest are soft-deleted. */
export interface StoredNoteIndexPage {
  ids: string[];
  positions: number[];
  liveCount: number;
}

/** Lists each tab with the page count of its note index. */
export type StoredTabIndex = [tabId: string, pageCount: number][];

/** Keeps a stored value far below the 1 MB that Android reads reliably. */
const PAGE_SIZE = 5000;

function countIndexPages({ live, deleted }: NoteIndex): number {
  return Math.ceil((live.length + deleted.length) / PAGE_SIZE);
}

export function listPageIds(tabId: string, pageCount: number): string[] {
  return Array.from({ length: pageCount }, (_, pageIndex) => `${tabId}:${pageIndex}`);
}

export function buildTabIndex({ tabs, noteIndexes }: DatabaseState): StoredTabIndex {
  const pageCounts = new Map(tabs.map((tab) => [tab.id, 0]));
  for (const [tabId, index] of noteIndexes) {
    const pageCount = countIndexPages(index);
    if (pageCount > 0) pageCounts.set(tabId, pageCount);
  }
  return [...pageCounts];
}

export function decodeNoteIndex(pages: StoredNoteIndexPage[]): NoteIndex {
  const live: Positioned[] = [];
  const deleted: Positioned[] = [];
  for (const { ids, positions, liveCount } of pages) {
    ids.forEach((id, index) =>
      (index < liveCount ? live : deleted).push({ id, position: positions[index] ?? 0 }),
    );
  }
  return { live, deleted };
}

/** Removes `changedIds` from the index of `tabId`, inserts `notes` and adds its pages to `writes`. */
export function updateNoteIndex(
  state: DatabaseState,
  writes: Writes,
  tabId: string,
  changedIds: Set<string>,
  notes: Note[],
): void {
  const previous = state.noteIndexes.get(tabId) ?? EMPTY_NOTE_INDEX;
  const live = previous.live.filter(({ id }) => !changedIds.has(id));
  const deleted = previous.deleted.filter(({ id }) => !changedIds.has(id));
  for (const { id, position, deletedAt } of notes) {
    (deletedAt === null ? live : deleted).push({ id, position });
  }
  state.noteIndexes.set(tabId, {
    live: live.sort(compareByPosition),
    deleted: deleted.sort(compareByPosition),
  });

  const pages = splitIntoChunks([...live, ...deleted], PAGE_SIZE).map(
    (entries, pageIndex): StoredNoteIndexPage => ({
      ids: entries.map(({ id }) => id),
      positions: entries.map(({ position }) => position),
      liveCount: Math.min(entries.length, Math.max(0, live.length - pageIndex * PAGE_SIZE)),
    }),
  );
  listPageIds(tabId, Math.max(pages.length, countIndexPages(previous))).forEach((pageId, index) =>
    writes.set(buildKey('noteIndex', pageId), pages[index] ?? null),
  );
}
