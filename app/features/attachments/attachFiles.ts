import { Image } from 'react-native';
import { createStore } from 'zustand';
import { MAX_ATTACHMENT_BYTES } from '../../../contract/limits';
import type { Attachment } from '../../../contract/records';
import { showToast } from '../../components/toast/toastStore';
import { buildAttachment } from '../../data/recordFactories';
import { isStorageFullError } from '../../data/storage';
import { t } from '../../i18n';
import { announceMessage } from '../../platform/announce';
import { convertToJpeg } from '../../platform/files/convertToJpeg';
import type { PickedFile } from '../../platform/files/types';
import { createRuntimeSingleton, type AppRuntime } from '../../runtime/runtime';
import { getAttachmentFiles } from './attachmentFiles';
import { isPortableImageType } from './photoFormats';

type AttachFailure = 'tooLarge' | 'unreadableImage' | 'storageFull' | 'unreadableFile';

const HEIF_TYPE = /^image\/hei[cf]/;

/** Holds one job for each `attachFiles` call that is under way. */
export const getAttachingStore = createRuntimeSingleton(() =>
  createStore<{ jobs: { noteId: string }[] }>(() => ({ jobs: [] })),
);

/** Returns `file`, or a JPEG copy if not every device can show it; null if it cannot be decoded. */
function preparePhoto(file: PickedFile): Promise<PickedFile | null> {
  if (!isPortableImageType(file.mimeType)) return convertToJpeg(file).catch(() => null);
  return new Promise((resolve) =>
    Image.getSize(
      file.uri,
      () => resolve(file),
      () => resolve(null),
    ),
  );
}

async function storeAttachment(
  runtime: AppRuntime,
  noteId: string,
  file: PickedFile,
  kind: Attachment['kind'],
): Promise<AttachFailure | null> {
  const { database } = runtime;
  const files = getAttachmentFiles(runtime);
  const id = database.createId();
  let isCommitted = false;
  try {
    // A converted photo has a new size, and a cloud provider on Android may have reported none.
    const sizeBytes = await files.importFile(id, file);
    if (sizeBytes > MAX_ATTACHMENT_BYTES) return 'tooLarge';
    await database.loadContents([noteId]);
    const { notes, contents } = database.getState();
    if (!notes.has(noteId)) throw new Error(`Note ${noteId} was purged while a file was copied`);

    // Attachments are ordered by `createdAt`, so it increases even when the clock does not.
    const previousCreatedAt = contents.get(noteId)?.attachments.at(-1)?.createdAt ?? 0;
    const createdAt = Math.max(database.getCurrentTime(), previousCreatedAt + 1);
    const attachment = buildAttachment(
      { ...file, id, noteId, kind, sizeBytes, createdAt },
      createdAt,
    );
    void database.commitChanges({ attachments: [attachment] });
    isCommitted = true;
    return null;
  } finally {
    if (!isCommitted) await files.deleteFiles([id]);
  }
}

async function attachFile(
  runtime: AppRuntime,
  noteId: string,
  file: PickedFile,
  requiresPhoto: boolean,
): Promise<AttachFailure | null> {
  let photo: PickedFile | null = null;
  try {
    if (file.sizeBytes > MAX_ATTACHMENT_BYTES) return 'tooLarge';
    if (requiresPhoto || isPortableImageType(file.mimeType) || HEIF_TYPE.test(file.mimeType)) {
      photo = await preparePhoto(file);
    }
    if (requiresPhoto && !photo) return 'unreadableImage';
    return await storeAttachment(runtime, noteId, photo ?? file, photo ? 'photo' : 'file');
  } catch (error) {
    return error instanceof Error && isStorageFullError(error) ? 'storageFull' : 'unreadableFile';
  } finally {
    photo?.release();
    file.release();
  }
}

/**
 * Attaches `files` in order, releases them, and reports those that were refused. With
 * `requiresPhoto`, a file that is not a readable image is refused instead of kept as a file.
 */
export async function attachFiles(
  runtime: AppRuntime,
  noteId: string,
  files: PickedFile[],
  { requiresPhoto = false } = {},
): Promise<void> {
  if (files.length === 0) return;
  const store = getAttachingStore(runtime);
  const job = { noteId };
  const failures: { reason: AttachFailure; fileName: string }[] = [];
  store.setState(({ jobs }) => ({ jobs: [...jobs, job] }));
  try {
    for (const file of files) {
      const reason = await attachFile(runtime, noteId, file, requiresPhoto);
      if (reason) failures.push({ reason, fileName: file.fileName });
    }
  } finally {
    store.setState(({ jobs }) => ({ jobs: jobs.filter((other) => other !== job) }));
  }

  if (failures.length === 0)
    return announceMessage(t('attachments.attached', { count: files.length }));
  showToast({
    message: [...new Set(failures.map(({ reason }) => t(`attachments.failure.${reason}`)))].join(
      '\n',
    ),
    detail: t('attachments.notAttached', {
      names: failures.map(({ fileName }) => fileName).join(', '),
    }),
  });
}
