import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { listTitlesByTab } from './import-export/support';
import { pressButton, renderApp } from './support/render-app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

test('a setting survives a restart, and desktop-only rows are absent', async () => {
  const { storage, closeApp } = await renderApp();
  await pressButton('Settings');
  const option = await screen.findByRole('radio', { name: 'Largest' });
  await act(async () => void fireEvent.press(option));
  expect(screen.getByText(/^Explain this error/)).toHaveStyle({ fontSize: 20 });
  expect(screen.queryByText(/^(Install|Keyboard shortcuts)$/)).toBeNull();
  await closeApp();

  await renderApp({ storage });
  await pressButton('Settings');
  expect(await screen.findByRole('radio', { name: 'Largest' })).toBeChecked();
});

test('an export goes to the share sheet, and imports on another phone', async () => {
  const notes = [{ title: 'Checkout bug', sections: ['Find it'] }];
  const { closeApp } = await renderApp({ seed: { tabs: [{ name: '[Q&A] #1 100%', notes }] } });
  await pressButton('Settings');
  await pressButton(/^Export/);
  await pressButton('Save or send');
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0]!;
  const { name } = new File(uri);
  expect(name).toMatch(/^\[Q&A\] #1 100% \d{4}-\d\d-\d\d\.zip$/);
  expect(uri).not.toMatch(/[[\] #]/);
  expect(options).toMatchObject({ mimeType: 'application/zip' });
  // The next start clears the export directory, so the file is sent elsewhere first.
  const receivedFile = new File(Paths.cache, 'received.zip');
  await new File(uri).copy(receivedFile);
  await closeApp();

  const { runtime } = await renderApp();
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: receivedFile.uri, name, lastModified: 0 }],
  });
  await pressButton('Settings');
  await pressButton(/^Import/);
  expect(await screen.findByText('Import finished')).toBeOnTheScreen();
  expect(await act(() => listTitlesByTab(runtime))).toEqual([['[Q&A] #1 100%', ['Checkout bug']]]);
});
