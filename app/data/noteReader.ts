import type { Note, Timestamp } from '../../contract/records';
import { buildNoteContent, buildNoteSummary } from './noteSummary';
import { buildNote } from './recordFactories';
import { EMPTY_CONTENT, type DatabaseState, type NoteContent } from './state';
import { buildKey, type Writes } from './storage';
import type { StorageReader } from './storageReader';
import type { WriteQueue } from './writeQueue';

export interface NoteReader {
  /** Reads the note records and summaries that `state` lacks into it. */
  readNotes(noteIds: string[]): Promise<void>;
  /** Reads the contents of notes whose summaries are in `state`. */
  readContents(noteIds: string[]): Promise<Map<string, NoteContent>>;
}

/** Reads notes from storage, and repairs those that have an unreadable part. */
export function createNoteReader(
  state: DatabaseState,
  reader: StorageReader,
  writeQueue: WriteQueue,
  getCurrentTime: () => Timestamp,
): NoteReader {
  /** Rebuilds a lost note record from its index entry, so that its sections stay reachable. */
  function recoverNote(id: string): Note | undefined {
    for (const [tabId, { live, deleted }] of state.noteIndexes) {
      const entry = live.concat(deleted).find((candidate) => candidate.id === id);
      if (!entry) continue;
      const now = getCurrentTime();
      return buildNote({ ...entry, tabId, deletedAt: live.includes(entry) ? null : now }, now);
    }
    return undefined;
  }

  return {
    async readNotes(noteIds) {
      const missingIds = noteIds.filter((id) => !state.summaries.has(id));
      const [notes, summaries] = await Promise.all([
        reader.readValues('note', missingIds),
        reader.readValues('summary', missingIds),
      ]);
      const repairs: Writes = new Map();
      for (const noteId of summaries.unreadableIds) {
        const isChild = (child: { noteId: string }): boolean => child.noteId === noteId;
        const summary = buildNoteSummary(
          buildNoteContent(
            await reader.scanValues('section', isChild),
            await reader.scanValues('attachment', isChild),
          ),
        );
        summaries.values.set(noteId, summary);
        repairs.set(buildKey('summary', noteId), summary);
      }
      for (const id of missingIds) {
        // A note with this id can have been inserted during the read.
        if (state.summaries.has(id)) continue;
        const note =
          notes.values.get(id) ?? (state.unloadedNoteIds.has(id) ? recoverNote(id) : undefined);
        if (note) state.notes.set(id, note);
        if (note && !notes.values.has(id)) repairs.set(buildKey('note', id), note);
        state.summaries.set(id, summaries.values.get(id) ?? buildNoteSummary(EMPTY_CONTENT));
      }
      if (repairs.size > 0) void writeQueue.enqueue(repairs);
    },

    async readContents(noteIds) {
      const summaries = noteIds.map((id) => state.summaries.get(id));
      const [sections, attachments] = await Promise.all([
        reader.readValues(
          'section',
          summaries.flatMap((summary) => summary?.sectionIds ?? []),
        ),
        reader.readValues(
          'attachment',
          summaries.flatMap((summary) => summary?.attachmentIds ?? []),
        ),
      ]);
      const quarantinedKeys = [
        ...sections.unreadableIds.map((id) => buildKey('section', id)),
        ...attachments.unreadableIds.map((id) => buildKey('attachment', id)),
      ];
      if (quarantinedKeys.length > 0) {
        void writeQueue.enqueue(new Map(quarantinedKeys.map((key) => [key, null])));
      }
      return new Map(
        noteIds.map((noteId, index) => [
          noteId,
          buildNoteContent(
            summaries[index]?.sectionIds.flatMap((id) => sections.values.get(id) ?? []) ?? [],
            summaries[index]?.attachmentIds.flatMap((id) => attachments.values.get(id) ?? []) ?? [],
          ),
        ]),
      );
    },
  };
}
