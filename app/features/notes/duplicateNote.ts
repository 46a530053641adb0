import { buildNote } from '../../data/recordFactories';
import { isLive } from '../../data/selectors';
import type { AppRuntime } from '../../runtime/runtime';
import { copyAttachments } from '../attachments/attachmentFiles';
import { copySections } from './createNote';
import { allocateTopPositions } from './noteCommands';

interface Duplicate {
  id: string;
  /** Attachments whose files have not been downloaded to this device yet. */
  omittedAttachmentCount: number;
}

/** Stores a copy of the note, with its attachments, on top of its tab. */
export async function duplicateNote(runtime: AppRuntime, noteId: string): Promise<Duplicate> {
  const { database } = runtime;
  database.flushInput();
  const content = (await database.readContents([noteId])).get(noteId);
  const original = database.getState().notes.get(noteId);
  if (!original || !content) throw new Error(`duplicateNote found no note with noteId ${noteId}`);

  const id = database.createId();
  const { tabId, title } = original;
  const originalAttachments = content.attachments.filter(isLive);
  const attachments = await copyAttachments(runtime, originalAttachments, id);
  const [position = 0] = allocateTopPositions(database, tabId);
  void database.commitChanges({
    notes: [buildNote({ id, tabId, title, position }, database.getCurrentTime())],
    sections: copySections(database, content.sections.filter(isLive), id),
    attachments,
  });
  return { id, omittedAttachmentCount: originalAttachments.length - attachments.length };
}
