import { getHeight, getMedian, getWidth } from '../geometry';
import { CELL_SHIFT, filterSquare, sampleCells } from './cellGrid';
import { findComponents, getFillRatio, type Component } from './connectedComponents';
import { estimateBackground } from './estimateBackground';
import { createGrayImage, type GrayImage } from './grayImage';
import { findNeighbor } from './textGeometry';

/** These three lengths count cells. */
const POLARITY_RADIUS = 6;
const CONTRAST_RADIUS = 5;
const MIN_LARGE_LETTER_HEIGHT = 10;
/** In text, the deviations against the polarity have at most this share of the energy. */
const MAX_OPPOSITE_RATIO = 0.2;
/** Differences under half of this many gray levels never become foreground. */
const MIN_CONTRAST = 48;

/**
 * Returns 1 for cells of light text and -1 for cells of dark text. Texture, such as a carpet under
 * the page, deviates from its median in both directions at once, and gets 0.
 */
function findPolarities(
  lightEnergies: Int32Array,
  darkEnergies: Int32Array,
  width: number,
): Int32Array {
  const sumNearby = (values: Int32Array): Int32Array =>
    filterSquare(values, width, POLARITY_RADIUS, 'sum');
  const [light, dark] = [sumNearby(lightEnergies), sumNearby(darkEnergies)];
  const textureScores = sumNearby(
    light.map(
      (energy, cell) =>
        (Math.min(energy, dark[cell]!) - MAX_OPPOSITE_RATIO * Math.max(energy, dark[cell]!)) / 16,
    ),
  );
  return light.map((energy, cell) =>
    textureScores[cell]! > 0 ? 0 : energy > dark[cell]! ? 1 : -1,
  );
}

function subtractBackground(
  { width, height, pixels }: GrayImage,
  background: GrayImage,
): GrayImage {
  // On the border between two backgrounds, every level between them is background.
  const lowerBounds = filterSquare(background.pixels, background.width, 1, 'min');
  const upperBounds = filterSquare(background.pixels, background.width, 1, 'max');

  const differences = new Int16Array(pixels.length);
  const lightEnergies = new Int32Array(background.pixels.length);
  const darkEnergies = new Int32Array(background.pixels.length);
  const peaks = new Uint8Array(background.pixels.length);
  for (let y = 0, index = 0; y < height; y += 1) {
    const cellOffset = (y >> CELL_SHIFT) * background.width;
    for (let x = 0; x < width; x += 1, index += 1) {
      const cell = cellOffset + (x >> CELL_SHIFT);
      const level = pixels[index]!;
      const difference = level - Math.min(upperBounds[cell]!, Math.max(lowerBounds[cell]!, level));
      if (difference === 0) continue;
      differences[index] = difference;
      (difference > 0 ? lightEnergies : darkEnergies)[cell]! += difference * difference;
      peaks[cell] = Math.max(peaks[cell]!, Math.abs(difference));
    }
  }

  const polarities = findPolarities(lightEnergies, darkEnergies, background.width);
  const contrasts = filterSquare(peaks, background.width, CONTRAST_RADIUS, 'max');
  const noiseLevel = Math.min(
    MIN_CONTRAST / 2,
    getMedian(peaks.filter((_, cell) => cell % 17 === 0)),
  );
  const result = createGrayImage(width, height);
  for (let y = 0, index = 0; y < height; y += 1) {
    const cellOffset = (y >> CELL_SHIFT) * background.width;
    for (let x = 0; x < width; x += 1, index += 1) {
      const cell = cellOffset + (x >> CELL_SHIFT);
      const strength = polarities[cell]! * differences[index]! - noiseLevel;
      result.pixels[index] =
        strength > 0
          ? 255 - (255 * strength) / Math.max(MIN_CONTRAST, contrasts[cell]! - noiseLevel)
          : 255;
    }
  }
  return result;
}

/** A frame is emptier than a letter, and a button is fuller than any but a narrow letter. */
function isLargeLetter(component: Component): boolean {
  const fillRatio = getFillRatio(component);
  const isNarrow = getWidth(component) < getHeight(component) / 2;
  return (
    getHeight(component) >= MIN_LARGE_LETTER_HEIGHT &&
    fillRatio > 0.2 &&
    (fillRatio < 0.78 || isNarrow)
  );
}

/** The strokes of a headline are wide enough to pass for background, except at a coarser scale. */
function findBackground(image: GrayImage): GrayImage {
  const cells = sampleCells(image);
  const background = estimateBackground(cells);
  if (Math.min(cells.width, cells.height) <= MIN_LARGE_LETTER_HEIGHT) return background;

  const coarse = findBackground(cells);
  const letters = findComponents(subtractBackground(cells, coarse)).filter(isLargeLetter);
  for (const letter of letters.filter((candidate) => findNeighbor(candidate, letters))) {
    const margin = Math.ceil(getHeight(letter) / 5);
    const [left, right] = [
      Math.max(0, letter.left - margin),
      Math.min(cells.width, letter.right + margin),
    ];
    const [top, bottom] = [
      Math.max(0, letter.top - margin),
      Math.min(cells.height, letter.bottom + margin),
    ];
    for (let y = top; y < bottom; y += 1) {
      const coarseOffset = (y >> CELL_SHIFT) * coarse.width;
      for (let x = left; x < right; x += 1) {
        background.pixels[y * cells.width + x] = coarse.pixels[coarseOffset + (x >> CELL_SHIFT)]!;
      }
    }
  }
  return background;
}

/**
 * Returns black text on white, whatever the lighting and the colours of `image`. Light and dark
 * text can share one image, since the polarity is decided locally.
 */
export function removeBackground(image: GrayImage): GrayImage {
  return subtractBackground(image, findBackground(image));
}
