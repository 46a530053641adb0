import {
  DAMAGED_IMAGE,
  listCacheFiles,
  queuePickedDocuments,
  queuePickedImage,
  writeCacheFile,
} from './support/media';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import {
  copyAttachments,
  getAttachmentFiles,
  startAttachmentCleanup,
} from '../../app/features/attachments/attachmentFiles';
import { deleteNotes, moveNotes, restoreNote } from '../../app/features/notes/noteCommands';
import type { AppRuntime } from '../../app/runtime/runtime';
import { MAX_ATTACHMENT_BYTES } from '../../contract/limits';
import { pressButton, renderApp } from './support/render-app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const LOG = { name: 'cart.log', mimeType: 'text/plain', content: 'total=12' };
const PHOTO = { name: 'board.jpg', mimeType: 'image/jpeg', content: 'board pixels' };
const SEED = {
  tabs: [{ name: 'Website', notes: [{ title: 'Bug', sections: ['Fix it'] }] }, { name: 'Thesis' }],
};

async function openSeededNote() {
  const app = await renderApp({ seed: SEED });
  await pressButton(/^Bug,/);
  return app;
}

async function attach(source: 'Photo' | 'File') {
  await pressButton('Attach');
  await pressButton(source);
}

function pressToastUndo() {
  return act(async () => fireEvent.press(within(screen.getByTestId('toast')).getByText('Undo')));
}

function listAttachments({ database }: AppRuntime) {
  return [...database.getState().contents.values()].flatMap((content) => content.attachments);
}

async function expectNothingStored(runtime: AppRuntime) {
  expect(listAttachments(runtime)).toEqual([]);
  expect(await getAttachmentFiles(runtime).listFiles()).toEqual([]);
  expect(listCacheFiles()).toEqual([]);
}

async function readPreviewImage(fileName: string) {
  await pressButton(fileName);
  const image = await waitFor(() => screen.UNSAFE_getByProps({ alt: fileName }));
  return new File(image.props.source.uri).text();
}

test('acceptance 10: a 25 MB file is refused with the size message, before any copy', async () => {
  const { runtime } = await openSeededNote();
  const copyFile = jest.spyOn(File.prototype, 'copy');
  queuePickedDocuments({ ...LOG, content: new Uint8Array(25 * 1024 * 1024) });
  await attach('File');

  expect(await screen.findByText('File too large (max 20 MB)')).toBeOnTheScreen();
  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ copyToCacheDirectory: false }),
  );
  expect(copyFile).not.toHaveBeenCalled();
  await expectNothingStored(runtime);
});

test('attaching stores a new note, in order, and refuses only the file past the limit', async () => {
  const { runtime } = await renderApp();
  await pressButton('New note');
  queuePickedDocuments(
    { ...LOG, name: 'at-limit', content: new Uint8Array(MAX_ATTACHMENT_BYTES) },
    { ...LOG, name: 'past-limit', content: new Uint8Array(MAX_ATTACHMENT_BYTES + 1) },
    { ...LOG, name: 'empty', content: '' },
    { name: 'logo.svg', mimeType: 'image/svg+xml' },
    PHOTO,
  );
  await attach('File');

  expect(await screen.findByText('Not attached: past-limit')).toBeOnTheScreen();
  expect(listAttachments(runtime)).toMatchObject([
    { fileName: 'at-limit', kind: 'file', sizeBytes: MAX_ATTACHMENT_BYTES },
    { fileName: 'empty', kind: 'file', sizeBytes: 0 },
    { fileName: 'logo.svg', kind: 'file' },
    { fileName: 'board.jpg', kind: 'photo' },
  ]);
  expect(runtime.database.getState().draftNoteIds.size).toBe(0);
  expect(listCacheFiles()).toEqual([]);
});

test('a cancelled picker, a damaged photo, a full disk and refused photo access change nothing', async () => {
  const { runtime } = await openSeededNote();
  await attach('File');
  await attach('Photo');
  expect(screen.getByTestId('toast')).toBeEmptyElement();

  queuePickedImage({ ...PHOTO, content: DAMAGED_IMAGE });
  await attach('Photo');
  expect(await screen.findByText(/image is damaged/)).toBeOnTheScreen();

  jest
    .spyOn(File.prototype, 'copy')
    .mockRejectedValueOnce(new Error('write failed: ENOSPC (No space left on device)'));
  queuePickedDocuments(LOG);
  await attach('File');
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();

  jest
    .mocked(launchImageLibraryAsync)
    .mockRejectedValueOnce(new Error('User rejected permissions'));
  await attach('Photo');
  expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();
  await pressButton('Cancel');
  await expectNothingStored(runtime);
});

