import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'node:crypto';
import { AccessibilityInfo, View } from 'react-native';
import { GestureDetector, State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { createApp } from '../../app/App';
import { Pager } from '../../app/components/Pager';
import { startRuntime } from '../../app/startup/startRuntime';
import { seedWorkspace } from '../../dev/seedWorkspace';
import { createMemoryStorage } from '../support/memory-storage';
import { buildWorkspaceSeed } from '../support/workspace-seed';
import { pressButton, renderApp } from './support/render-app';
import { createTestServices } from './support/test-services';

const TAB_WIDTH = 60;

const getTab = (name: string) => screen.getByRole('tab', { name });
const listTabNames = () => screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
const listRowTitles = () =>
  screen.queryAllByTestId('note-row').map((row) => row.props.accessibilityLabel.split(',')[0]);

/** Long-presses a tab and moves it by `distance`, in a strip whose tabs are `TAB_WIDTH` wide. */
async function dragTab(name: string, distance: number) {
  const strip = screen.getByTestId('tab-strip');
  strip
    .findAll((node) => node.type === View && node.props.testID === 'reorder-item')
    .forEach(({ instance }, index) =>
      Object.assign(instance, { offsetLeft: index * TAB_WIDTH, offsetWidth: TAB_WIDTH }),
    );
  const { gesture } = strip.findAllByType(GestureDetector)[listTabNames().indexOf(name)]!.props;
  await firePanGesture(gesture, distance);
}

async function firePanGesture(gesture: PanGesture, distance: number) {
  await act(async () =>
    fireGestureHandler(gesture, [
      { state: State.BEGAN, absoluteX: 0, absoluteY: 0 },
      { state: State.ACTIVE, absoluteX: 0, absoluteY: 0 },
      { absoluteX: distance, absoluteY: 0 },
      { state: State.END, absoluteX: distance, absoluteY: 0 },
    ]),
  );
}

test('the first launch shows the default tab, and an unmodified new note is not stored', async () => {
  const { storage, closeApp } = await renderApp();
  expect(listTabNames()).toEqual(['My prompts']);
  await pressButton('New note');
  await pressButton('Back');
  expect(await screen.findByText('Start your first note')).toBeOnTheScreen();
  await closeApp();
  expect([...storage.entries.keys()].filter((key) => /^(note|section):/.test(key))).toEqual([]);
});

test('regression 1: a reorder by drag, a rename and the active tab survive a restart', async () => {
  const { storage, closeApp } = await renderApp({
    seed: buildWorkspaceSeed({ A: 0, B: 0, C: 0, D: 1, E: 0 }),
  });
  await dragTab('A', 2 * TAB_WIDTH);
  await dragTab('E', -4 * TAB_WIDTH);
  await dragTab('B', 0);
  await pressButton('Rename');
  fireEvent.changeText(screen.getByLabelText('Tab name'), ' Thesis ');
  fireEvent(screen.getByLabelText('Tab name'), 'submitEditing');
  fireEvent.press(getTab('D'));
  await closeApp();

  await renderApp({ storage });
  expect(listTabNames()).toEqual(['E', 'Thesis', 'C', 'A', 'D']);
  expect(getTab('D')).toBeSelected();
  expect(listRowTitles()).toEqual(['D 1']);
});

test('a swipe switches the tab, unless it is short or leads past the last tab', async () => {
  await renderApp({ seed: buildWorkspaceSeed({ A: 1, B: 1 }) });
  for (const [distance, expected] of [
    [-20, 'A 1'],
    [-250, 'B 1'],
    [-250, 'B 1'],
    [250, 'A 1'],
  ] as const) {
    await firePanGesture(
      screen.UNSAFE_getByType(Pager).findByType(GestureDetector).props.gesture,
      distance,
    );
    await waitFor(() => expect(listRowTitles()).toEqual([expected]));
  }
});

test('a Free user undoes the deletion of their only tab', async () => {
  await renderApp({ seed: { tabs: buildWorkspaceSeed({ Work: 2 }).tabs } });
  fireEvent(getTab('Work'), 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });
  await pressButton('Delete');
  expect(screen.getByText(/its 2 notes/)).toBeOnTheScreen();
  await pressButton('Delete');
  expect(listTabNames()).toEqual(['My prompts']);
  await pressButton('Undo');
  expect(listTabNames()).toEqual(['Work']);
  await pressButton('Copy');
  expect(setStringAsync).toHaveBeenCalledWith('Text of Work 1');
});

test('a screen reader reorders tabs and hears the new position', async () => {
  await renderApp({ seed: buildWorkspaceSeed({ Thesis: 0, B: 0, C: 0 }) });
  await pressButton('All tabs');
  fireEvent(
    await screen.findByRole('button', { name: /^Thesis, 0 notes/ }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'Move down' } },
  );
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Thesis, 2 of 3');
});

test('a tab switch mounts at most two screens of rows', async () => {
  await renderApp({ seed: buildWorkspaceSeed({ A: 0, B: 0, C: 500 }) });
  fireEvent.press(getTab('C'));
  await waitFor(() => expect(listRowTitles()).toContain('C 8'));
  expect(
    screen.getAllByTestId('note-row', { includeHiddenElements: true }).length,
  ).toBeLessThanOrEqual(16);
});

test('the number of keys read at startup does not grow with the number of notes', async () => {
  async function countStartupReads(noteCount: number) {
    const storage = createMemoryStorage();
    await seedWorkspace(storage, buildWorkspaceSeed({ A: noteCount, B: noteCount }), randomUUID);
    storage.readKeys.length = 0;
    const controller = new AbortController();
    await startRuntime(createTestServices({ storage }), controller, () => undefined);
    controller.abort();
    return storage.readKeys.length;
  }
  expect(await countStartupReads(1000)).toBe(await countStartupReads(30));
});

test('a failed read shows an error instead of an empty workspace, and a retry opens the notes', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const storage = createMemoryStorage();
  await seedWorkspace(storage, buildWorkspaceSeed({ Work: 1 }), randomUUID);
  storage.readError = new Error('disk I/O error');
  const App = createApp(createTestServices({ storage }));
  render(<App />);
  expect(await screen.findByText('Your notes didn’t open')).toBeOnTheScreen();
  storage.readError = null;
  await pressButton('Try again');
  await waitFor(() => expect(listRowTitles()).toEqual(['Work 1']));
  consoleError.mockRestore();
});
