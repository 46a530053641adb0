import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { splitFileName } from './fileName';
import { createPickedFile } from './temporaryFiles';
import { JPEG_MIME_TYPE, JPEG_QUALITY, type PickedFile } from './types';

/** Returns a temporary copy with the EXIF orientation applied. Rejects if `source` is no image. */
export async function convertToJpeg(source: PickedFile): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(source.uri);
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return createPickedFile(uri, `${splitFileName(source.fileName).stem}.jpg`, JPEG_MIME_TYPE);
  } finally {
    image?.release();
    context.release();
  }
}
