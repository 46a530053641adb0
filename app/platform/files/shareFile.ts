import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sanitizeFileName } from './fileName';
import { SHARE_DIRECTORY_NAME } from './temporaryFiles';
import type { SharedFile } from './types';

export const FILE_SHARE_METHOD: 'share' | 'download' = 'share';

/** The receiving app can read the copy after the sheet has closed, so it stays until the next. */
async function copyToShareDirectory(source: File, fileName: string): Promise<File> {
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
  directory.create();
  // File leaves brackets in a name unescaped, and Android's URI parser rejects them.
  const copy = new File(`${directory.uri}/${encodeURIComponent(fileName)}`);
  await source.copy(copy);
  return copy;
}

/** Opens the share sheet. A file that is not yet named `fileName` is shared as a copy. */
export async function shareFile({ uri, fileName, mimeType }: SharedFile): Promise<void> {
  const source = new File(uri);
  const safeName = sanitizeFileName(fileName);
  const file = source.name === safeName ? source : await copyToShareDirectory(source, safeName);
  await shareAsync(file.uri, { mimeType });
}
