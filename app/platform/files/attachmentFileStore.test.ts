import { File, Paths } from 'expo-file-system';

import { createAttachmentFileStore } from './attachmentFileStore';

const BYTES = new Uint8Array([1, 2, 3]);
const source = new File(Paths.cache, 'source');

afterEach(() => jest.restoreAllMocks());

test('writes, copies, lists and deletes files', async () => {
  const store = createAttachmentFileStore('lifecycle');
  expect(await store.listFiles()).toEqual([]);
  await store.writeBytes('first', BYTES);
  expect(await store.importFile('second', await store.openFile('first'))).toBe(3);
  await store.deleteFiles(['first', 'missing']);

  expect(await store.listFiles()).toEqual(['second']);
  expect(await store.readBytes('second')).toEqual(BYTES);
  await expect(store.openFile('first')).rejects.toThrow('No attachment file');
});

test('keeps the files of each storageName apart', async () => {
  await createAttachmentFileStore('main').writeBytes('file', BYTES);
  expect(await createAttachmentFileStore('demo').listFiles()).toEqual([]);
});

test('rejects a localUri that leaves the storage root', async () => {
  const store = createAttachmentFileStore('traversal');
  await expect(store.writeBytes('../file', BYTES)).rejects.toThrow('Invalid localUri');
});

test('a failed copy leaves no partial file', async () => {
  const store = createAttachmentFileStore('full-disk');
  source.write(BYTES);
  jest.spyOn(File.prototype, 'copy').mockImplementation(async (destination) => {
    destination.write(BYTES);
    throw new Error('write failed: ENOSPC (No space left on device)');
  });

  await expect(store.importFile('file', source)).rejects.toThrow('ENOSPC');
  expect(await store.listFiles()).toEqual([]);
});

test('imports a source that File.copy sees as empty, such as a pipe', async () => {
  source.write(BYTES);
  jest
    .spyOn(File.prototype, 'copy')
    .mockImplementation(async (destination) => destination.create());
  expect(await createAttachmentFileStore('pipe').importFile('file', source)).toBe(BYTES.length);
});
