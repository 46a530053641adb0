import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { AppState, Platform, Share } from 'react-native';
import { showNoteMenu } from '../../app/features/notes/showNoteMenu';
import { navigateTo } from '../../app/navigation/navigationRef';
import type { NoteSeed } from '../../dev/seedWorkspace';
import { pressButton, renderApp } from './support/render-app';

const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

const getBodies = () => screen.getAllByLabelText('Section text');
const readBodies = () => getBodies().map((field) => field.props.value);
const getClipboardText = () => jest.mocked(setStringAsync).mock.lastCall?.[0];

async function openEditor(sections: NoteSeed['sections'], otherNotes: NoteSeed[] = []) {
  const notes = [{ title: 'First', sections }, ...otherNotes];
  const app = await renderApp({ seed: { tabs: [{ name: 'Website', notes }] } });
  await pressButton(/^First,/);
  await waitFor(() => expect(getBodies()).toHaveLength(sections.length));
  return app;
}

function waitForStatus(expected: RegExp) {
  return waitFor(() => expect(screen.getByTestId('editor-status')).toHaveTextContent(expected));
}

test('acceptance 1, regression 4: Enter adds a line, nothing is sent or substituted', async () => {
  const { storage, closeApp } = await renderApp();
  await pressButton('New note');
  const body = await screen.findByLabelText('Section text');
  expect(body.props).toMatchObject({
    multiline: true,
    submitBehavior: 'newline',
    smartInsertDelete: false,
  });
  expect([body.props.onSubmitEditing, body.props.maxLength]).toEqual([undefined, undefined]);
  ['a', 'a\n', 'a\nb'].forEach((text) => fireEvent.changeText(body, text));
  await closeApp();

  await renderApp({ storage });
  await pressButton(/^a,/);
  expect(readBodies()).toEqual(['a\nb']);
  expect(share).not.toHaveBeenCalled();
  expect(setStringAsync).not.toHaveBeenCalled();

  fireEvent.changeText(getBodies()[0], 'run --force "now"');
  await pressButton('Copy');
  expect(getClipboardText()).toBe('run --force "now"');
});

test('acceptance 3: Copy and Share give the joined sections, and a failed Copy says so', async () => {
  await openEditor([{ heading: 'Goal', body: 'Fix bug' }, 'Be brief']);
  jest.mocked(setStringAsync).mockResolvedValueOnce(false);
  await pressButton('Copy');
  expect(screen.getByTestId('toast')).toHaveTextContent(/^Couldn’t copy/);
  await pressButton('Copy');
  expect(getClipboardText()).toBe('Goal\nFix bug\n\nBe brief');
  expect(screen.getByText('Prompt copied (22 characters)')).toBeOnTheScreen();
  expect(screen.getByText('Website · First')).toBeOnTheScreen();
  await pressButton('Share');
  expect(share.mock.calls).toEqual([[{ message: 'Goal\nFix bug\n\nBe brief' }]]);
});

