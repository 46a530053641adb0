import { Directory, File, Paths } from 'expo-file-system';
import { BINARY_MIME_TYPE, type PickedFile } from './types';

export const SHARE_DIRECTORY_NAME = 'shared';
/** The first three belong to expo-camera, expo-image-picker and expo-image-manipulator. */
const CACHE_DIRECTORY_NAMES = [
  'Camera',
  'ImagePicker',
  'ImageManipulator',
  'export',
  SHARE_DIRECTORY_NAME,
];

/** Wraps the output of a picker or the camera. The size is the file's own, not a reported one. */
export function createPickedFile(
  uri: string,
  fileName?: string | null,
  mimeType?: string,
): PickedFile {
  const file = new File(uri);
  return {
    uri,
    fileName: fileName || file.name,
    mimeType: mimeType || BINARY_MIME_TYPE,
    sizeBytes: file.size,
    release() {
      // A `content:` URI is the user's original; a `file:` URI is a copy that was made for the app.
      if (uri.startsWith('file:') && file.exists) file.delete();
    },
  };
}

/** Deletes the last export and shared copy, and images that a crash left. No picker may be open. */
export function deleteTemporaryFiles(): void {
  for (const name of CACHE_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
