import { splitFileName } from './fileName';
import type { PickedFile } from './types';
import { getBlob } from './web/blobHandle';
import { encodeJpeg } from './web/encodeJpeg';

/** Rejects if the browser cannot decode `source`; only Safari decodes HEIC. */
export function convertToJpeg(source: PickedFile): Promise<PickedFile> {
  return encodeJpeg(getBlob(source), `${splitFileName(source.fileName).stem}.jpg`);
}
