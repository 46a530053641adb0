import { showChoiceDialog } from '../../components/dialog/showChoiceDialog';
import { showToast } from '../../components/toast/toastStore';
import { selectNoteCount, selectTabName } from '../../data/selectors';
import type { DatabaseState } from '../../data/state';
import { t } from '../../i18n';
import type { AppRuntime } from '../../runtime/runtime';
import { selectNoteLabels } from '../notes/noteLabels';
import { reportReadError } from '../storage-status/reportReadError';
import { requestTabRestore } from '../tabs/tabActions';
import { getItemNoteId, type DeletedItem } from './deletedItems';
import { deleteForever } from './purge';
import { restoreAttachmentVisibly, restoreNoteVisibly } from './restoreItem';

/** A deleted section is restored through the Editor's Undo, so the list omits it. */
export type TrashItem = Exclude<DeletedItem, { entity: 'section' }>;

export function describeTrashItem(
  state: DatabaseState,
  { entity, record }: TrashItem,
): { name: string; detail: string } {
  switch (entity) {
    case 'tab':
      return {
        name: record.name,
        detail: t('trash.tabDetail', {
          noteCount: t('common.noteCount', { count: selectNoteCount(state, record.id) }),
        }),
      };
    case 'note':
      return {
        name: selectNoteLabels(state, record.id).title,
        detail: t('trash.noteDetail', { name: selectTabName(state, record.tabId) }),
      };
    case 'attachment':
      return {
        name: record.fileName,
        detail: t('trash.attachmentDetail', { name: selectNoteLabels(state, record.noteId).title }),
      };
  }
}

export function restoreTrashItem(runtime: AppRuntime, item: TrashItem): Promise<void> {
  const state = runtime.database.getState();
  const message = t('trash.restored', { name: describeTrashItem(state, item).name });
  if (item.entity === 'tab')
    return requestTabRestore(runtime, item.record.id, () => showToast({ message }));
  const noteId = getItemNoteId(item);
  const restoration =
    item.entity === 'note'
      ? restoreNoteVisibly(runtime, noteId)
      : restoreAttachmentVisibly(runtime, item.record);
  return restoration.then(
    () => showToast({ message, detail: selectTabName(state, state.notes.get(noteId)?.tabId) }),
    reportReadError,
  );
}

export async function confirmDeleteForever(runtime: AppRuntime, item: TrashItem): Promise<void> {
  const isConfirmed = await showChoiceDialog({
    title: t('trash.confirmDeleteForever', {
      name: describeTrashItem(runtime.database.getState(), item).name,
    }),
    message: t('trash.cannotUndo'),
    choices: [{ value: true, label: t('trash.deleteForever'), variant: 'danger' }],
  });
  if (isConfirmed) await deleteForever(runtime, item).catch(reportReadError);
}
