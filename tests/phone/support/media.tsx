import type { TextBlock } from '@react-native-ml-kit/text-recognition';
import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { randomUUID } from 'node:crypto';
import { Image } from 'react-native';

// Import this module before the app. It replaces the camera, pickers, image codecs and ML Kit with
// mocks of their documented shapes, over expo-file-system's in-memory file system.

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('@react-native-ml-kit/text-recognition', () => ({
  ...jest.requireActual('@react-native-ml-kit/text-recognition'),
  __esModule: true,
  default: { recognize: jest.fn() },
}));
jest.mock('expo-camera', () => {
  class CameraView extends jest.requireActual('react').Component {
    componentDidMount = () => this.props.onCameraReady();
    takePictureAsync = async () => mockTakePicture();
    render = () => null;
  }
  return {
    CameraView,
    Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
  };
});

/** The content of a file that the mocked codecs cannot decode. */
export const DAMAGED_IMAGE = 'damaged';

interface FileOptions {
  name: string;
  mimeType: string;
  content?: string | Uint8Array;
}

export function writeCacheFile(directoryName: string, content: string | Uint8Array = 'pixels') {
  const file = new File(Paths.cache, directoryName, randomUUID());
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

export function listCacheFiles(directory = Paths.cache): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listCacheFiles(entry) : entry.uri));
}

function mockTakePicture() {
  return { uri: writeCacheFile('Camera').uri, width: 3024, height: 4032, format: 'jpg' };
}

export function setCameraPermission(status: 'granted' | 'denied', canAskAgain = true) {
  const response = { status, canAskAgain, granted: status === 'granted', expires: 'never' };
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(response);
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response);
}

export function queuePickedImage({ name, mimeType, content }: FileOptions) {
  jest.mocked(launchImageLibraryAsync).mockImplementationOnce(async () => {
    const { uri, size } = writeCacheFile('ImagePicker', content);
    const asset = { uri, width: 3024, height: 4032, fileName: name, fileSize: size, mimeType };
    return { canceled: false, assets: [asset] };
  });
}

export function queuePickedDocuments(...documents: FileOptions[]) {
  jest.mocked(getDocumentAsync).mockImplementationOnce(async () => ({
    canceled: false,
    assets: documents.map(({ name, mimeType, content }) => ({
      uri: writeCacheFile('Inbox', content).uri,
      name,
      mimeType,
      lastModified: 0,
    })),
  }));
}

/** Builds ML Kit's result with one block per text, from the top down, on a page turned by `angle`. */
export function buildRecognitionResult(texts: string[], angle = 0) {
  function buildGeometry(left: number, top: number, width: number) {
    const cornerPoints = [
      [left, top],
      [left + width, top],
      [left + width, top + 40],
      [left, top + 40],
    ].map(([x, y]) => ({
      x: Math.round(2000 + x * Math.cos(angle) - y * Math.sin(angle)),
      y: Math.round(2000 + x * Math.sin(angle) + y * Math.cos(angle)),
    }));
    return { cornerPoints };
  }
  const recognizedLanguages = [{ languageCode: 'en' }];
  const blocks: TextBlock[] = texts.map((text, index) => {
    const geometry = buildGeometry(0, index * 150, text.length * 18);
    const elements = [...text.matchAll(/\S+/g)].map((word) => ({
      text: word[0],
      ...buildGeometry(word.index * 18, index * 150, word[0].length * 18 + 8),
    }));
    return {
      text,
      ...geometry,
      recognizedLanguages,
      lines: [{ text, ...geometry, elements, recognizedLanguages }],
    };
  });
  return { text: texts.join('\n'), blocks };
}

beforeEach(() => {
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
  setCameraPermission('granted');
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  const isDamaged = (uri: string) => new File(uri).textSync() === DAMAGED_IMAGE;
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation((uri, onSuccess, onFailure) =>
      isDamaged(uri) ? onFailure(new Error('Failed to get the size')) : onSuccess(3024, 4032),
    );
  jest.mocked(ImageManipulator.manipulate).mockImplementation((uri) => ({
    release: jest.fn(),
    async renderAsync() {
      if (isDamaged(uri)) throw new Error('Could not load the image');
      const source = new File(uri).textSync();
      return {
        release: jest.fn(),
        saveAsync: async ({ format }) => ({
          uri: writeCacheFile('ImageManipulator', `upright ${format} of ${source}`).uri,
          width: 3024,
          height: 4032,
        }),
      };
    },
  }));
});
