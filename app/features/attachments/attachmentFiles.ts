import type { Attachment } from '../../../contract/records';
import { buildAttachment } from '../../data/recordFactories';
import { isStorageFullError } from '../../data/storage';
import { createAttachmentFileStore } from '../../platform/files/attachmentFileStore';
import { deleteTemporaryFiles } from '../../platform/files/temporaryFiles';
import type { AttachmentFileStore } from '../../platform/files/types';
import { createRuntimeSingleton, type AppRuntime } from '../../runtime/runtime';

/** A file is written before its record is committed, so those of this run are never orphans. */
const getWrittenUris = createRuntimeSingleton(() => new Set<string>());

export const getAttachmentFiles = createRuntimeSingleton((runtime): AttachmentFileStore => {
  const store = createAttachmentFileStore(runtime.services.storageName);
  return {
    ...store,
    writeBytes(localUri, bytes) {
      getWrittenUris(runtime).add(localUri);
      return store.writeBytes(localUri, bytes);
    },
    importFile(localUri, source) {
      getWrittenUris(runtime).add(localUri);
      return store.importFile(localUri, source);
    },
  };
});

export async function copyAttachmentFile(
  runtime: AppRuntime,
  sourceUri: string,
  destinationUri: string,
): Promise<void> {
  const files = getAttachmentFiles(runtime);
  const source = await files.openFile(sourceUri);
  await files.importFile(destinationUri, source).finally(source.release);
}

/**
 * Copies the files of `sources` and returns uncommitted records for `noteId`. It omits those that
 * are not downloaded yet. When it rejects, it leaves no copy.
 */
export async function copyAttachments(
  runtime: AppRuntime,
  sources: readonly Attachment[],
  noteId: string,
): Promise<Attachment[]> {
  const { createId, getCurrentTime } = runtime.database;
  const copies: Attachment[] = [];
  try {
    for (const source of sources) {
      if (source.localUri === null) continue;
      const id = createId();
      await copyAttachmentFile(runtime, source.localUri, id);
      copies.push(buildAttachment({ ...source, id, noteId }, getCurrentTime()));
    }
    return copies;
  } catch (error) {
    await getAttachmentFiles(runtime).deleteFiles(copies.map((copy) => copy.id));
    throw error;
  }
}

export async function deleteAllAttachmentFiles(runtime: AppRuntime): Promise<void> {
  const files = getAttachmentFiles(runtime);
  await files.deleteFiles(await files.listFiles());
  deleteTemporaryFiles();
}

async function deleteOrphanedFiles(runtime: AppRuntime): Promise<void> {
  const { database, signal } = runtime;
  const files = getAttachmentFiles(runtime);
  const ids = await files.listFiles();
  const storedIds = await database.findStoredIds('attachment', ids);
  // A purge that is still queued can be lost, and its record would then have no file.
  await database.waitForWrites();
  if (signal.aborted) return;
  await files.deleteFiles(
    ids.filter((id) => !storedIds.has(id) && !getWrittenUris(runtime).has(id)),
  );
}

/** Deletes a purged attachment's file once the purge is stored, and the files that a crash left. */
export function startAttachmentCleanup(runtime: AppRuntime): Promise<void> {
  const { database } = runtime;
  database.addCommitInterceptor((changes, origin) => {
    const purgedIds = changes.flatMap(({ entity, id, next }) =>
      entity === 'attachment' && !next ? id : [],
    );
    if (purgedIds.length === 0) return undefined;
    // On full storage, the user's purge can be stored only after its files have freed their space.
    const { writeError } = database.status.getState();
    const isUserPurge = origin === 'local' && changes.every(({ next }) => !next);
    const isUrgent = isUserPurge && writeError !== null && isStorageFullError(writeError);
    (isUrgent ? Promise.resolve() : database.waitForWrites())
      .then(() => getAttachmentFiles(runtime).deleteFiles(purgedIds))
      .catch((error: unknown) => console.error('Deleting purged attachment files failed', error));
    return undefined;
  });
  return deleteOrphanedFiles(runtime);
}
