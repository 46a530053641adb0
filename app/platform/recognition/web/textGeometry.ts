import {
  getCenterX,
  getCenterY,
  getGap,
  getHeight,
  getMedian,
  getQuantile,
  getWidth,
} from '../geometry';
import type { Box } from '../types';

const DEGREE = Math.PI / 180;
const MIN_GLYPH_SIZE = 5;
/** With fewer glyphs the direction of the lines cannot be measured. */
const MIN_GLYPH_COUNT = 10;
const MAX_SAMPLE_COUNT = 300;

export interface TextGeometry {
  /** The components that stand in a row with others of their size. */
  glyphs: Box[];
  /** The height of a capital letter, roughly. */
  glyphHeight: number;
  /** The height of a lowercase letter of the smaller text, where sizes are mixed. */
  smallGlyphHeight: number;
  /** The most likely reading direction in radians; the opposite one is the next most likely. */
  angle: number;
}

const getSize = (box: Box): number => Math.max(getWidth(box), getHeight(box));

function takeSample<T>(items: T[], maxCount: number): T[] {
  const stride = Math.ceil(items.length / maxCount);
  return items.filter((_, index) => index % stride === 0);
}

/** Returns the nearest box of a similar size that is as close as the next letter of a word. */
export function findNeighbor(box: Box, candidates: Box[]): Box | undefined {
  const size = getSize(box);
  let neighbor: Box | undefined;
  let minGap = 0.7 * size;
  for (const other of candidates) {
    const gap = getGap(box, other);
    if (gap < minGap && other !== box && getSize(other) > size / 2 && getSize(other) < size * 2) {
      minGap = gap;
      neighbor = other;
    }
  }
  return neighbor;
}

/** Measures how tightly `offsets` cluster: the sum of squares of their interpolated histogram. */
function scoreAlignment(offsets: number[], binSize: number): number {
  const minOffset = Math.min(...offsets);
  const bins = new Float64Array(Math.floor((Math.max(...offsets) - minOffset) / binSize) + 3);
  for (const offset of offsets) {
    const position = (offset - minOffset) / binSize;
    const index = Math.floor(position);
    bins[index]! += 1 - (position - index);
    bins[index + 1]! += 1;
    bins[index + 2]! += position - index;
  }
  return bins.reduce((sum, count) => sum + count * count, 0);
}

/** Returns the angle near `initialAngle` along which the glyphs form the sharpest lines. */
function refineAngle(glyphs: Box[], glyphHeight: number, initialAngle: number): number {
  function scoreAngle(angle: number): number {
    const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];
    const offsets = glyphs.map((glyph) => getCenterY(glyph) * cosine - getCenterX(glyph) * sine);
    return scoreAlignment(offsets, glyphHeight / 4);
  }
  // A screenshot is exactly level, so another angle has to be clearly better.
  const levelAngle = Math.round(initialAngle / (90 * DEGREE)) * 90 * DEGREE;
  let best = { angle: initialAngle, score: 0 };
  for (const step of [DEGREE, DEGREE / 10]) {
    const center = best.angle;
    for (let angle = center - 15 * step; angle <= center + 15 * step; angle += step) {
      const score = scoreAngle(angle);
      if (score > best.score) best = { angle, score };
    }
  }
  return best.score > 1.05 * scoreAngle(levelAngle) ? best.angle : levelAngle;
}

/** In a sideways line, the side on which the glyphs align best is the baseline. */
function isBaselineOnLeft(glyphs: Box[], glyphHeight: number, angle: number): boolean {
  const scoreSide = (side: 'left' | 'right'): number =>
    scoreAlignment(
      glyphs.map((glyph) => glyph[side] - getCenterY(glyph) / Math.tan(angle)),
      glyphHeight / 10,
    );
  return scoreSide('left') > scoreSide('right');
}

/** Estimates the size and direction of the text from the boxes of its connected components. */
export function measureText(components: Box[]): TextGeometry | null {
  const candidates = components.filter((box) => getSize(box) >= MIN_GLYPH_SIZE);
  if (candidates.length === 0) return null;

  // Directions are averaged as doubled angles, so that opposite ones reinforce each other.
  const letters: Box[] = [];
  let [sineSum, cosineSum] = [0, 0];
  for (const box of takeSample(candidates, MAX_SAMPLE_COUNT)) {
    const neighbor = findNeighbor(box, candidates);
    if (!neighbor) continue;
    const direction = Math.atan2(
      getCenterY(neighbor) - getCenterY(box),
      getCenterX(neighbor) - getCenterX(box),
    );
    sineSum += Math.sin(2 * direction);
    cosineSum += Math.cos(2 * direction);
    letters.push(box);
  }
  if (letters.length < MIN_GLYPH_COUNT) {
    const glyphHeight = getMedian((letters.length > 0 ? letters : candidates).map(getHeight));
    return { glyphs: candidates, glyphHeight, smallGlyphHeight: glyphHeight, angle: 0 };
  }

  const isSideways = cosineSum < 0;
  const heights = letters.map(isSideways ? getWidth : getHeight);
  const glyphHeight = getQuantile(heights, 0.8);
  const smallGlyphHeight = getQuantile(heights, 0.2);
  const glyphs = candidates.filter(
    (box) => getSize(box) > 0.7 * smallGlyphHeight && getSize(box) < 10 * glyphHeight,
  );
  const sample = takeSample(glyphs, MAX_SAMPLE_COUNT * 5);
  const angle = refineAngle(sample, glyphHeight, Math.atan2(sineSum, cosineSum) / 2);
  const isReversed = isSideways && isBaselineOnLeft(sample, glyphHeight, angle) !== angle > 0;
  return { glyphs, glyphHeight, smallGlyphHeight, angle: isReversed ? angle + Math.PI : angle };
}
