import type { TextChange } from '../../platform/editor/types';
import { MAX_FIELD_LENGTHS } from './fitText';
import type { NoteEditor } from './NoteEditor';
import { exceedsLength } from './splitBody';
import { diffText, measureTextEdit, type TextEdit } from './textEdit';
import { insertText } from './textInsertion';
import { buildBodyCursor, buildCursor, type Field } from './types';
import { getTypingRecorder, isKeystroke } from './typingRecorder';

function replayEdit(editor: NoteEditor, field: Field, baseText: string, edit: TextEdit): void {
  const cursor = buildCursor(field, edit.start, edit.start + edit.removed.length);
  const binding = editor.getBinding(field);
  const clampOffset = (offset: number): number => Math.min(offset, binding?.text.length ?? 0);
  binding?.handle.replaceText(binding.text, {
    start: clampOffset(cursor.start),
    end: clampOffset(cursor.end),
  });
  if (field.name !== 'body' && edit.inserted === '\n') handleFieldSubmit(editor, field);
  else void insertText(editor, { cursor, baseText }, edit.inserted);
}

/** Accepts what the user typed. Input that the field cannot hold is reverted and inserted anew. */
export function handleFieldChange(editor: NoteEditor, field: Field, change: TextChange): void {
  const { text, caret, isComposing, replacedText } = change;
  const binding = editor.getBinding(field);
  if (!binding) return;
  editor.applyDeferredInput = undefined;
  // The end of a composition shows any pulled text that was held back during it.
  if (text === binding.text) return isComposing ? undefined : editor.refreshField(binding);

  const edit = diffText(binding.text, text, caret);
  if (replacedText !== undefined && replacedText !== text) {
    const staleEdit = diffText(replacedText, text, caret);
    if (isKeystroke(staleEdit) && measureTextEdit(staleEdit) < measureTextEdit(edit)) {
      return replayEdit(editor, field, replacedText, staleEdit);
    }
  }

  const hasLineBreak = field.name !== 'body' && edit.inserted.includes('\n');
  if (!hasLineBreak && !exceedsLength(text, MAX_FIELD_LENGTHS[field.name])) {
    getTypingRecorder(editor.runtime)(editor.noteId, field, binding.text, change, edit);
    editor.acceptInput(binding, text);
  } else if (isComposing) {
    editor.applyDeferredInput = () => replayEdit(editor, field, binding.text, edit);
  } else {
    replayEdit(editor, field, binding.text, edit);
  }
}

/** Takes over a paste that cannot fit, before the browser spends seconds laying it out. */
export function handleFieldPaste(editor: NoteEditor, field: Field, text: string): boolean {
  const binding = editor.getBinding(field);
  if (!binding || text.length <= MAX_FIELD_LENGTHS[field.name]) return false;
  const cursor = { ...field, ...binding.handle.getSelection() };
  void insertText(editor, { cursor, baseText: binding.text }, text);
  return true;
}

/** Moves the cursor from the title or a heading to the body below it. */
export function handleFieldSubmit(editor: NoteEditor, { name, recordId }: Field): void {
  const sectionId = name === 'title' ? editor.buffer.listSections()[0]?.id : recordId;
  if (sectionId) editor.moveCursor(buildBodyCursor(sectionId, 0), true);
}
