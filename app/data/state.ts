import type { Positioned } from '../../contract/positions';
import type { Attachment, Note, Section, Tab, Timestamp } from '../../contract/records';

/** The notes of one tab. Both lists are sorted by position. */
export interface NoteIndex {
  live: readonly Positioned[];
  deleted: readonly Positioned[];
}

/** Derived from a note's content, so that a list row needs no section. Never synced. */
export interface NoteSummary {
  /** Both id lists include soft-deleted records. */
  sectionIds: string[];
  attachmentIds: string[];
  /** The first two non-blank lines. */
  previewLines: string[];
  /** The latest `updatedAt` of a section or attachment. */
  contentUpdatedAt: Timestamp;
  attachmentCount: number;
  hasConflict: boolean;
  hasDeletedChild: boolean;
}

/** Includes soft-deleted records. Sections are sorted by position, attachments by creation. */
export interface NoteContent {
  sections: readonly Section[];
  attachments: readonly Attachment[];
}

/**
 * The collections are mutated in place, so a commit costs the same in any workspace size. Their
 * values are immutable: a selector returns a value, never a collection.
 */
export interface DatabaseState {
  /** Sorted by position; includes archived and soft-deleted tabs. Replaced on change. */
  tabs: readonly Tab[];
  noteIndexes: Map<string, NoteIndex>;
  /** Filled by `loadNotes`. */
  notes: Map<string, Note>;
  summaries: Map<string, NoteSummary>;
  /** Filled by `loadContents`; a bounded cache. */
  contents: Map<string, NoteContent>;
  /** Indexed notes that `loadNotes` has not read yet. */
  unloadedNoteIds: Iterable<string> & { has(noteId: string): boolean };
  /** Notes from `addDraftNote` that exist only in memory. */
  draftNoteIds: Set<string>;
}

export interface DatabaseStatus {
  hasUnwrittenChanges: boolean;
  /** The error of the latest write, which is being retried. */
  writeError: Error | null;
  /** Unreadable values that were moved to quarantine since the database was opened. */
  quarantinedCount: number;
}

export function createEmptyState(): DatabaseState {
  return {
    tabs: [],
    noteIndexes: new Map(),
    notes: new Map(),
    summaries: new Map(),
    contents: new Map(),
    unloadedNoteIds: new Set(),
    draftNoteIds: new Set(),
  };
}

export const EMPTY_NOTE_INDEX: NoteIndex = { live: [], deleted: [] };
export const EMPTY_CONTENT: NoteContent = { sections: [], attachments: [] };
