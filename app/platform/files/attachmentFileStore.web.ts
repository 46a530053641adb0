import { createStore, delMany, get, keys, set } from 'idb-keyval';

import { createBlobHandle, getBlob } from './web/blobHandle';
import type { AttachmentFileStore } from './types';

/** Stores files as blobs in the IndexedDB database `<storageName>-attachments`. */
export function createAttachmentFileStore(storageName: string): AttachmentFileStore {
  const objectStore = createStore(`${storageName}-attachments`, 'files');

  async function readBlob(localUri: string): Promise<Blob> {
    const blob = await get<Blob>(localUri, objectStore);
    if (!blob) throw new Error(`No attachment file for localUri "${localUri}"`);
    return blob;
  }

  return {
    writeBytes: (localUri, bytes) => set(localUri, new Blob([bytes as BlobPart]), objectStore),
    async importFile(localUri, source) {
      // A File is a reference to a path on disk, so its content is read to take a snapshot.
      const content = await getBlob(source).arrayBuffer();
      await set(localUri, new Blob([content]), objectStore);
      return content.byteLength;
    },
    readBytes: async (localUri) => new Uint8Array(await (await readBlob(localUri)).arrayBuffer()),
    openFile: async (localUri) => createBlobHandle(await readBlob(localUri)),
    listFiles: () => keys<string>(objectStore),
    deleteFiles: (localUris) => delMany(localUris, objectStore),
  };
}
