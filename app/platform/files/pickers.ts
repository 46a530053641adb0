import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { createPickedFile } from './temporaryFiles';
import { PhotoAccessDeniedError, type PickedFile } from './types';

/** Resolves with no file when the user cancels. */
export async function pickImages({
  allowsMultiple,
}: {
  allowsMultiple: boolean;
}): Promise<PickedFile[]> {
  // The system picker needs no permission, so none is requested; a device can still refuse it.
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: allowsMultiple,
    orderedSelection: allowsMultiple,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  }).catch((error: unknown) => {
    throw /permission/i.test(String(error)) ? new PhotoAccessDeniedError(String(error)) : error;
  });
  return (assets ?? []).map(({ uri, fileName, mimeType }) =>
    createPickedFile(uri, fileName, mimeType),
  );
}

/** Resolves with no file when the user cancels. */
export async function pickDocuments(): Promise<PickedFile[]> {
  // The caller checks the size before it copies a file.
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
  return (assets ?? []).map(({ uri, name, mimeType }) => createPickedFile(uri, name, mimeType));
}