test('regression 9: a HEIC photo is stored as a JPEG, which a desktop can show', async () => {
  const { runtime } = await openSeededNote();
  queuePickedImage({ name: 'IMG_1.HEIC', mimeType: 'image/heic', content: 'heic pixels' });
  await attach('Photo');
  queuePickedDocuments({ name: 'IMG_2.heif', mimeType: 'image/heif' });
  await attach('File');

  expect(await readPreviewImage('IMG_1.jpg')).toBe('upright jpeg of heic pixels');
  expect(listAttachments(runtime)).toMatchObject([
    { fileName: 'IMG_1.jpg', kind: 'photo', mimeType: 'image/jpeg' },
    { fileName: 'IMG_2.jpg', kind: 'photo', mimeType: 'image/jpeg' },
  ]);
  expect(listCacheFiles()).toEqual([]);
});

test('regression 10: attachments open after the document directory has moved', async () => {
  const { storage, closeApp } = await openSeededNote();
  queuePickedImage(PHOTO);
  await attach('Photo');
  await screen.findByRole('button', { name: PHOTO.name });
  await closeApp();

  const movedDirectory = new Directory(Paths.document, 'new-container');
  movedDirectory.create();
  await new Directory(Paths.document, 'attachments').move(movedDirectory);
  const documentGetter = jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);
  try {
    await renderApp({ storage });
    await pressButton(/^Bug,/);
    expect(await readPreviewImage(PHOTO.name)).toBe(PHOTO.content);
  } finally {
    documentGetter.mockRestore();
  }
});

test('the preview shares a copy under a safe name; Remove and long-press offer Undo', async () => {
  await openSeededNote();
  const name = '../cart [1].log';
  queuePickedDocuments({ ...LOG, name });
  await attach('File');
  await pressButton(name);
  expect(await screen.findByText(/^8 bytes · Attachments aren’t included/)).toBeOnTheScreen();
  await pressButton('Share');
  const sharedFile = new File(`${Paths.cache.uri}/shared/.._cart%20%5B1%5D.log`);
  expect(shareAsync).toHaveBeenCalledWith(sharedFile.uri, { mimeType: LOG.mimeType });
  expect(await sharedFile.text()).toBe(LOG.content);

  await pressButton('Remove');
  expect(screen.queryByRole('button', { name })).toBeNull();
  await pressToastUndo();
  const thumbnail = await screen.findByRole('button', { name });
  await act(async () => fireEvent(thumbnail, 'longPress'));
  expect(screen.queryByRole('button', { name })).toBeNull();
  await pressToastUndo();
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('a file follows its note through move, delete and restore, and goes with a purge', async () => {
  const { runtime } = await openSeededNote();
  const { database } = runtime;
  const files = getAttachmentFiles(runtime);
  queuePickedDocuments(LOG);
  await attach('File');
  await screen.findByRole('button', { name: LOG.name });
  const [{ id, noteId }] = listAttachments(runtime);

  await act(async () => {
    await moveNotes(database, [noteId], database.getState().tabs[1].id);
    await deleteNotes(database, [noteId]);
    await restoreNote(database, noteId);
    await database.waitForWrites();
  });
  expect(await files.listFiles()).toEqual([id]);

  await act(() =>
    database.commitChanges({ purged: { notes: [database.getState().notes.get(noteId)] } }),
  );
  await waitFor(async () => expect(await files.listFiles()).toEqual([]));
});

test('on full storage, a purge frees its file before it can be stored', async () => {
  const { runtime, storage } = await openSeededNote();
  const { database } = runtime;
  queuePickedDocuments(LOG);
  await attach('File');
  await screen.findByRole('button', { name: LOG.name });
  storage.writeError = new Error('database or disk is full');
  fireEvent.changeText(screen.getByLabelText('Section text'), 'Fix it now');
  await screen.findByText(/storage is full/);

  act(() => void database.commitChanges({ purged: { attachments: listAttachments(runtime) } }));
  await waitFor(async () => expect(await getAttachmentFiles(runtime).listFiles()).toEqual([]));
  storage.writeError = null;
});

test('the next start deletes the files that a crash left without a record', async () => {
  const { runtime, storage, closeApp } = await openSeededNote();
  queuePickedDocuments(LOG);
  await attach('File');
  await screen.findByRole('button', { name: LOG.name });
  const attachments = listAttachments(runtime);
  await copyAttachments(runtime, attachments, 'uncommitted-note');
  await startAttachmentCleanup(runtime);
  expect(await getAttachmentFiles(runtime).listFiles()).toHaveLength(2);
  await closeApp();
  writeCacheFile('Camera');

  const files = getAttachmentFiles((await renderApp({ storage })).runtime);
  await waitFor(async () => expect(await files.listFiles()).toEqual([attachments[0].id]));
  expect(listCacheFiles()).toEqual([]);
});
