import { randomUUID } from 'node:crypto';
import { listLiveSections } from '../../../app/data/selectors';
import { handleFieldChange } from '../../../app/features/editor/fieldInput';
import { NoteEditor } from '../../../app/features/editor/NoteEditor';
import type { FieldName } from '../../../app/features/editor/types';
import type { AppRuntime } from '../../../app/runtime/runtime';
import type { Section } from '../../../contract/records';
import { seedWorkspace, type NoteSeed } from '../../../dev/seedWorkspace';
import { createMemoryStorage, openTestDatabase } from '../../support/memory-storage';

/** A text field without a view. */
function bindTestField(editor: NoteEditor, recordId: string, name: FieldName) {
  const field = { recordId, name };
  const view = {
    text: editor.buffer.getText(field),
    selection: { start: 0, end: 0 },
    isComposing: false,
    select(start: number, end = start) {
      editor.store.setState({ revealRequest: null });
      editor.handleFocus(field);
      view.selection = { start, end };
    },
    /** Replaces a range, by default the empty one at the end, as input does. */
    typeText(inserted: string, start = view.text.length, end = start) {
      view.text = view.text.slice(0, start) + inserted + view.text.slice(end);
      view.select(start + inserted.length);
      const { text, selection, isComposing } = view;
      handleFieldChange(editor, field, { text, caret: selection.end, isComposing });
    },
  };
  editor.bindField({
    field,
    text: view.text,
    handle: {
      getSelection: () => view.selection,
      setSelection: (selection) => Object.assign(view, { selection }),
      replaceText: (text, selection) =>
        Object.assign(view, { text, selection, isComposing: false }),
      isComposing: () => view.isComposing,
      focus() {},
      focusIfIdle() {},
      measureCaret() {},
    },
  });
  return view;
}

/** Opens a `NoteEditor` on a real database, without React. */
export async function openTestEditor(note: NoteSeed) {
  const storage = createMemoryStorage();
  await seedWorkspace(storage, { tabs: [{ name: 'Tab', notes: [note] }] }, randomUUID);
  const database = await openTestDatabase({ storage, getCurrentTime: () => Date.now() });
  const [noteId] = database.getState().unloadedNoteIds;
  await database.loadContents([noteId]);
  const runtime = { database, signal: new AbortController().signal } as AppRuntime;
  const editor = new NoteEditor(runtime, noteId);
  const disconnect = editor.connectDatabase();
  const fields = new Map<string, ReturnType<typeof bindTestField>>();
  const listStoredSections = () => listLiveSections(database.getState(), noteId);

  return {
    editor,
    database,
    storage,
    disconnect,
    listStoredSections,
    listStoredBodies: () => listStoredSections().map(({ body }) => body),
    getField(name: FieldName, sectionIndex = 0) {
      const recordId = name === 'title' ? noteId : editor.buffer.listSections()[sectionIndex].id;
      if (!fields.has(recordId + name))
        fields.set(recordId + name, bindTestField(editor, recordId, name));
      return fields.get(recordId + name)!;
    },
    /** Stores a change from another device, as the sync engine does. */
    pullSection(sectionIndex: number, changedFields: Partial<Section>) {
      database.flushInput();
      const section = { ...editor.buffer.listSections()[sectionIndex], ...changedFields };
      void database.commitChanges({ sections: [section] }, 'remote');
    },
  };
}
