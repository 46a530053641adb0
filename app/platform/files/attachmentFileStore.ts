import { Directory, File, Paths } from 'expo-file-system';

import { copyFile } from './copyFile';
import type { AttachmentFileStore } from './types';

const VALID_LOCAL_URI = /^[\w-]+$/;

/** Stores files in `<document directory>/attachments/<storageName>/`. */
export function createAttachmentFileStore(storageName: string): AttachmentFileStore {
  const getDirectory = (): Directory => new Directory(Paths.document, 'attachments', storageName);

  function getFile(localUri: string): File {
    if (!VALID_LOCAL_URI.test(localUri)) throw new Error(`Invalid localUri "${localUri}"`);
    return new File(getDirectory(), localUri);
  }

  function deleteFile(localUri: string): void {
    const file = getFile(localUri);
    if (file.exists) file.delete();
  }

  async function createFile(
    localUri: string,
    writeContent: (file: File) => void | Promise<void>,
  ): Promise<number> {
    const file = getFile(localUri);
    try {
      getDirectory().create({ intermediates: true, idempotent: true });
      await writeContent(file);
      return file.size;
    } catch (error) {
      deleteFile(localUri);
      throw error;
    }
  }

  return {
    async writeBytes(localUri, bytes) {
      await createFile(localUri, (file) => {
        file.write(bytes);
        // Android writes with one FileChannel.write call, which is short when the disk fills up.
        if (file.size < bytes.length) {
          throw new Error(`ENOSPC: wrote ${file.size} of ${bytes.length} bytes to "${localUri}"`);
        }
      });
    },
    importFile: (localUri, source) =>
      createFile(localUri, (file) => copyFile(new File(source.uri), file)),
    readBytes: async (localUri) => getFile(localUri).bytes(),
    async openFile(localUri) {
      const file = getFile(localUri);
      if (!file.exists) throw new Error(`No attachment file for localUri "${localUri}"`);
      return { uri: file.uri, release: () => undefined };
    },
    async listFiles() {
      const directory = getDirectory();
      if (!directory.exists) return [];
      return directory.list().map((file) => file.name);
    },
    deleteFiles: async (localUris) => localUris.forEach(deleteFile),
  };
}