test('acceptance 4: empty sections disable Copy and Share', async () => {
  await openEditor(['', ' \n']);
  expect(screen.getByRole('button', { name: 'Copy' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  expect(screen.getByText('Nothing to copy')).toBeOnTheScreen();
});

test('regression 2: Undo belongs to one note, and outlives its Editor', async () => {
  await openEditor(['A'], [{ title: 'Second', sections: ['B'] }]);
  fireEvent.changeText(getBodies()[0], 'A typed');
  await pressButton('Back');
  await pressButton(/^Second,/);
  await pressButton('Undo');
  await pressButton('Undo');
  expect(readBodies()).toEqual(['B']);
  await pressButton('Back');
  await pressButton(/^First,/);
  await pressButton('Undo');
  expect(readBodies()).toEqual(['A']);
});

test('regressions 3 and 5: an autosave sends nothing to the native field', async () => {
  await openEditor(['']);
  fireEvent.changeText(getBodies()[0], 'にほん');
  const propsWhileComposing = getBodies()[0].props;
  await waitForStatus(/3 characters · Saved/);
  expect(getBodies()[0].props).toBe(propsWhileComposing);
  expect(propsWhileComposing.selection).toBeUndefined();
  fireEvent.changeText(getBodies()[0], '日本');
  await pressButton('Copy');
  expect(getClipboardText()).toBe('日本');
});

test('regression 6: an emoji on the title limit moves to the body whole', async () => {
  const { storage } = await openEditor(['']);
  fireEvent.changeText(screen.getByLabelText('Title'), `${'x'.repeat(118)}👩‍👩‍👧`);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('x'.repeat(118));
  expect(readBodies()).toEqual(['👩‍👩‍👧']);
  await waitForStatus(/Saved/);
  // JSON escapes only lone surrogates.
  expect([...storage.entries.values()].join()).not.toMatch(/\\ud[89a-f]/i);
});

test('regression 7: a 600,000-character prompt is shared on iOS and copied on Android', async () => {
  const bodies = Array.from({ length: 6 }, () => 'x'.repeat(100_000));
  const { runtime } = await renderApp({
    seed: { tabs: [{ name: 'Website', notes: [{ title: 'Long', sections: bodies }] }] },
  });
  await act(async () => showNoteMenu(runtime, [...runtime.database.getState().notes.keys()][0]));
  await pressButton('Share');
  const isAndroid = Platform.OS === 'android';
  expect(share).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
  expect(getClipboardText() === bodies.join('\n\n')).toBe(isAndroid);
  expect(screen.queryByText(/too long to share, so it was copied/) !== null).toBe(isAndroid);
});

test('a keystroke renders only its section, and a save writes three keys', async () => {
  const otherNotes = Array.from({ length: 30 }, () => ({ sections: ['other'] }));
  const { storage, runtime } = await openEditor(['one', 'two', 'three'], otherNotes);
  await act(async () => runtime.database.flushInput());
  storage.writtenKeys.length = 0;

  const section = screen.getAllByTestId('section')[1];
  const body = within(section).getByLabelText('Section text');
  const listElements = (root = screen.UNSAFE_root) => root.findAll(() => true);
  /** A render gives the elements that it returns new props. */
  function listRenderedElements(text: string) {
    const propsByElement = new Map(listElements().map((element) => [element, element.props]));
    fireEvent.changeText(body, text);
    return listElements().filter((element) => propsByElement.get(element) !== element.props);
  }
  // The first keystroke also turns the header to "Saving…" and enables Undo.
  listRenderedElements('two!');
  const rendered = listRenderedElements('two!!');
  const sectionElements = new Set(listElements(section));
  expect(rendered.includes(body)).toBe(true);
  expect(rendered.filter((element) => !sectionElements.has(element)).length).toBe(0);

  await waitForStatus(/Saved/);
  expect(storage.writtenKeys.map((key) => key.split(':')[0])).toEqual([
    'writeSequence',
    'section',
    'summary',
  ]);
});

test('backgrounding saves at once, and a failed write is shown and retried', async () => {
  const { storage } = await openEditor(['old']);
  storage.writeError = new Error('database or disk is full');
  fireEvent.changeText(getBodies()[0], 'new text');
  await act(async () =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener('background')),
  );
  expect(screen.getByTestId('editor-status')).toHaveTextContent(/Not saved/);
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  await pressButton('Copy');
  expect(getClipboardText()).toBe('new text');
  storage.writeError = null;
  await waitForStatus(/· Saved/);
  expect([...storage.entries.values()].join()).toContain('"body":"new text"');
});

test('a paste without blank lines over the limit is cancelled or split', async () => {
  await openEditor(['start']);
  const line = `${'x'.repeat(59_999)}\n`;
  fireEvent.changeText(getBodies()[0], `start${line}${line}`);
  await pressButton('Cancel');
  expect(readBodies()).toEqual(['start']);
  fireEvent.changeText(getBodies()[0], `start${line}${line}`);
  await pressButton('Split at line ends');
  expect(readBodies()).toEqual([`start${line}`, line]);
});

test('sections are added below the cursor, split, and reordered by a screen reader', async () => {
  await openEditor(['one two', 'last']);
  fireEvent(getBodies()[0], 'focus');
  fireEvent(getBodies()[0], 'selectionChange', {
    nativeEvent: { selection: { start: 4, end: 4 } },
  });
  await pressButton('Section menu');
  await pressButton('Split at cursor');
  await pressButton('Add section');
  expect(readBodies()).toEqual(['one ', 'two', '', 'last']);
  await pressButton('Sections');
  fireEvent(screen.getByRole('button', { name: 'last, 4 characters' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  await pressButton('Close');
  expect(readBodies()).toEqual(['one ', 'two', 'last', '']);
});

test('deleting the open note leaves the Editor, and a link to it explains', async () => {
  const { runtime } = await openEditor(['text']);
  const [noteId] = runtime.database.getState().notes.keys();
  await pressButton('Note options');
  await pressButton('Delete');
  expect(await screen.findByText('Start your first note')).toBeOnTheScreen();
  await act(async () => navigateTo('Editor', { noteId }));
  expect(await screen.findByText('This note was deleted')).toBeOnTheScreen();
});
