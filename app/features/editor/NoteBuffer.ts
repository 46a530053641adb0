import { shallow } from 'zustand/vanilla/shallow';
import { editRecord, type Section } from '../../../contract/records';
import { buildSection } from '../../data/recordFactories';
import { isLive } from '../../data/selectors';
import { createRuntimeSingleton, type AppRuntime } from '../../runtime/runtime';
import { getSyncQueues } from '../sync/syncStores';
import { isSameField, type Field, type Operation } from './types';
import { getUndoHistory } from './undoHistory';
import type { StoredNote } from './undoSteps';

const AUTOSAVE_DELAY_MS = 500;
const AUTOSAVE_MAX_DELAY_MS = 2000;

export type SaveState = 'unmodified' | 'saving' | 'saved' | 'failed';

interface UnsavedInput {
  field: Field;
  text: string;
  /** The text that the field showed before this input. */
  baseText: string;
}

/** By note id. A write can outlive the Editor that started it. */
const getPendingWrites = createRuntimeSingleton(() => new Map<string, Promise<void>>());

/** A note's stored records, overlaid with the unsaved input of at most one field. */
export class NoteBuffer {
  private input: UnsavedInput | undefined;
  private placeholderSection: Section | undefined;
  private index: { sections: readonly Section[]; byId: Map<string, Section> } | undefined;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;
  private maxDelayTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly runtime: AppRuntime,
    private readonly noteId: string,
    private readonly onSaveStateChange: () => void,
  ) {
    void getPendingWrites(runtime).get(noteId)?.then(onSaveStateChange);
  }

  /** Sync can leave a note without a live section. It then has one that its first edit stores. */
  getStoredNote(): StoredNote {
    const { noteId } = this;
    const { getState, createId, getCurrentTime } = this.runtime.database;
    const title = getState().notes.get(noteId)?.title ?? '';
    const sections = getState().contents.get(noteId)?.sections ?? [];
    if (sections.some(isLive)) return { id: noteId, title, sections };
    if (!this.placeholderSection || sections.some(({ id }) => id === this.placeholderSection?.id)) {
      this.placeholderSection = buildSection(
        { id: createId(), noteId, position: 0 },
        getCurrentTime(),
      );
    }
    return { id: noteId, title, sections: [...sections, this.placeholderSection] };
  }

  getStoredSection(sectionId: string): Section | undefined {
    const { sections } = this.getStoredNote();
    if (this.index?.sections !== sections) {
      this.index = { sections, byId: new Map(sections.map((section) => [section.id, section])) };
    }
    return this.index.byId.get(sectionId);
  }

  /** Returns the live sections, unsaved input included. */
  listSections(): Section[] {
    const { input } = this;
    return this.getStoredNote()
      .sections.filter(isLive)
      .map((section) =>
        section.id === input?.field.recordId
          ? { ...section, [input.field.name]: input.text }
          : section,
      );
  }

  getText(field: Field): string {
    if (this.input && isSameField(this.input.field, field)) return this.input.text;
    if (field.name === 'title') return this.getStoredNote().title;
    return this.getStoredSection(field.recordId)?.[field.name] ?? '';
  }

  getSaveState(): SaveState {
    const { getState, status } = this.runtime.database;
    if (this.idleTimer !== undefined || getPendingWrites(this.runtime).has(this.noteId)) {
      return status.getState().writeError ? 'failed' : 'saving';
    }
    return getState().draftNoteIds.has(this.noteId) ? 'unmodified' : 'saved';
  }

  /** Holds `text`, which the user made from `previousText`, until the next autosave. */
  setInput(field: Field, text: string, previousText: string): void {
    if (!isSameField(this.input?.field, field)) this.commitInput();
    this.input = { field, text, baseText: this.input?.baseText ?? previousText };
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => this.saveInput(), AUTOSAVE_DELAY_MS);
    this.maxDelayTimer ??= setTimeout(() => this.commitInput(), AUTOSAVE_MAX_DELAY_MS);
  }

  saveInput(): void {
    if (this.idleTimer === undefined) return;
    clearTimeout(this.idleTimer);
    this.commitInput();
    this.idleTimer = undefined;
    this.onSaveStateChange();
  }

  /** Stores the records that `operation` changes. The undo history must already account for it. */
  commitOperation(operation: Operation): void {
    const { runtime, noteId } = this;
    const { database } = runtime;
    const note = database.getState().notes.get(noteId);
    if (!note) return;
    const now = database.getCurrentTime();
    const { title = note.title } = operation;
    const notes = title === note.title ? [] : [editRecord(note, { title }, now)];
    const sections = operation.sections
      .filter((section) => !shallow(section, this.getStoredSection(section.id)))
      .map((section) => editRecord(section, {}, now));
    if (notes.length + sections.length === 0) return;

    for (const record of [...notes, ...sections]) getUndoHistory(runtime).trackRecord(record);
    const pendingWrites = getPendingWrites(runtime);
    const write = database.commitChanges({ notes, sections }).then(() => {
      if (pendingWrites.get(noteId) === write) pendingWrites.delete(noteId);
      this.onSaveStateChange();
    });
    pendingWrites.set(noteId, write);
    this.onSaveStateChange();
  }

  private commitInput(): void {
    const { input } = this;
    clearTimeout(this.maxDelayTimer);
    this.maxDelayTimer = this.input = undefined;
    if (!input) return;
    const { field, text, baseText } = input;
    if (field.name === 'title') return this.commitOperation({ title: text, sections: [] });
    const section = this.getStoredSection(field.recordId);
    if (!section) return;
    if (field.name === 'body' && ![text, baseText].includes(section.body)) {
      // A pulled body was held back from the field, so this edit conflicts with it.
      getSyncQueues(this.runtime).setBaseBody(section.id, baseText);
    }
    this.commitOperation({ sections: [{ ...section, [field.name]: text }] });
  }
}
