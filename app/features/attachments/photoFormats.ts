import type { Attachment } from '../../../contract/records';

/** The formats that phones and browsers all display. SVG is not among them: it can hold scripts. */
const PORTABLE_IMAGE_TYPE = /^image\/(jpeg|png|gif|webp)$/;

export function isPortableImageType(mimeType: string): boolean {
  return PORTABLE_IMAGE_TYPE.test(mimeType);
}

export function isDisplayable({ kind, mimeType }: Attachment): boolean {
  return kind === 'photo' && isPortableImageType(mimeType);
}
