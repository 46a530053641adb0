import type { Attachment } from '../../../contract/records';
import { isLive, selectTab } from '../../data/selectors';
import type { AppRuntime } from '../../runtime/runtime';
import { setAttachmentDeleted } from '../attachments/attachmentCommands';
import { moveNotes, restoreNote } from '../notes/noteCommands';
import { getActiveTabId } from '../view-state/viewState';

/** Returns a note to its position, or to the top of the active tab when its own tab is deleted. */
export async function restoreNoteVisibly(runtime: AppRuntime, noteId: string): Promise<void> {
  const { database } = runtime;
  const note = database.getState().notes.get(noteId);
  const tab = selectTab(database.getState(), note?.tabId);
  if (!tab || !isLive(tab)) await moveNotes(database, [noteId], getActiveTabId(runtime));
  else if (note && !isLive(note)) await restoreNote(database, noteId);
}

/** Also restores the attachment's note, without which it could not be seen. */
export async function restoreAttachmentVisibly(
  runtime: AppRuntime,
  attachment: Attachment,
): Promise<void> {
  await setAttachmentDeleted(runtime.database, attachment, false);
  await restoreNoteVisibly(runtime, attachment.noteId);
}
