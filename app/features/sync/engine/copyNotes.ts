import type { Note } from '../../../../contract/records';
import { EMPTY_CONTENT } from '../../../data/state';
import { throwIfAborted } from './errors';
import type { RecordLists } from './localRecords';
import type { SyncContext } from './types';

export interface NoteCopier {
  /** Returns the same new id for each call with the same `id`. */
  getCopyId(id: string): string;
  /** Appends a copy of `note` and its content, under new ids, to `lists`. */
  copyNote(lists: RecordLists, note: Note): void;
}

/**
 * Copies the files of the loaded notes that `listNotes` returns, then calls `commit`. The user can
 * edit while a file is copied, so `commit` runs synchronously after a call of `listNotes` that
 * leaves no file to copy.
 */
export async function copyNotes<T>(
  { database, copyFile, signal }: SyncContext,
  listNotes: () => Note[],
  commit: (notes: Note[], copier: NoteCopier) => Promise<T>,
): Promise<T> {
  const { contents } = database.getState();
  const copyIds = new Map<string, string>();
  const isCopiedByUri = new Map<string | null, boolean>([[null, false]]);

  function getCopyId(id: string): string {
    const copyId = copyIds.get(id) ?? database.createId();
    copyIds.set(id, copyId);
    return copyId;
  }

  function copyNote(lists: RecordLists, note: Note): void {
    const { sections, attachments } = contents.get(note.id) ?? EMPTY_CONTENT;
    const noteId = getCopyId(note.id);
    lists.notes.push({ ...note, id: noteId, revision: 0 });
    for (const section of sections) {
      const conflictOfSectionId =
        section.conflictOfSectionId && getCopyId(section.conflictOfSectionId);
      lists.sections.push({ ...section, id: getCopyId(section.id), noteId, conflictOfSectionId });
    }
    for (const attachment of attachments.filter(({ localUri }) => isCopiedByUri.get(localUri))) {
      const id = getCopyId(attachment.id);
      lists.attachments.push({
        ...attachment,
        id,
        noteId,
        localUri: id,
        remotePath: null,
        uploadState: 'local',
      });
    }
  }

  for (;;) {
    throwIfAborted(signal);
    const notes = listNotes();
    const attachment = notes
      .flatMap(({ id }) => contents.get(id)?.attachments ?? [])
      .find(({ localUri }) => !isCopiedByUri.has(localUri));
    if (!attachment?.localUri) return commit(notes, { getCopyId, copyNote });
    const { id, localUri } = attachment;
    isCopiedByUri.set(localUri, await copyFile(localUri, getCopyId(id)));
  }
}
