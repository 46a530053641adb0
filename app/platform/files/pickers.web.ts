import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './types';
import { wrapBrowserFile } from './web/blobHandle';

async function pickFiles(type: string, multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type, multiple, base64: false });
  return (assets ?? []).flatMap(({ uri, file }) => {
    URL.revokeObjectURL(uri);
    return file ? wrapBrowserFile(file) : [];
  });
}

export function pickImages({ allowsMultiple }: { allowsMultiple: boolean }): Promise<PickedFile[]> {
  return pickFiles('image/*', allowsMultiple);
}

export function pickDocuments(): Promise<PickedFile[]> {
  return pickFiles('*/*', true);
}
