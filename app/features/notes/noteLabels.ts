import type { DatabaseState } from '../../data/state';
import { t } from '../../i18n';

/** Returns a row's two lines. Without a title, the first line of text takes its position. */
export function selectNoteLabels(
  state: DatabaseState,
  noteId: string,
): { title: string; preview: string } {
  const title = state.notes.get(noteId)?.title.trim();
  const [firstLine, secondLine] = state.summaries.get(noteId)?.previewLines ?? [];
  if (title || !firstLine)
    return { title: title || t('common.untitledNote'), preview: firstLine ?? t('notes.noText') };
  return { title: firstLine, preview: secondLine ?? t('notes.noMoreText') };
}
