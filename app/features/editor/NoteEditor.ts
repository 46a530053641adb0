import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Section } from '../../../contract/records';
import type { TextAreaHandle } from '../../platform/editor/types';
import type { AppRuntime } from '../../runtime/runtime';
import { buildSectionText, countPromptCharacters } from '../prompt/promptText';
import { NoteBuffer, type SaveState } from './NoteBuffer';
import { mapRange } from './textEdit';
import {
  isSameField,
  type Cursor,
  type Field,
  type Operation,
  type OperationContext,
} from './types';
import { getUndoHistory, type HistoryDirection } from './undoHistory';
import { buildStepOperation, buildUndoStep, invertUndoStep, listRecordIds } from './undoSteps';

/** While typing, the character count follows at this interval instead of per keystroke. */
const COUNT_INTERVAL_MS = 250;

/** Changes on at most the first keystroke of a burst. */
interface EditorFlags {
  isEmpty: boolean;
  canUndo: boolean;
  canRedo: boolean;
  saveState: SaveState;
}

export interface EditorState extends EditorFlags {
  sections: Section[];
  characterCount: number;
  /** The view selects and scrolls to `cursor`, then resets this to null. */
  revealRequest: { cursor: Cursor; shouldFocus: boolean } | null;
}

export interface FieldBinding {
  field: Field;
  handle: TextAreaHandle;
  /** The accepted text that the field shows. */
  text: string;
}

function getFieldKey({ recordId, name }: Field): string {
  return `${recordId}:${name}`;
}

/** One open note: keeps the mounted fields, the stored records and the undo history consistent. */
export class NoteEditor {
  readonly buffer: NoteBuffer;
  readonly store: StoreApi<EditorState>;
  /** Applies input that is waiting for the end of an IME composition. */
  applyDeferredInput: (() => void) | undefined;
  private readonly bindings = new Map<string, FieldBinding>();
  private cursor: Cursor | undefined;
  private focusedField: Field | undefined;
  private countTimer: ReturnType<typeof setTimeout> | undefined;

  /** The note's content must be loaded. */
  constructor(
    readonly runtime: AppRuntime,
    readonly noteId: string,
    initialCursor?: Cursor,
  ) {
    this.cursor = initialCursor;
    this.buffer = new NoteBuffer(runtime, noteId, () => this.publishFlags());
    this.store = createStore<EditorState>(() => ({ ...this.deriveState(), revealRequest: null }));
  }

  /** Starts following the database. The returned function saves the input and stops. */
  connectDatabase(): () => void {
    const { database } = this.runtime;
    const { notes, contents } = database.getState();
    let records: unknown[] = [];
    const handleDatabaseChange = (): void => {
      const nextRecords = [notes.get(this.noteId), contents.get(this.noteId)];
      if (shallow(records, nextRecords)) return;
      records = nextRecords;
      this.refreshFields();
      this.publishState();
    };
    const cleanups = [
      () => this.flushInput(),
      () => clearTimeout(this.countTimer),
      database.subscribe(handleDatabaseChange),
      database.status.subscribe(() => this.publishFlags()),
      database.addInputFlusher(() => this.flushInput()),
      database.retainContents([this.noteId]),
    ];
    handleDatabaseChange();
    return () => cleanups.forEach((cleanup) => cleanup());
  }

  flushInput(): void {
    const { applyDeferredInput } = this;
    this.applyDeferredInput = undefined;
    applyDeferredInput?.();
    this.buffer.saveInput();
  }

  /** Returns the function that unbinds the field. */
  bindField(binding: FieldBinding): () => void {
    const { field, handle } = binding;
    this.bindings.set(getFieldKey(field), binding);
    this.refreshField(binding);
    if (this.cursor && isSameField(this.cursor, field)) handle.setSelection(this.cursor);
    return () => {
      this.bindings.delete(getFieldKey(field));
      if (isSameField(this.focusedField, field)) this.focusedField = undefined;
    };
  }

  getBinding(field: Field): FieldBinding | undefined {
    return this.bindings.get(getFieldKey(field));
  }

  /** Shows the buffer's text in the field, keeping its selection. */
  refreshField(binding: FieldBinding): void {
    const { field, handle, text: shownText } = binding;
    binding.text = this.buffer.getText(field);
    if (binding.text === shownText) return;
    handle.replaceText(binding.text, mapRange(handle.getSelection(), shownText, binding.text));
  }

