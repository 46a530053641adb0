import {
  buildRecognitionResult,
  DAMAGED_IMAGE,
  listCacheFiles,
  queuePickedImage,
  setCameraPermission,
} from './support/media';
import TextRecognition from '@react-native-ml-kit/text-recognition';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { File } from 'expo-file-system';
import { AppState, Linking } from 'react-native';
import { getAttachmentFiles } from '../../app/features/attachments/attachmentFiles';
import { pressButton, renderApp } from './support/render-app';

const PAGE = { name: 'page.jpg', mimeType: 'image/jpeg' };
const SEED = {
  tabs: [{ name: 'Website', notes: [{ title: 'Plan', sections: ['Before [] after'] }] }],
};
const recognize = jest.mocked(TextRecognition.recognize);

/** Opens Scan Text with the cursor between the brackets. */
async function openScanText() {
  const app = await renderApp({ seed: SEED });
  await pressButton(/^Plan,/);
  const body = await screen.findByLabelText('Section text');
  fireEvent(body, 'focus');
  fireEvent(body, 'selectionChange', { nativeEvent: { selection: { start: 8, end: 8 } } });
  await pressButton('Scan Text');
  await screen.findByRole('button', { name: 'Choose image' });
  return app;
}

async function chooseImage(content?: string) {
  queuePickedImage({ ...PAGE, content });
  await pressButton('Choose image');
}

async function expectPreview(text: string) {
  expect((await screen.findByLabelText('Recognised text')).props.value).toBe(text);
}

async function expectBody(text: string) {
  await waitFor(() => expect(screen.getByLabelText('Section text')).toHaveDisplayValue(text));
  await waitFor(() => expect(listCacheFiles()).toEqual([]));
}

beforeEach(() => void recognize.mockResolvedValue(buildRecognitionResult(['Launch plan'])));

test('acceptance 5: a photographed page is previewed and inserted at the cursor', async () => {
  const { runtime } = await openScanText();
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
  await pressButton('Take photo');
  await screen.findByText(/Fill the frame/);
  await pressButton('Take photo');
  await expectPreview('Launch plan');
  await pressButton('Insert');

  await expectBody('Before [Launch plan] after');
  expect(await getAttachmentFiles(runtime).listFiles()).toEqual([]);
});

test('acceptance 6: an image without text shows "No text found" with Retry and Language', async () => {
  await openScanText();
  recognize.mockResolvedValue(buildRecognitionResult([]));
  await chooseImage();
  expect(await screen.findByText('No text found')).toBeOnTheScreen();
  await pressButton('Retry');
  expect(listCacheFiles()).toEqual([]);

  await chooseImage();
  await pressButton(/^Language: English/);
  recognize.mockResolvedValue(buildRecognitionResult(['会議 は 十時']));
  await pressButton('Japanese');
  await expectPreview('会議は十時');
  expect(recognize.mock.calls.map(([, script]) => script)).toEqual(['Latin', 'Latin', 'Japanese']);
});

test('regression 11: a sideways photo gives the same text as an upright one', async () => {
  await openScanText();
  let recognizedContent;
  recognize.mockImplementation(async (uri) => {
    recognizedContent = await new File(uri).text();
    return buildRecognitionResult(['First things first', 'Then the rest'], Math.PI / 2);
  });
  await chooseImage('pixels with EXIF orientation 6');

  await expectPreview('First things first\n\nThen the rest');
  expect(recognizedContent).toBe('upright jpeg of pixels with EXIF orientation 6');
});

test('regression 12: blocks that arrive bottom first are previewed in reading order', async () => {
  await openScanText();
  const { blocks } = buildRecognitionResult(['Top', 'Middle', 'Bottom']);
  recognize.mockResolvedValue({ text: 'Bottom\nMiddle\nTop', blocks: blocks.reverse() });
  await chooseImage();
  await expectPreview('Top\n\nMiddle\n\nBottom');
});

test('corrections survive a declined Close, and "Attach image too" keeps the image', async () => {
  await openScanText();
  await chooseImage();
  fireEvent.changeText(await screen.findByLabelText('Recognised text'), 'Lunch plan');
  await pressButton('Close');
  await pressButton('Keep editing');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Attach image too' }));
  await pressButton('Insert');

  await expectBody('Before [Lunch plan] after');
  expect(await screen.findByRole('button', { name: PAGE.name })).toBeOnTheScreen();
});

test('a refused camera leaves Choose image and a link to settings, and follows a change there', async () => {
  setCameraPermission('denied');
  await openScanText();
  expect(await screen.findByText(/Camera access is off/)).toBeOnTheScreen();

  setCameraPermission('denied', false);
  await pressButton('Take photo');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Choose image' })).toBeEnabled();
  await pressButton('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  setCameraPermission('granted');
  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener('active');
  });
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  expect(screen.queryByText(/Camera access is off/)).toBeNull();
});

test('a damaged image, a failure, Cancel and Close leave the note as it was and keep no image', async () => {
  await openScanText();
  await chooseImage(DAMAGED_IMAGE);
  expect(await screen.findByText('This image can’t be opened')).toBeOnTheScreen();
  expect(recognize).not.toHaveBeenCalled();
  await pressButton('Retry');

  recognize.mockRejectedValueOnce(new Error('Text recognition failed'));
  await chooseImage();
  expect(await screen.findByText('The scan didn’t finish')).toBeOnTheScreen();
  await pressButton('Retry');

  let finishRecognition;
  recognize.mockReturnValueOnce(new Promise((resolve) => (finishRecognition = resolve)));
  await chooseImage();
  expect(await screen.findByText('Reading text…')).toBeOnTheScreen();
  await pressButton('Cancel');
  await act(async () => finishRecognition(buildRecognitionResult(['Too late'])));
  expect(screen.queryByLabelText('Recognised text')).toBeNull();

  await chooseImage();
  await expectPreview('Launch plan');
  await pressButton('Close');
  await expectBody('Before [] after');
});
