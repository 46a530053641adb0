import type { Section, Tab } from '../../contract/records';
import { EMPTY_NOTE_INDEX, type DatabaseState, type NoteIndex } from './state';

export function isLive(record: { deletedAt: number | null }): boolean {
  return record.deletedAt === null;
}

interface TabLookup {
  tabsById: Map<string | undefined, Tab>;
  stripTabs: Tab[];
}

const tabLookups = new WeakMap<readonly Tab[], TabLookup>();

function getTabLookup({ tabs }: DatabaseState): TabLookup {
  const lookup = tabLookups.get(tabs) ?? {
    tabsById: new Map(tabs.map((tab) => [tab.id, tab])),
    stripTabs: tabs.filter((tab) => isLive(tab) && tab.archivedAt === null),
  };
  tabLookups.set(tabs, lookup);
  return lookup;
}

export function selectTab(state: DatabaseState, tabId: string | undefined): Tab | undefined {
  return getTabLookup(state).tabsById.get(tabId);
}

export function selectTabName(state: DatabaseState, tabId: string | undefined): string {
  return selectTab(state, tabId)?.name ?? '';
}

/** Returns the tabs that are neither archived nor deleted. The array is stable until a tab changes. */
export function selectStripTabs(state: DatabaseState): readonly Tab[] {
  return getTabLookup(state).stripTabs;
}

export function selectNoteIndex(state: DatabaseState, tabId: string): NoteIndex {
  return state.noteIndexes.get(tabId) ?? EMPTY_NOTE_INDEX;
}

export function selectNoteCount(state: DatabaseState, tabId: string): number {
  return selectNoteIndex(state, tabId).live.length;
}

export function isNoteInTab(state: DatabaseState, noteId: string | null, tabId: string): boolean {
  const note = state.notes.get(noteId ?? '');
  return note !== undefined && note.tabId === tabId && isLive(note);
}

/** Returns a new array of the live sections; empty unless the note's content is loaded. */
export function listLiveSections(state: DatabaseState, noteId: string): Section[] {
  return state.contents.get(noteId)?.sections.filter(isLive) ?? [];
}

/** Returns the time of the latest edit of a loaded note or its content, or 0. */
export function selectNoteEditedAt(state: DatabaseState, noteId: string): number {
  return Math.max(
    state.notes.get(noteId)?.updatedAt ?? 0,
    state.summaries.get(noteId)?.contentUpdatedAt ?? 0,
  );
}