  /** Takes over `text`, which the field already shows and which is within its limit. */
  acceptInput(binding: FieldBinding, text: string): void {
    this.buffer.setInput(binding.field, text, binding.text);
    binding.text = text;
    this.publishFlags();
    this.countTimer ??= setTimeout(() => this.publishState(), COUNT_INTERVAL_MS);
  }

  handleFocus(field: Field): void {
    this.focusedField = field;
    if (!isSameField(this.cursor, field)) this.cursor = { ...field, start: 0, end: 0 };
  }

  handleBlur(field: Field): void {
    if (isSameField(this.focusedField, field)) this.focusedField = undefined;
    this.flushInput();
  }

  /** Returns the selection of the field that has, or last had, the cursor. */
  getCursor(): Cursor | undefined {
    const { cursor } = this;
    const { revealRequest, sections } = this.store.getState();
    if (cursor?.name !== 'title' && !sections.some(({ id }) => id === cursor?.recordId)) {
      return undefined;
    }
    if (!cursor || cursor === revealRequest?.cursor) return cursor;
    return { ...cursor, ...this.getBinding(cursor)?.handle.getSelection() };
  }

  /** By default the focus follows only if a field has it, so that no keyboard opens unasked. */
  moveCursor(cursor: Cursor, shouldFocus = this.focusedField !== undefined): void {
    this.cursor = cursor;
    this.store.setState({ revealRequest: { cursor, shouldFocus } });
  }

  /** Saves the input and returns the note's state, or undefined when the note was purged. */
  prepareOperation(): OperationContext | undefined {
    // A toast or a scan can outlive this editor, and its successor can hold unsaved input.
    this.runtime.database.flushInput();
    const { getState, getCurrentTime, createId } = this.runtime.database;
    const note = getState().notes.get(this.noteId);
    return note && { note, sections: this.buffer.listSections(), now: getCurrentTime(), createId };
  }

  /** Performs an operation, built from `prepareOperation`, as one undo step. */
  performOperation(operation: Operation, shouldFocus?: boolean): void {
    const step = buildUndoStep(this.buffer.getStoredNote(), operation, this.getCursor());
    if (listRecordIds(step).length > 0) getUndoHistory(this.runtime).addStep(this.noteId, step);
    this.applyOperation(operation, shouldFocus);
  }

  traverseHistory(direction: HistoryDirection): void {
    const context = this.prepareOperation();
    const step = getUndoHistory(this.runtime).takeStep(this.noteId, direction);
    if (!context || !step) return;
    const directedStep = direction === 'undo' ? invertUndoStep(step) : step;
    this.applyOperation(buildStepOperation(this.buffer.getStoredNote(), directedStep, context.now));
  }

  private applyOperation(operation: Operation, shouldFocus?: boolean): void {
    this.buffer.commitOperation(operation);
    // The user's own operation also replaces text that is being composed.
    this.bindings.forEach((binding) => this.refreshField(binding));
    this.publishFlags();
    if (operation.cursor) this.moveCursor(operation.cursor, shouldFocus);
  }

  private refreshFields(): void {
    for (const binding of this.bindings.values()) {
      if (!binding.handle.isComposing()) this.refreshField(binding);
    }
  }

  private deriveFlags(sections: Section[]): EditorFlags {
    const history = getUndoHistory(this.runtime);
    return {
      isEmpty: sections.every((section) => buildSectionText(section) === ''),
      canUndo: history.peekStep(this.noteId, 'undo') !== undefined,
      canRedo: history.peekStep(this.noteId, 'redo') !== undefined,
      saveState: this.buffer.getSaveState(),
    };
  }

  private deriveState(): Omit<EditorState, 'revealRequest'> {
    const sections = this.buffer.listSections();
    const characterCount = countPromptCharacters(sections);
    return { ...this.deriveFlags(sections), sections, characterCount };
  }

  private publishFlags(): void {
    const state = this.store.getState();
    const flags = this.deriveFlags(this.buffer.listSections());
    const names = Object.keys(flags) as (keyof EditorFlags)[];
    if (names.some((name) => flags[name] !== state[name])) this.store.setState(flags);
  }

  private publishState(): void {
    clearTimeout(this.countTimer);
    this.countTimer = undefined;
    this.store.setState(this.deriveState());
  }
}
