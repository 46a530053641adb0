import { sanitizeFileName } from './fileName';
import type { SharedFile } from './types';

export const FILE_SHARE_METHOD: 'share' | 'download' = 'download';

/** Starts a download of the object URL `uri`, which may be revoked once this resolves. */
export async function shareFile({ uri, fileName }: SharedFile): Promise<void> {
  const anchor = document.createElement('a');
  anchor.href = uri;
  anchor.download = sanitizeFileName(fileName);
  anchor.click();
}
