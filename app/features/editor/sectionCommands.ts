import type { Section } from '../../../contract/records';
import { truncateText } from '../../../contract/text';
import { showActionMenu } from '../../components/dialog/showActionMenu';
import { showToast, showUndoToast } from '../../components/toast/toastStore';
import { t } from '../../i18n';
import { announceMessage } from '../../platform/announce';
import { copyText } from '../prompt/copyPrompt';
import { buildSectionText, countSectionCharacters } from '../prompt/promptText';
import { reportReadError } from '../storage-status/reportReadError';
import type { NoteEditor } from './NoteEditor';
import {
  addSectionBelow,
  deleteSection,
  moveSection,
  restoreSection,
  splitSection,
} from './operations';
import { buildCursor, type Operation, type OperationContext } from './types';

const MAX_LABEL_LENGTH = 80;

/** Returns the heading, or the first line where there is none. */
export function getSectionLabel({ heading, body }: Section): string {
  const line = heading.trim() || /\S.*/.exec(body)?.[0].trimEnd() || t('editor.section.empty');
  return truncateText(line, MAX_LABEL_LENGTH);
}

/** Performs the operation on the current state of `sectionId`, unless that section is gone. */
export function editSection(
  editor: NoteEditor,
  sectionId: string | undefined,
  buildOperation: (context: OperationContext, section: Section) => Operation,
  shouldFocus?: boolean,
): void {
  const context = editor.prepareOperation();
  const section = context?.sections.find(({ id }) => id === sectionId);
  if (context && section) editor.performOperation(buildOperation(context, section), shouldFocus);
}

export function appendSection(editor: NoteEditor): void {
  editSection(editor, editor.buffer.listSections().at(-1)?.id, addSectionBelow, true);
}

export function addSectionAtCursor(editor: NoteEditor): void {
  const cursor = editor.getCursor();
  if (!cursor || cursor.name === 'title') appendSection(editor);
  else editSection(editor, cursor.recordId, addSectionBelow, true);
}

export function reorderSection(editor: NoteEditor, sectionId: string, targetIndex: number): void {
  editSection(editor, sectionId, (context, section) => moveSection(context, section, targetIndex));
  const sections = editor.buffer.listSections();
  const section = sections[targetIndex];
  if (section?.id !== sectionId) return;
  const values = {
    name: getSectionLabel(section),
    number: targetIndex + 1,
    total: sections.length,
  };
  announceMessage(t('editor.section.moved', values));
}

export function deleteSectionWithUndo(
  editor: NoteEditor,
  sectionId: string,
  message: string,
): void {
  function undoDeletion(): void {
    const context = editor.prepareOperation();
    const section = editor.buffer.getStoredSection(sectionId);
    if (context && section) editor.performOperation(restoreSection(context, section));
  }

  editSection(editor, sectionId, deleteSection);
  // The toast can outlive the Editor, and with it the loaded content.
  showUndoToast(message, () =>
    editor.runtime.database.loadContents([editor.noteId]).then(undoDeletion, reportReadError),
  );
}

function copySection(editor: NoteEditor, sectionId: string): void {
  const section = editor.buffer.listSections().find(({ id }) => id === sectionId);
  const text = section && buildSectionText(section);
  if (!text) return showToast({ message: t('prompt.empty') });
  void copyText(text, (count) =>
    showToast({ message: t('editor.section.copied', { count }), detail: getSectionLabel(section) }),
  );
}

function splitSectionAtCursor(editor: NoteEditor, sectionId: string): void {
  const cursor = editor.getCursor();
  if (cursor?.recordId !== sectionId || cursor.name !== 'body') {
    return showToast({ message: t('editor.section.splitNeedsCursor') });
  }
  editSection(
    editor,
    sectionId,
    (context, section) => splitSection(context, section, cursor.start),
    true,
  );
}

function shiftSection(editor: NoteEditor, sectionId: string, distance: number): void {
  const index = editor.buffer.listSections().findIndex(({ id }) => id === sectionId);
  reorderSection(editor, sectionId, index + distance);
  const cursor = buildCursor({ recordId: sectionId, name: 'heading' }, 0);
  editor.store.setState({ revealRequest: { cursor, shouldFocus: false } });
}

export function showSectionMenu(editor: NoteEditor, sectionId: string): void {
  const sections = editor.buffer.listSections();
  const section = sections.find(({ id }) => id === sectionId);
  if (!section) return;
  showActionMenu({
    title: getSectionLabel(section),
    message: t('common.characterCount', { count: countSectionCharacters(section) }),
    actions: [
      {
        label: t('editor.section.copy'),
        icon: 'copy-outline',
        onPress: () => copySection(editor, sectionId),
      },
      {
        label: t('editor.section.split'),
        icon: 'cut-outline',
        onPress: () => splitSectionAtCursor(editor, sectionId),
      },
      section !== sections[0] && {
        label: t('editor.section.moveUp'),
        icon: 'arrow-up-outline',
        onPress: () => shiftSection(editor, sectionId, -1),
      },
      section !== sections.at(-1) && {
        label: t('editor.section.moveDown'),
        icon: 'arrow-down-outline',
        onPress: () => shiftSection(editor, sectionId, 1),
      },
      {
        label: t('common.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => deleteSectionWithUndo(editor, sectionId, t('editor.section.deleted')),
      },
    ],
  });
}
