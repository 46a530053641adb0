import { openTestEditor } from '../../../tests/phone/support/editor-harness';
import { getSyncQueues } from '../sync/syncStores';
import { handleFieldChange } from './fieldInput';
import { NoteEditor } from './NoteEditor';
import { acceptConflictCopy, splitSection } from './operations';
import { editSection } from './sectionCommands';
import { captureInsertionPoint, insertText } from './textInsertion';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('autosave', () => {
  test('runs 500 ms after typing stops, and reports Saved only after the write', async () => {
    const { editor, getField, listStoredBodies } = await openTestEditor({ sections: [''] });
    getField('body').typeText('a');
    jest.advanceTimersByTime(499);
    expect(listStoredBodies()).toEqual(['']);
    jest.advanceTimersByTime(1);
    expect(listStoredBodies()).toEqual(['a']);
    expect(editor.store.getState().saveState).toBe('saving');
    await jest.advanceTimersByTimeAsync(0);
    expect(editor.store.getState().saveState).toBe('saved');
  });

  test('runs every 2 s during continuous typing', async () => {
    const { getField, listStoredBodies } = await openTestEditor({ sections: [''] });
    const storedLengths = Array.from({ length: 10 }, () => {
      getField('body').typeText('a');
      jest.advanceTimersByTime(400);
      return listStoredBodies()[0].length;
    });
    expect(storedLengths).toEqual([0, 0, 0, 0, 5, 5, 5, 5, 5, 10]);
  });
});

describe('a pulled change', () => {
  test('replaces the text of an open field and keeps the cursor', async () => {
    const { getField, pullSection } = await openTestEditor({ sections: ['one two'] });
    getField('body').select(4);
    pullSection(0, { body: 'zero one two' });
    expect(getField('body')).toMatchObject({
      text: 'zero one two',
      selection: { start: 9, end: 9 },
    });
  });

  test('is held back during a composition, whose next save names the body that it saw', async () => {
    const { editor, getField, pullSection, listStoredBodies } = await openTestEditor({
      sections: [''],
    });
    const setBaseBody = jest.spyOn(getSyncQueues(editor.runtime), 'setBaseBody');
    const body = Object.assign(getField('body'), { isComposing: true });
    body.typeText('にほ');
    pullSection(0, { body: 'remote' });
    body.typeText('ん');
    editor.flushInput();
    expect(listStoredBodies()).toEqual(['にほん']);
    expect(setBaseBody.mock.calls).toEqual([[expect.any(String), 'にほ']]);
  });

  test('appears when the composition ends without further input', async () => {
    const { getField, pullSection } = await openTestEditor({ sections: [''] });
    const body = Object.assign(getField('body'), { isComposing: true });
    body.typeText('にほん');
    pullSection(0, { body: 'にほん remote' });
    Object.assign(body, { isComposing: false }).typeText('');
    expect(body.text).toBe('にほん remote');
  });

  test('survives a keystroke that the native field made before showing it', async () => {
    const { editor, getField, pullSection, listStoredSections } = await openTestEditor({
      sections: ['local'],
    });
    const body = getField('body');
    pullSection(0, { body: 'remote and local' });
    const field = { recordId: listStoredSections()[0].id, name: 'body' } as const;
    handleFieldChange(editor, field, { text: 'local!', caret: 6, replacedText: 'local' });
    expect(body.text).toBe('remote and local!');
  });

  test('that deletes the last section leaves one to type in', async () => {
    const { editor, getField, pullSection, listStoredBodies } = await openTestEditor({
      sections: ['old'],
    });
    pullSection(0, { deletedAt: 1 });
    expect(listStoredBodies()).toEqual([]);
    getField('body').typeText('new');
    editor.flushInput();
    expect(listStoredBodies()).toEqual(['new']);
  });
});

describe('overflow of a title or heading', () => {
  test('moves later lines to the start of the body, with the cursor', async () => {
    const { editor, getField, listStoredSections } = await openTestEditor({ sections: ['body'] });
    getField('heading').typeText('Goal\r\nsecond\nthird');
    expect(listStoredSections()).toMatchObject([{ heading: 'Goal', body: 'second\nthird\nbody' }]);
    expect(editor.getCursor()).toMatchObject({ name: 'body', start: 12 });
  });

  test('keeps its order when typing pushes characters out one by one', async () => {
    const title = `${'x'.repeat(117)}end`;
    const { editor, getField, listStoredBodies } = await openTestEditor({
      title,
      sections: ['body'],
    });
    [...'abc'].forEach((character, index) => getField('title').typeText(character, index));
    expect(getField('title').text).toBe(`abc${'x'.repeat(117)}`);
    expect(listStoredBodies()).toEqual(['end\nbody']);
    expect(editor.getCursor()).toMatchObject({ name: 'title', start: 3 });
  });

  test('waits for the end of a composition, unless the input is flushed', async () => {
    const { database, getField, listStoredBodies } = await openTestEditor({
      title: 'x'.repeat(119),
      sections: [''],
    });
    Object.assign(getField('title'), { isComposing: true }).typeText('にほん');
    jest.advanceTimersByTime(3000);
    expect(getField('title').text).toHaveLength(122);
    database.flushInput();
    expect(listStoredBodies()).toEqual(['ほん']);
  });
});

describe('insertText', () => {
  test('replaces the captured selection, even after a pulled change, as one undo step', async () => {
    const { editor, getField, pullSection, listStoredBodies } = await openTestEditor({
      sections: ['see PAGE here'],
    });
    getField('body').select(4, 8);
    const point = captureInsertionPoint(editor);
    pullSection(0, { body: 'Now see PAGE here' });
    await insertText(editor, point, 'the scan');
    expect(listStoredBodies()).toEqual(['Now see the scan here']);
    editor.traverseHistory('undo');
    expect(listStoredBodies()).toEqual(['Now see PAGE here']);
  });

  test('appends to the last section without a cursor, even after the Editor closed', async () => {
    const { editor, disconnect, listStoredBodies } = await openTestEditor({ sections: ['a', 'b'] });
    const point = captureInsertionPoint(editor);
    disconnect();
    await insertText(editor, point, 'scan');
    expect(listStoredBodies()).toEqual(['a', 'b\nscan']);
  });
});

test.each([3, 4, 5])('a split at offset %i of a blank line replaces it', async (offset) => {
  const { editor, listStoredSections, listStoredBodies } = await openTestEditor({
    sections: ['one\n\n  two'],
  });
  editSection(editor, listStoredSections()[0].id, (context, section) =>
    splitSection(context, section, offset),
  );
  expect(listStoredBodies()).toEqual(['one', '  two']);
});

test('using a conflict copy whose original is gone keeps its text', async () => {
  const { editor, pullSection, listStoredSections } = await openTestEditor({ sections: ['copy'] });
  pullSection(0, { heading: 'Conflict copy', conflictOfSectionId: 'deleted' });
  editSection(editor, listStoredSections()[0].id, acceptConflictCopy);
  expect(listStoredSections()).toMatchObject([
    { heading: '', body: 'copy', conflictOfSectionId: null },
  ]);
});

test('an operation of an unmounted editor sees the input of its successor', async () => {
  const { editor, getField } = await openTestEditor({ sections: [''] });
  const unmountedEditor = new NoteEditor(editor.runtime, editor.noteId);
  getField('body').typeText('a');
  expect(unmountedEditor.prepareOperation().sections[0].body).toBe('a');
});
