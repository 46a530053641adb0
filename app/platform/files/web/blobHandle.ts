import type { FileHandle, PickedFile } from '../types';
import { BINARY_MIME_TYPE } from '../types';

/**
 * The object URL has a binary type whatever `blob.type` is, so the browser never renders it as
 * HTML or SVG in the app's origin. Raster images still display: `<img>` sniffs their format.
 */
export function createBlobHandle(blob: Blob): FileHandle {
  const uri = URL.createObjectURL(blob.slice(0, blob.size, BINARY_MIME_TYPE));
  return { uri, blob, release: () => URL.revokeObjectURL(uri) };
}

export function getBlob(handle: FileHandle): Blob {
  if (!handle.blob) throw new Error(`File handle "${handle.uri}" has no blob`);
  return handle.blob;
}

export function wrapBrowserFile(file: File): PickedFile {
  const mimeType = file.type || BINARY_MIME_TYPE;
  return { ...createBlobHandle(file), fileName: file.name, mimeType, sizeBytes: file.size };
}
