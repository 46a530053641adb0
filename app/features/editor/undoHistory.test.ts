import fc from 'fast-check';
import { openTestEditor } from '../../../tests/phone/support/editor-harness';
import { addSectionBelow, deleteSection, moveSection, splitSection } from './operations';
import { editSection } from './sectionCommands';
import { captureInsertionPoint, insertText } from './textInsertion';
import { UndoHistory } from './undoHistory';

type TestEditor = Awaited<ReturnType<typeof openTestEditor>>;

const NOTE = { title: 'Title', sections: [{ heading: 'Goal', body: 'one\n\ntwo' }, 'three'] };
const PARAMETERS = { seed: 1, numRuns: 150 };
const ACTION_KINDS = [
  'type',
  'type',
  'type',
  'add',
  'split',
  'move',
  'delete',
  'insert',
  'wait',
  'undo',
  'redo',
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function generateActions() {
  const action = fc.record({
    kind: fc.constantFrom(...ACTION_KINDS),
    name: fc.constantFrom('body', 'body', 'heading', 'title'),
    index: fc.nat(5),
    offset: fc.nat(12),
    length: fc.nat(3),
    text: fc.constantFrom('', 'a', ' ', '\n', '日本', 'two\nlines', 'long '.repeat(30)),
  });
  return fc.array(action, { maxLength: 30, size: 'max' });
}

function performAction(
  { editor, getField }: TestEditor,
  { kind, name, index, offset, length, text },
) {
  const sections = editor.buffer.listSections();
  const { id, body } = sections[index % sections.length];
  const field = getField(name, index % sections.length);
  const start = Math.min(offset, field.text.length);
  const actions = {
    type: () => field.typeText(text, start, start + length),
    add: () => editSection(editor, id, addSectionBelow),
    split: () =>
      editSection(editor, id, (...target) =>
        splitSection(...target, Math.min(offset, body.length)),
      ),
    move: () =>
      editSection(editor, id, (...target) => moveSection(...target, offset % sections.length)),
    delete: () => editSection(editor, id, deleteSection),
    insert: () => insertText(editor, captureInsertionPoint(editor), text),
    wait: () => jest.advanceTimersByTime(offset * 200),
    undo: () => editor.traverseHistory('undo'),
    redo: () => editor.traverseHistory('redo'),
  };
  actions[kind]();
}

/** Returns what the fields show, having checked that the buffer agrees. */
function readDocument({ editor, getField }: TestEditor) {
  const sections = editor.buffer.listSections();
  const shown = sections.map((_, index) => [
    getField('heading', index).text,
    getField('body', index).text,
  ]);
  expect(JSON.stringify(shown)).toBe(
    JSON.stringify(sections.map(({ heading, body }) => [heading, body])),
  );
  return JSON.stringify([getField('title').text, shown]);
}

/** Returns the document before the first step and after each one. */
function traverseAll(testEditor: TestEditor, direction: 'undo' | 'redo') {
  const documents = [readDocument(testEditor)];
  while (testEditor.editor.store.getState()[direction === 'undo' ? 'canUndo' : 'canRedo']) {
    testEditor.editor.traverseHistory(direction);
    documents.push(readDocument(testEditor));
  }
  return documents;
}

test('undo passes only through earlier states to the first, and redo retraces them', () =>
  fc.assert(
    fc.asyncProperty(generateActions(), async (actions) => {
      const testEditor = await openTestEditor(NOTE);
      const seen = [readDocument(testEditor)];
      for (const action of actions) {
        performAction(testEditor, action);
        seen.push(readDocument(testEditor));
      }
      const undone = traverseAll(testEditor, 'undo');
      expect(undone.filter((state) => !seen.includes(state))).toEqual([]);
      expect(undone.at(-1)).toBe(seen[0]);
      expect(traverseAll(testEditor, 'redo').slice(0, undone.length)).toEqual(undone.reverse());
      testEditor.disconnect();
    }),
    PARAMETERS,
  ));

test('no undo or redo changes or deletes a body that another device wrote', () =>
  fc.assert(
    fc.asyncProperty(generateActions(), fc.nat(5), async (actions, index) => {
      const testEditor = await openTestEditor(NOTE);
      const listBodies = () => testEditor.editor.buffer.listSections().map(({ body }) => body);
      const seenBodies = new Set([...listBodies(), 'REMOTE']);
      for (const action of actions) {
        performAction(testEditor, action);
        listBodies().forEach((body) => seenBodies.add(body));
      }
      testEditor.pullSection(index % listBodies().length, { body: 'REMOTE' });
      for (const state of [
        ...traverseAll(testEditor, 'undo'),
        ...traverseAll(testEditor, 'redo'),
      ]) {
        const bodies = JSON.parse(state)[1].map(([, body]) => body);
        expect(bodies).toContain('REMOTE');
        expect(bodies.filter((body) => !seenBodies.has(body))).toEqual([]);
      }
      testEditor.disconnect();
    }),
    PARAMETERS,
  ));

test('a pause, a new line, a deletion, a paste and a moved cursor each start an undo step', async () => {
  const testEditor = await openTestEditor({ sections: [''] });
  const body = testEditor.getField('body');
  const typeKeys = (keys: string) => [...keys].forEach((key) => body.typeText(key));
  typeKeys('one two');
  jest.advanceTimersByTime(1500);
  typeKeys(' x\nyz');
  body.typeText('', 11, 12);
  body.typeText('', 10, 11);
  body.typeText('pasted');
  typeKeys('!');
  body.typeText('>', 0);
  expect(traverseAll(testEditor, 'undo').map((state) => JSON.parse(state)[1][0][1])).toEqual([
    '>one two x\npasted!',
    'one two x\npasted!',
    'one two x\npasted',
    'one two x\n',
    'one two x\nyz',
    'one two x',
    'one two',
    '',
  ]);
});

test('a pulled change keeps the steps of other sections', async () => {
  const testEditor = await openTestEditor({ sections: ['a', 'b'] });
  testEditor.getField('body', 0).typeText('1');
  testEditor.getField('body', 1).typeText('2');
  testEditor.pullSection(1, { body: 'b2 remote' });
  traverseAll(testEditor, 'undo');
  expect(testEditor.listStoredBodies()).toEqual(['a', 'b2 remote']);
});

describe('memory bounds', () => {
  function addSteps(history: UndoHistory, noteId: string, count: number, length: number) {
    const edit = {
      recordId: 's',
      name: 'body',
      start: 0,
      removed: '',
      inserted: 'x'.repeat(length),
    } as const;
    for (let index = 0; index < count; index += 1) {
      history.addStep(noteId, { textEdits: [edit], structureEdits: [] });
    }
  }

  function countSteps(history: UndoHistory, noteId: string) {
    let count = 0;
    while (history.takeStep(noteId, 'undo')) count += 1;
    return count;
  }

  test('a note keeps 1,000 steps', () => {
    const history = new UndoHistory();
    addSteps(history, 'a', 1200, 1);
    expect(countSteps(history, 'a')).toBe(1000);
  });

  test('the size limit drops other notes, then old steps, but never the latest step', () => {
    const history = new UndoHistory(10_000);
    addSteps(history, 'a', 2, 3000);
    addSteps(history, 'b', 5, 3000);
    expect([countSteps(history, 'a'), countSteps(history, 'b')]).toEqual([0, 3]);
    addSteps(history, 'b', 2, 20_000);
    expect(countSteps(history, 'b')).toBe(1);
  });
});
