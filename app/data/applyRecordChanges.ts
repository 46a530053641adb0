import { compareByPosition } from '../../contract/positions';
import type { RecordChange } from './changes';
import { buildTabIndex, updateNoteIndex } from './noteIndex';
import { buildNoteContent, buildNoteSummary } from './noteSummary';
import { EMPTY_CONTENT, type DatabaseState } from './state';
import { buildKey, TAB_INDEX_KEY } from './storage';
import type { Writes } from './writeQueue';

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

function appendToGroup<T>(groups: Map<string, T[]>, key: string | undefined, item: T): void {
  if (key === undefined) return;
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

function affectsNoteIndex({ previous, next }: RecordChange<'note'>): boolean {
  return (
    previous?.tabId !== next?.tabId ||
    previous?.position !== next?.position ||
    previous?.deletedAt !== next?.deletedAt
  );
}

/** Mutates `state` and returns the writes that persist the records, indexes and summaries. */
export function applyRecordChanges(state: DatabaseState, changes: RecordChange[]): Writes {
  const writes: Writes = new Map();
  const tabChanges: RecordChange<'tab'>[] = [];
  const noteChangesByTabId = new Map<string, RecordChange<'note'>[]>();
  const childChangesByNoteId = new Map<string, RecordChange<'section' | 'attachment'>[]>();

  for (const change of changes) {
    writes.set(buildKey(change.entity, change.id), change.next);
    if (change.entity === 'tab') {
      tabChanges.push(change);
    } else if (change.entity === 'note') {
      if (state.draftNoteIds.delete(change.id)) state.contents.set(change.id, EMPTY_CONTENT);
      if (change.next) state.notes.set(change.id, change.next);
      else state.notes.delete(change.id);
      if (!state.summaries.has(change.id)) {
        state.summaries.set(change.id, buildNoteSummary(EMPTY_CONTENT));
      }
      if (!affectsNoteIndex(change)) continue;
      for (const tabId of new Set([change.previous?.tabId, change.next?.tabId])) {
        appendToGroup(noteChangesByTabId, tabId, change);
      }
    } else {
      appendToGroup(childChangesByNoteId, (change.next ?? change.previous)?.noteId, change);
    }
  }

  for (const [noteId, childChanges] of childChangesByNoteId) {
    const { sections, attachments } = state.contents.get(noteId) ?? EMPTY_CONTENT;
    const content = buildNoteContent(
      replaceRecords(
        sections,
        childChanges.filter((change) => change.entity === 'section'),
      ),
      replaceRecords(
        attachments,
        childChanges.filter((change) => change.entity === 'attachment'),
      ),
    );
    const summary = buildNoteSummary(content);
    state.contents.set(noteId, content);
    state.summaries.set(noteId, summary);
    const isEmpty = content.sections.length + content.attachments.length === 0;
    writes.set(buildKey('summary', noteId), isEmpty ? null : summary);
  }

  for (const [tabId, noteChanges] of noteChangesByTabId) {
    const notes = noteChanges.flatMap(({ next }) => (next?.tabId === tabId ? [next] : []));
    updateNoteIndex(state, writes, tabId, new Set(noteChanges.map(({ id }) => id)), notes);
  }

  if (tabChanges.length > 0) {
    state.tabs = replaceRecords(state.tabs, tabChanges).sort(compareByPosition);
  }
  if (tabChanges.length + noteChangesByTabId.size > 0) {
    writes.set(TAB_INDEX_KEY, buildTabIndex(state));
  }
  return writes;
}
