import TextRecognition, {
  TextRecognitionScript,
  type TextElement,
  type TextLine,
} from '@react-native-ml-kit/text-recognition';
import { convertToJpeg } from '../files/convertToJpeg';
import { getCorners, getUprightBox, type Point } from './geometry';
import {
  rethrowAs,
  type RecognitionLanguage,
  type RecognizedLine,
  type TextRecognizer,
} from './types';

const SCRIPT_BY_LANGUAGE: Partial<Record<RecognitionLanguage, TextRecognitionScript>> = {
  latin: TextRecognitionScript.LATIN,
  zh: TextRecognitionScript.CHINESE,
  devanagari: TextRecognitionScript.DEVANAGARI,
  ja: TextRecognitionScript.JAPANESE,
  ko: TextRecognitionScript.KOREAN,
};

/** Corner points run clockwise from the text's own top left. Android can omit them. */
function getCornerPoints({
  cornerPoints,
  frame,
}: TextElement): readonly [Point, Point, Point, Point] {
  const { left = 0, top = 0, width = 0, height = 0 } = frame ?? {};
  return cornerPoints ?? getCorners({ left, top, right: left + width, bottom: top + height });
}

/** Measures the lines along their mean direction, which undoes the tilt or turn of the page. */
function convertLines(lines: TextLine[]): RecognizedLine[] {
  const direction = lines
    .map(getCornerPoints)
    .reduce((sum, [start, end]) => ({ x: sum.x + end.x - start.x, y: sum.y + end.y - start.y }), {
      x: 0,
      y: 0,
    });
  const angle = Math.atan2(direction.y, direction.x);
  return lines.map((line) => {
    const corners = getCornerPoints(line);
    const { left, top, right, bottom } = getUprightBox(corners, angle);
    // Perspective slants a line against the mean direction, which makes its bounds too high.
    const height = Math.hypot(corners[3].x - corners[0].x, corners[3].y - corners[0].y);
    return {
      left,
      right,
      top: (top + bottom - height) / 2,
      bottom: (top + bottom + height) / 2,
      words: (line.elements.length > 0 ? line.elements : [line]).map((element) => ({
        text: element.text,
        ...getUprightBox(getCornerPoints(element), angle),
      })),
    };
  });
}

/** ML Kit on the device. Its models ship with the app, and a call cannot be interrupted. */
export const textRecognizer: TextRecognizer = {
  languages: Object.keys(SCRIPT_BY_LANGUAGE) as [RecognitionLanguage, ...RecognitionLanguage[]],
  preloadLanguage: () => undefined,
  releaseEngine: () => undefined,
  async recognizeLines(image, { language }) {
    // The iOS module passes an undecodable file to ML Kit as a nil image, without a check.
    const uprightImage = await convertToJpeg(image).catch(rethrowAs('unreadableImage'));
    const { blocks } = await TextRecognition.recognize(
      uprightImage.uri,
      SCRIPT_BY_LANGUAGE[language],
    ).finally(uprightImage.release);
    return convertLines(blocks.flatMap((block) => block.lines));
  },
};
