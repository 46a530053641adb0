import { compareByPosition, type Positioned } from '../../contract/positions';
import type { Note } from '../../contract/records';
import { EMPTY_NOTE_INDEX, type DatabaseState, type NoteIndex } from './state';
import { buildKey, type Writes } from './storage';

/** Parallel arrays; the first `liveCount` entries are live and the rest are soft-deleted. */
export interface StoredNoteIndexPage {
  ids: string[];
  positions: number[];
  liveCount: number;
}

/** Lists each tab with the page count of its note index. */
export type StoredTabIndex = [tabId: string, pageCount: number][];

interface Page {
  entries: Positioned[];
  liveCount: number;
}

/** A page is about 50 KB, and adding a note rewrites one. */
const PAGE_SIZE = 1000;

export function countPages({ live, deleted }: NoteIndex): number {
  return Math.ceil((live.length + deleted.length) / PAGE_SIZE);
}

export function listPageIds(tabId: string, pageCount: number): string[] {
  return Array.from({ length: pageCount }, (_, pageIndex) => `${tabId}:${pageIndex}`);
}

/** Only the first page is partial, so an insertion at the top leaves the others unchanged. */
function splitIntoPages(index: NoteIndex): Page[] {
  const entries = index.live.concat(index.deleted);
  const pageCount = countPages(index);
  return Array.from({ length: pageCount }, (_, pageIndex) => {
    const endIndex = entries.length - (pageCount - 1 - pageIndex) * PAGE_SIZE;
    const startIndex = Math.max(0, endIndex - PAGE_SIZE);
    return {
      entries: entries.slice(startIndex, endIndex),
      liveCount: Math.max(0, Math.min(index.live.length, endIndex) - startIndex),
    };
  });
}

/** The format permits any page boundaries, but `writeChangedPages` assumes those of `splitIntoPages`. */
export function hasExpectedPageSizes(pages: StoredNoteIndexPage[]): boolean {
  return pages.every(({ ids }, pageIndex) =>
    pageIndex === 0 ? ids.length <= PAGE_SIZE : ids.length === PAGE_SIZE,
  );
}

function isSamePage(left: Page, right: Page | undefined): boolean {
  return (
    left.liveCount === right?.liveCount &&
    left.entries.length === right.entries.length &&
    left.entries.every((entry, index) => entry === right.entries[index])
  );
}

function encodePage({ entries, liveCount }: Page): StoredNoteIndexPage {
  return {
    ids: entries.map(({ id }) => id),
    positions: entries.map(({ position }) => position),
    liveCount,
  };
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

/** Adds to `writes` the pages of `next` that differ from those of `previous`. */
export function writeChangedPages(
  writes: Writes,
  tabId: string,
  next: NoteIndex,
  previous = EMPTY_NOTE_INDEX,
): void {
  const pages = splitIntoPages(next);
  const previousPages = splitIntoPages(previous);
  listPageIds(tabId, Math.max(pages.length, previousPages.length)).forEach((pageId, pageIndex) => {
    const page = pages[pageIndex];
    if (page && isSamePage(page, previousPages[pageIndex])) return;
    writes.set(buildKey('noteIndex', pageId), page ? encodePage(page) : null);
  });
}

/** Returns `index` without the entries of `removedIds`, and with an entry for each of `addedNotes`. */
export function replaceIndexEntries(
  index: NoteIndex,
  removedIds: Set<string>,
  addedNotes: Note[],
): NoteIndex {
  const live = index.live.filter(({ id }) => !removedIds.has(id));
  const deleted = index.deleted.filter(({ id }) => !removedIds.has(id));
  for (const { id, position, deletedAt } of addedNotes) {
    (deletedAt === null ? live : deleted).push({ id, position });
  }
  return { live: live.sort(compareByPosition), deleted: deleted.sort(compareByPosition) };
}

/** Also lists a tab that has notes but no record, since sync can pull a note ahead of its tab. */
export function buildTabIndex({ tabs, noteIndexes }: DatabaseState): StoredTabIndex {
  const pageCounts = new Map(tabs.map((tab) => [tab.id, 0]));
  for (const [tabId, index] of noteIndexes) {
    const pageCount = countPages(index);
    if (pageCount > 0) pageCounts.set(tabId, pageCount);
  }
  return [...pageCounts];
}
