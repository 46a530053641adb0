import type { Line, Word } from 'tesseract.js';
import { PSM } from 'tesseract.js';

import { getCenterX, getCenterY, getHeight } from '../geometry';
import type { Box, RecognizedLine } from '../types';
import { encodePgm } from './grayImage';
import type { Page } from './preparePage';
import { getConfidence, MIN_CODE_CONFIDENCE, removeNoise, type ScoredLine } from './scoredLines';
import type { Strip } from './splitPage';
import { splitPage } from './splitPage';
import type { Engine } from './tesseractPool';

/** Tesseract misses text that touches the border of the image. */
const STRIP_MARGIN = 16;

export interface PageReading {
  lines: RecognizedLine[];
  confidence: number;
}

function convertLine({ words, bbox, baseline, rowAttributes }: Line, stripTop: number): ScoredLine {
  // Unlike `bbox`, the row's metrics do not depend on which letters the line happens to have.
  const baselineY = (baseline.y0 + baseline.y1) / 2;
  const { rowHeight } = rowAttributes;
  // A sans-serif "I" is read as "|", but a real "|" reaches below the baseline.
  function correctText({ text, bbox: { y0, y1 } }: Word): string {
    const isOnBaseline = y1 < Math.max(baseline.y0, baseline.y1) + rowHeight / 10;
    return isOnBaseline && y1 - y0 < rowHeight ? text.replace(/^\|/, 'I') : text;
  }
  return {
    words: words
      .filter((word) => word.text.trim() !== '')
      .map((word) => ({
        text: correctText(word),
        left: word.bbox.x0 - STRIP_MARGIN,
        right: word.bbox.x1 - STRIP_MARGIN,
        confidence: word.confidence,
      })),
    left: bbox.x0 - STRIP_MARGIN,
    right: bbox.x1 - STRIP_MARGIN,
    top: stripTop - STRIP_MARGIN + baselineY - 0.78 * rowHeight,
    bottom: stripTop - STRIP_MARGIN + baselineY + 0.22 * rowHeight,
  };
}

function containsCenter(outer: Box, inner: Box): boolean {
  const [x, y] = [getCenterX(inner), getCenterY(inner)];
  return x >= outer.left && x <= outer.right && y >= outer.top && y <= outer.bottom;
}

function eraseLine({ image, top }: Strip, line: Box): void {
  for (let y = Math.max(0, Math.floor(line.top - top) - 2); y < line.bottom - top + 2; y += 1) {
    const rowOffset = y * image.width;
    image.pixels.fill(255, rowOffset + Math.max(0, line.left - 2), rowOffset + line.right + 2);
  }
}

async function readStrip(
  engine: Engine,
  page: Page,
  strip: Strip,
  onProgress: (fraction: number) => void,
): Promise<ScoredLine[]> {
  const readLines = async (mode: PSM, listener?: typeof onProgress): Promise<ScoredLine[]> =>
    (await engine(encodePgm(strip.image, STRIP_MARGIN), mode, listener)).map((line) =>
      convertLine(line, strip.top),
    );
  const lines = await readLines(PSM.AUTO, onProgress);

  // Layout analysis discards short lines, such as a lone brace, so what is left is read without it.
  const hasUnreadGlyph = page.components.some(
    (component) =>
      component.top >= strip.top &&
      component.top < strip.top + strip.image.height &&
      getHeight(component) > page.glyphHeight / 2 &&
      !lines.some((line) => containsCenter(line, component)),
  );
  if (!hasUnreadGlyph) return lines;
  for (const line of lines) eraseLine(strip, line);
  const shortLines = await readLines(PSM.SINGLE_BLOCK);
  return [...lines, ...shortLines.filter((line) => getConfidence([line]) >= MIN_CODE_CONFIDENCE)];
}

function prependBullet(line: RecognizedLine, { bullets, glyphHeight }: Page): RecognizedLine {
  const indent = { ...line, left: line.left - 4 * glyphHeight, right: line.left };
  const bullet = bullets.find((candidate) => containsCenter(indent, candidate));
  if (!bullet) return line;
  const { left, right } = bullet;
  return { ...line, left, words: [{ text: '•', left, right }, ...line.words] };
}

/** Reads one strip of `page` per engine, in parallel. Modifies `page.image`. */
export async function readPage(
  engines: Engine[],
  page: Page,
  onProgress: (fraction: number) => void,
): Promise<PageReading> {
  const strips = splitPage(page, engines.length);
  const fractions = strips.map(() => 0);
  const linesByStrip = await Promise.all(
    strips.map((strip, index) =>
      readStrip(engines[index]!, page, strip, (fraction) => {
        fractions[index] = fraction;
        onProgress(fractions.reduce((sum, value) => sum + value) / strips.length);
      }),
    ),
  );
  const lines = removeNoise(linesByStrip.flat(), page.glyphHeight);
  return {
    lines: lines.map((line) => prependBullet(line, page)),
    confidence: getConfidence(lines),
  };
}
