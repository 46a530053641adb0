import { MAX_BODY_LENGTH, MAX_PASTE_LENGTH } from '../../../contract/limits';
import { showChoiceDialog } from '../../components/dialog/showChoiceDialog';
import { showToast } from '../../components/toast/toastStore';
import { t } from '../../i18n';
import { fitText, MAX_FIELD_LENGTHS, type FittedText } from './fitText';
import type { NoteEditor } from './NoteEditor';
import { exceedsLength, splitAtBlankLines, splitAtLineEnds, type BodySplit } from './splitBody';
import { mapRange } from './textEdit';
import { buildBodyCursor, type Cursor, type FieldName } from './types';

/** A selection, with the text that its field had at the time. */
interface InsertionPoint {
  cursor: Cursor;
  baseText: string;
}

/** The body that each editor's latest overflow produced. */
const overflowBodies = new WeakMap<NoteEditor, string | undefined>();

/** Returns the selection of the body that has the cursor, for a later `insertText`. */
export function captureInsertionPoint(editor: NoteEditor): InsertionPoint | undefined {
  editor.flushInput();
  const cursor = editor.getCursor();
  return cursor?.name === 'body' ? { cursor, baseText: editor.buffer.getText(cursor) } : undefined;
}

function reportFitting({ hasOverflow, bodyPartCount }: FittedText, name: FieldName): void {
  if (bodyPartCount > 1) {
    showToast({
      message: t('editor.limits.continued', { count: bodyPartCount - 1 }),
      detail: t('editor.limits.body', { limit: MAX_BODY_LENGTH }),
    });
  } else if (hasOverflow) {
    showToast({
      message: t('editor.limits.moved'),
      detail: t(`editor.limits.${name}`, { limit: MAX_FIELD_LENGTHS[name] }),
    });
  }
}

/** Returns false, changing nothing, when `splitBody` cannot split the resulting body. */
function tryInsertText(
  editor: NoteEditor,
  point: InsertionPoint | undefined,
  insertedText: string,
  splitBody: (body: string) => BodySplit | null,
): boolean {
  const context = editor.prepareOperation();
  const lastSection = context?.sections.at(-1);
  if (!context || !lastSection) return true;

  let cursor = buildBodyCursor(lastSection.id, lastSection.body.length);
  let separator = lastSection.body === '' || lastSection.body.endsWith('\n') ? '' : '\n';
  // Another device can have changed or deleted the section since `point` was captured.
  if (point && [context.note, ...context.sections].some(({ id }) => id === point.cursor.recordId)) {
    const range = mapRange(point.cursor, point.baseText, editor.buffer.getText(point.cursor));
    [cursor, separator] = [{ ...point.cursor, ...range }, ''];
  }

  const currentText = editor.buffer.getText(cursor);
  const head = currentText.slice(0, cursor.start) + separator + insertedText;
  const fitted = fitText(
    context,
    {
      field: cursor,
      text: head + currentText.slice(cursor.end),
      caret: head.length,
      previousOverflowBody: overflowBodies.get(editor),
    },
    splitBody,
  );
  if (!fitted) return false;
  if (fitted.hasOverflow) overflowBodies.set(editor, fitted.operation.sections[0]?.body);
  editor.performOperation(fitted.operation, true);
  reportFitting(fitted, cursor.name);
  return true;
}

/**
 * Replaces the selection of `point` with `text` as one undo step, or appends it to the last section
 * without a point. It is synchronous unless a limit makes it show a dialog.
 */
export async function insertText(
  editor: NoteEditor,
  point: InsertionPoint | undefined,
  text: string,
): Promise<void> {
  if (exceedsLength(text, MAX_PASTE_LENGTH)) {
    return showChoiceDialog({
      title: t('editor.limits.pasteRefused'),
      message: t('editor.limits.pasteRefusedDetail', { limit: MAX_PASTE_LENGTH }),
    });
  }
  if (tryInsertText(editor, point, text, splitAtBlankLines)) return;
  const shouldSplit = await showChoiceDialog({
    title: t('editor.limits.splitTitle'),
    message: t('editor.limits.splitDetail', { limit: MAX_BODY_LENGTH }),
    choices: [{ value: true, label: t('editor.limits.split') }],
  });
  if (shouldSplit) tryInsertText(editor, point, text, splitAtLineEnds);
}
