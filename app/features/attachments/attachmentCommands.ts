import { editRecord, type Attachment } from '../../../contract/records';
import { showToast } from '../../components/toast/toastStore';
import type { Database } from '../../data/database';
import type { DatabaseState } from '../../data/state';
import { t } from '../../i18n';
import { reportReadError } from '../storage-status/reportReadError';

type AttachmentKey = Pick<Attachment, 'id' | 'noteId'>;

export function selectAttachment(
  state: DatabaseState,
  { id, noteId }: AttachmentKey,
): Attachment | undefined {
  return state.contents.get(noteId)?.attachments.find((attachment) => attachment.id === id);
}

export async function setAttachmentDeleted(
  database: Database,
  key: AttachmentKey,
  isDeleted: boolean,
): Promise<void> {
  await database.loadContents([key.noteId]);
  const attachment = selectAttachment(database.getState(), key);
  if (!attachment) return;
  const now = database.getCurrentTime();
  void database.commitChanges({
    attachments: [editRecord(attachment, { deletedAt: isDeleted ? now : null }, now)],
  });
}

/** Soft-deletes the attachment and offers Undo. Its file stays until the record is purged. */
export function removeAttachment(database: Database, key: AttachmentKey): Promise<void> {
  const undoRemoval = (): Promise<void> =>
    setAttachmentDeleted(database, key, false).catch(reportReadError);
  return setAttachmentDeleted(database, key, true).then(
    () =>
      showToast({
        message: t('attachments.removed'),
        action: { label: t('common.undo'), onPress: undoRemoval },
      }),
    reportReadError,
  );
}
