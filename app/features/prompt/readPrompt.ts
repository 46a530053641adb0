import type { Section } from '../../../contract/records';
import { truncateText } from '../../../contract/text';
import { showToast } from '../../components/toast/toastStore';
import { listLiveSections, selectTab } from '../../data/selectors';
import type { DatabaseState } from '../../data/state';
import { t } from '../../i18n';
import type { AppRuntime } from '../../runtime/runtime';
import { selectNoteLabels } from '../notes/noteLabels';
import { reportReadError } from '../storage-status/reportReadError';
import { buildPromptText } from './promptText';

export interface Prompt {
  text: string;
  /** Names the tab and the note, and any conflict copy that `text` includes. */
  description: string;
}

const MAX_NOTE_NAME_LENGTH = 40;

function describePrompt(state: DatabaseState, noteId: string, sections: Section[]): string {
  const note = state.notes.get(noteId);
  const noteName = selectNoteLabels(state, noteId).title;
  const shortName = truncateText(noteName, MAX_NOTE_NAME_LENGTH);
  return [
    selectTab(state, note?.tabId)?.name,
    shortName === noteName ? noteName : `${shortName.trimEnd()}…`,
    sections.some((section) => section.conflictOfSectionId !== null) &&
      t('prompt.includesConflict'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/**
 * Calls `onPrompt` with the note's prompt, unsaved input included, unless it is empty. With the
 * content loaded the call is synchronous, so it stays within the user gesture.
 */
export async function readPrompt(
  { database }: AppRuntime,
  noteId: string,
  onPrompt: (prompt: Prompt) => Promise<void>,
): Promise<void> {
  const state = database.getState();
  try {
    if (!state.contents.has(noteId)) await database.loadContents([noteId]);
  } catch (error) {
    return reportReadError(error);
  }
  database.flushInput();
  const sections = listLiveSections(state, noteId);
  const text = buildPromptText(sections);
  if (text === '') return showToast({ message: t('prompt.empty') });
  return onPrompt({ text, description: describePrompt(state, noteId, sections) });
}
