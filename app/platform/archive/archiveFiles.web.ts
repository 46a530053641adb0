import type { FileHandle } from '../files/types';
import { createBlobHandle, getBlob } from '../files/web/blobHandle';
import type { OutputFile, RandomAccessFile } from './types';

export async function openRandomAccessFile(handle: FileHandle): Promise<RandomAccessFile> {
  const blob = getBlob(handle);
  return {
    sizeBytes: blob.size,
    readRange: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    close: () => undefined,
  };
}

/** Blobs are held outside the JavaScript heap, and the browser can page them to disk. */
export function createOutputFile(_fileName: string): OutputFile {
  const parts: Blob[] = [];
  return {
    appendBytes: (bytes) => void parts.push(new Blob([bytes as BlobPart])),
    finish: () => createBlobHandle(new Blob(parts.splice(0))),
    discard: () => void parts.splice(0),
  };
}
