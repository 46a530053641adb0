import {
  getArea,
  getBoundingBox,
  getCenterY,
  getCorners,
  getHeight,
  getUprightBox,
  getWidth,
} from '../geometry';
import type { Box } from '../types';
import type { Component } from './connectedComponents';
import { eraseComponent, findComponents, getFillRatio } from './connectedComponents';
import type { GrayImage } from './grayImage';
import { renderGrayImage } from './grayImage';
import { removeBackground } from './removeBackground';
import { measureText } from './textGeometry';

const MAX_ANALYSIS_PIXELS = 3e6;
const MAX_PAGE_PIXELS = 16e6;
/** Tesseract's coordinates are 16-bit integers. */
const MAX_PAGE_SIDE = 30_000;
/** Text outside this range of glyph heights, in pixels, is scaled to the target. */
const MIN_GLYPH_HEIGHT = 19;
const MAX_GLYPH_HEIGHT = 40;
const TARGET_GLYPH_HEIGHT = 26;
/** Scaling down stops before the smaller text of a page gets lower than this. */
const MIN_SMALL_GLYPH_HEIGHT = 16;

/** Upright black text on white, at the size that Tesseract reads best. */
export interface Page {
  image: GrayImage;
  glyphHeight: number;
  components: Box[];
  /** List bullets, which Tesseract misreads as letters. They are erased from `image`. */
  bullets: Box[];
}

function limitScale(scale: number, bounds: Box, maxPixelCount: number): number {
  const longSide = Math.max(getWidth(bounds), getHeight(bounds));
  return Math.min(scale, Math.sqrt(maxPixelCount / getArea(bounds)), MAX_PAGE_SIDE / longSide);
}

/** Matches page edges, table borders and rules. */
function isFrame(component: Component, glyphHeight: number): boolean {
  const [width, height] = [getWidth(component), getHeight(component)];
  if (height < glyphHeight / 2) return width > 8 * glyphHeight;
  return height > 3 * glyphHeight && (getFillRatio(component) < 0.15 || height > 12 * width);
}

/** Matches a solid dot with text to its right and none to its left. */
function isBullet(component: Component, glyphs: Box[], glyphHeight: number): boolean {
  const size = getHeight(component);
  const isDot =
    size > 0.22 * glyphHeight &&
    size < 0.7 * glyphHeight &&
    Math.abs(getWidth(component) - size) < 0.25 * size &&
    getFillRatio(component) > 0.7;
  if (!isDot) return false;
  const row = glyphs.filter(
    (glyph) =>
      glyph !== component &&
      Math.abs(getCenterY(glyph) - getCenterY(component)) < glyphHeight * 0.7,
  );
  const hasGlyphWithin = (start: number, end: number): boolean =>
    row.some(
      (glyph) =>
        glyph.right > component.left + start * glyphHeight &&
        glyph.left < component.right + end * glyphHeight,
    );
  return (
    !hasGlyphWithin(-2, 0.35) &&
    hasGlyphWithin(0, 3) &&
    row.every((glyph) => glyph.bottom > component.bottom + 1)
  );
}

function cleanPage(
  image: GrayImage,
  glyphHeight: number,
  components = findComponents(image),
): Page {
  const frames = new Set(components.filter((component) => isFrame(component, glyphHeight)));
  const glyphs = components.filter(
    (component) => getHeight(component) > glyphHeight / 2 && !frames.has(component),
  );
  const bullets = components.filter((component) => isBullet(component, glyphs, glyphHeight));
  const erased = new Set([...frames, ...bullets]);
  for (const component of erased) eraseComponent(image, component);
  return {
    image,
    glyphHeight,
    bullets,
    components: components.filter((component) => !erased.has(component)),
  };
}

/** Yields `bitmap` as a page in each plausible orientation, the most likely one first. */
export function* preparePages(bitmap: ImageBitmap): Generator<Page> {
  const fullBounds = { left: 0, top: 0, right: bitmap.width, bottom: bitmap.height };
  const analysisScale = limitScale(1, fullBounds, MAX_ANALYSIS_PIXELS);
  const overview = removeBackground(
    renderGrayImage(bitmap, { angle: 0, bounds: fullBounds, scale: analysisScale }),
  );
  const components = findComponents(overview);
  const text = measureText(components);
  if (!text) return;

  const glyphHeight = text.glyphHeight / analysisScale;
  const isReadableSize =
    text.glyphHeight >= MIN_GLYPH_HEIGHT && text.glyphHeight <= MAX_GLYPH_HEIGHT;
  const targetScale = Math.max(
    TARGET_GLYPH_HEIGHT / glyphHeight,
    analysisScale * Math.min(1, MIN_SMALL_GLYPH_HEIGHT / text.smallGlyphHeight),
  );
  for (const angle of new Set([text.angle, text.angle + Math.PI, 0])) {
    if (angle === 0 && isReadableSize) {
      yield cleanPage(overview, text.glyphHeight, components);
      continue;
    }
    const imageBounds = getUprightBox(getCorners(fullBounds), angle);
    const textBounds = getBoundingBox(
      text.glyphs.map((glyph) => getUprightBox(getCorners(glyph), angle)),
    );
    const margin = 3 * glyphHeight;
    const bounds = {
      left: Math.max(imageBounds.left, textBounds.left / analysisScale - margin),
      top: Math.max(imageBounds.top, textBounds.top / analysisScale - margin),
      right: Math.min(imageBounds.right, textBounds.right / analysisScale + margin),
      bottom: Math.min(imageBounds.bottom, textBounds.bottom / analysisScale + margin),
    };
    const scale = limitScale(targetScale, bounds, MAX_PAGE_PIXELS);
    const image = removeBackground(renderGrayImage(bitmap, { angle, bounds, scale }));
    yield cleanPage(image, glyphHeight * scale);
  }
}
