import type { TextChange } from '../../platform/editor/types';
import { createRuntimeSingleton } from '../../runtime/runtime';
import { diffText, measureTextEdit, type TextEdit } from './textEdit';
import { buildCursor, isSameField, type Field } from './types';
import { getUndoHistory } from './undoHistory';

const RUN_TIMEOUT_MS = 1000;
/** A run of this many code units ends at the next space. */
const RUN_LENGTH = 40;
/** One key adds or removes at most a surrogate pair. */
const MAX_KEYSTROKE_LENGTH = 2;

/** Consecutive keystrokes that form one undo step. */
interface TypingRun {
  field: Field;
  baseText: string;
  edit: TextEdit;
  latestEdit: TextEdit;
  latestEditAt: number;
  isComposing: boolean;
  stepToken: string | undefined;
}

export function isKeystroke({ removed, inserted }: TextEdit): boolean {
  return Math.max(removed.length, inserted.length) <= MAX_KEYSTROKE_LENGTH;
}

function isRunBoundary(run: TypingRun, edit: TextEdit, now: number): boolean {
  return (
    now - run.latestEditAt > RUN_TIMEOUT_MS ||
    !isKeystroke(edit) ||
    run.latestEdit.inserted.length > MAX_KEYSTROKE_LENGTH ||
    (edit.inserted === '') !== (run.latestEdit.inserted === '') ||
    (edit.inserted === '\n' && run.latestEdit.inserted !== '\n') ||
    (edit.inserted === ' ' && run.edit.inserted.length >= RUN_LENGTH)
  );
}

/** `latestEdit` turns `previousText` into `change.text`. */
type RecordTyping = (
  noteId: string,
  field: Field,
  previousText: string,
  change: TextChange,
  latestEdit: TextEdit,
) => void;

/** Returns the function that adds input to the history, merging adjacent keystrokes into one step. */
export const getTypingRecorder = createRuntimeSingleton((runtime): RecordTyping => {
  const history = getUndoHistory(runtime);
  let run: TypingRun | undefined;

  return (noteId, field, previousText, { text, caret, isComposing = false }, latestEdit) => {
    const now = runtime.database.getCurrentTime();
    let [baseText, edit] = [previousText, latestEdit];
    if (
      run &&
      isSameField(run.field, field) &&
      run.stepToken === history.peekStep(noteId, 'undo') &&
      ((isComposing && run.isComposing) || !isRunBoundary(run, latestEdit, now))
    ) {
      const mergedEdit = diffText(run.baseText, text, caret);
      // Edits that are not adjacent merge into one that also spans the text between them.
      if (measureTextEdit(mergedEdit) <= measureTextEdit(run.edit) + measureTextEdit(latestEdit)) {
        [baseText, edit] = [run.baseText, mergedEdit];
        history.removeLatestStep(noteId);
      }
    }
    run = undefined;
    if (baseText === text) return;
    history.addStep(noteId, {
      textEdits: [{ recordId: field.recordId, name: field.name, ...edit }],
      structureEdits: [],
      cursorBefore: buildCursor(field, edit.start + edit.removed.length),
      cursorAfter: buildCursor(field, edit.start + edit.inserted.length),
    });
    const stepToken = history.peekStep(noteId, 'undo');
    run = { field, baseText, edit, latestEdit, latestEditAt: now, isComposing, stepToken };
  };
});
