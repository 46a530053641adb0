import { ColorDot } from '../../components/ColorDot';
import { showActionMenu } from '../../components/dialog/showActionMenu';
import { showToast, showUndoToast } from '../../components/toast/toastStore';
import { selectStripTabs, selectTabName } from '../../data/selectors';
import { t } from '../../i18n';
import type { AppRuntime } from '../../runtime/runtime';
import { reportReadError } from '../storage-status/reportReadError';
import { duplicateNote } from './duplicateNote';
import { deleteNotes, moveNotes, type UndoCommand } from './noteCommands';

function offerUndo(command: Promise<UndoCommand>, message: string): Promise<void> {
  return command.then((undoCommand) => showUndoToast(message, undoCommand), reportReadError);
}

export function moveNotesWithUndo(
  { database }: AppRuntime,
  noteIds: readonly string[],
  tabId: string,
): Promise<void> {
  const name = selectTabName(database.getState(), tabId);
  return offerUndo(
    moveNotes(database, noteIds, tabId),
    t('notes.moved', { count: noteIds.length, name }),
  );
}

export function moveNoteToTopWithUndo(
  { database }: AppRuntime,
  noteId: string,
  tabId: string,
): Promise<void> {
  return offerUndo(moveNotes(database, [noteId], tabId), t('notes.movedToTop'));
}

export function deleteNotesWithUndo(
  { database }: AppRuntime,
  noteIds: readonly string[],
): Promise<void> {
  return offerUndo(deleteNotes(database, noteIds), t('notes.deleted', { count: noteIds.length }));
}

export async function duplicateNoteWithUndo(runtime: AppRuntime, noteId: string): Promise<void> {
  try {
    const { id, omittedAttachmentCount } = await duplicateNote(runtime, noteId);
    showUndoToast(t('notes.duplicated', { count: omittedAttachmentCount }), () =>
      deleteNotes(runtime.database, [id]),
    );
  } catch (error) {
    console.error(`duplicateNote failed for noteId ${noteId}`, error);
    showToast({ message: t('notes.duplicateFailed') });
  }
}

export function showMoveToTabMenu(
  runtime: AppRuntime,
  noteIds: readonly string[],
  sourceTabId: string,
): void {
  showActionMenu({
    title: t('notes.moveToTab'),
    actions: selectStripTabs(runtime.database.getState())
      .filter((tab) => tab.id !== sourceTabId)
      .map((tab) => ({
        label: tab.name,
        leading: <ColorDot colorIndex={tab.color} size={12} />,
        onPress: () => moveNotesWithUndo(runtime, noteIds, tab.id),
      })),
  });
}
