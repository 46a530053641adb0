import { compareByPosition } from '../../contract/positions';
import type { RecordChange } from './changes';
import { groupBy } from './groupBy';
import { buildTabIndex, countPages, replaceIndexEntries, writeChangedPages } from './noteIndex';
import { buildNoteContent, buildNoteSummary } from './noteSummary';
import { selectNoteIndex } from './selectors';
import { EMPTY_CONTENT, type DatabaseState } from './state';
import { buildKey, TAB_INDEX_KEY, type Writes } from './storage';

function replaceRecords<T extends { id: string }>(
  records: readonly T[],
  changes: { id: string; next: T | null }[],
): T[] {
  const changedIds = new Set(changes.map(({ id }) => id));
  return [
    ...records.filter(({ id }) => !changedIds.has(id)),
    ...changes.flatMap(({ next }) => (next ? [next] : [])),
  ];
}

function applyTabChanges(state: DatabaseState, changes: RecordChange[], writes: Writes): void {
  const tabChanges = changes.filter((change) => change.entity === 'tab');
  if (tabChanges.length === 0) return;
  state.tabs = replaceRecords(state.tabs, tabChanges).sort(compareByPosition);
  if (tabChanges.some(({ previous, next }) => !previous || !next)) {
    writes.set(TAB_INDEX_KEY, buildTabIndex(state));
  }
}

function affectsNoteIndex({ previous, next }: RecordChange<'note'>): boolean {
  return (
    previous?.tabId !== next?.tabId ||
    previous?.position !== next?.position ||
    previous?.deletedAt !== next?.deletedAt
  );
}

function updateNoteIndexes(
  state: DatabaseState,
  changes: RecordChange<'note'>[],
  writes: Writes,
): void {
  const changedIds = new Set(changes.map(({ id }) => id));
  const notesByTabId = groupBy(
    changes.flatMap(({ next }) => next ?? []),
    ({ tabId }) => tabId,
  );
  const previousTabIds = changes.flatMap(({ previous }) => previous?.tabId ?? []);
  let hasPageCountChanged = false;
  for (const tabId of new Set([...previousTabIds, ...notesByTabId.keys()])) {
    const previous = selectNoteIndex(state, tabId);
    const next = replaceIndexEntries(previous, changedIds, notesByTabId.get(tabId) ?? []);
    state.noteIndexes.set(tabId, next);
    writeChangedPages(writes, tabId, next, previous);
    hasPageCountChanged ||= countPages(next) !== countPages(previous);
  }
  if (hasPageCountChanged) writes.set(TAB_INDEX_KEY, buildTabIndex(state));
}

function applyNoteChanges(state: DatabaseState, changes: RecordChange[], writes: Writes): void {
  const noteChanges = changes.filter((change) => change.entity === 'note');
  for (const { id, next } of noteChanges) {
    // The sections of a draft are among `changes`, as insertions.
    if (state.draftNoteIds.delete(id)) state.contents.set(id, EMPTY_CONTENT);
    if (next) state.notes.set(id, next);
    else state.notes.delete(id);
    if (!state.summaries.has(id)) state.summaries.set(id, buildNoteSummary(EMPTY_CONTENT));
  }
  updateNoteIndexes(state, noteChanges.filter(affectsNoteIndex), writes);
}

function applyContentChanges(state: DatabaseState, changes: RecordChange[], writes: Writes): void {
  const changesByNoteId = groupBy(
    changes.filter((change) => change.entity === 'section' || change.entity === 'attachment'),
    ({ previous, next }) => (next ?? previous)?.noteId ?? '',
  );
  for (const [noteId, contentChanges] of changesByNoteId) {
    const { sections, attachments } = state.contents.get(noteId) ?? EMPTY_CONTENT;
    const content = buildNoteContent(
      replaceRecords(
        sections,
        contentChanges.filter((change) => change.entity === 'section'),
      ),
      replaceRecords(
        attachments,
        contentChanges.filter((change) => change.entity === 'attachment'),
      ),
    );
    const summary = buildNoteSummary(content);
    state.contents.set(noteId, content);
    state.summaries.set(noteId, summary);
    const isEmpty = content.sections.length + content.attachments.length === 0;
    writes.set(buildKey('summary', noteId), isEmpty ? null : summary);
  }
}

/** Mutates `state` and returns the writes that persist the records, indexes and summaries. */
export function applyRecordChanges(state: DatabaseState, changes: RecordChange[]): Writes {
  const writes: Writes = new Map(
    changes.map(({ entity, id, next }) => [buildKey(entity, id), next]),
  );
  applyTabChanges(state, changes, writes);
  applyNoteChanges(state, changes, writes);
  applyContentChanges(state, changes, writes);
  return writes;
}
