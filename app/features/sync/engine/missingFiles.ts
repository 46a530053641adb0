import { splitIntoChunks } from '../../../data/storage';
import { getOpTarget } from '../queue/pendingOps';
import { throwIfAborted } from './errors';
import { updateTransfers } from './fileTransfers';
import { isForeignRecord, runWithContents } from './localRecords';
import type { SyncContext } from './types';

const FILES_PER_TRANSACTION = 100;

/** Queues the download of files that the device has lost; Android's cloud backup omits them. */
export async function queueMissingFiles(context: SyncContext): Promise<void> {
  const { database, queue, signal, listFiles } = context;
  if (!listFiles) return;
  const { unloadedNoteIds, summaries, contents } = database.getState();
  await database.loadNotes([...unloadedNoteIds]);
  // A file is written before its record, so the records are listed first.
  const expectedFiles = [...summaries]
    .flatMap(([noteId, { attachmentIds }]) => attachmentIds.map((id) => ({ id, noteId })))
    .filter(({ id }) => !queue.transfers[id]);
  const storedIds = new Set(await listFiles());
  const missingFiles = expectedFiles.filter(({ id }) => !storedIds.has(id));

  for (const chunk of splitIntoChunks(missingFiles, FILES_PER_TRANSACTION)) {
    await runWithContents(database, chunk, () => {
      throwIfAborted(signal);
      const attachments = chunk
        .flatMap(
          (file) => contents.get(file.noteId)?.attachments.find(({ id }) => id === file.id) ?? [],
        )
        .filter(
          (file) => file.remotePath && !isForeignRecord(context, getOpTarget('attachment', file)),
        )
        .map((attachment) => ({ ...attachment, localUri: null }));
      updateTransfers(queue, attachments, []);
      return queue.commit({ attachments });
    });
  }
}
