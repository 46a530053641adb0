import { JPEG_MIME_TYPE, JPEG_QUALITY, type PickedFile } from '../types';
import { wrapBrowserFile } from './blobHandle';

export async function encodeJpeg(source: ImageBitmapSource, fileName: string): Promise<PickedFile> {
  const bitmap = await createImageBitmap(source);
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  bitmap.close();
  const blob = await canvas.convertToBlob({ type: JPEG_MIME_TYPE, quality: JPEG_QUALITY });
  return wrapBrowserFile(new File([blob], fileName, { type: JPEG_MIME_TYPE }));
}
