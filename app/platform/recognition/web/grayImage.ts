import { getHeight, getWidth } from '../geometry';
import type { Box } from '../types';

export interface GrayImage {
  width: number;
  height: number;
  /** Row-major; 0 is black. */
  pixels: Uint8Array;
}

export interface Viewport {
  /** The direction of the text lines in the bitmap, in radians. */
  angle: number;
  /** The area to render, in bitmap pixels, in the frame whose x axis runs along `angle`. */
  bounds: Box;
  scale: number;
}

export function createGrayImage(width: number, height: number): GrayImage {
  return { width, height, pixels: new Uint8Array(width * height) };
}

export function renderGrayImage(bitmap: ImageBitmap, viewport: Viewport): GrayImage {
  const { angle, bounds, scale } = viewport;
  const image = createGrayImage(
    Math.ceil(getWidth(bounds) * scale),
    Math.ceil(getHeight(bounds) * scale),
  );
  const { width, height, pixels } = image;
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No 2D context for a canvas of ${width}x${height}`);
  // Mid-gray shows both black and white text of a transparent image.
  context.fillStyle = '#a0a0a0';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.scale(scale, scale);
  context.translate(-Math.round(bounds.left), -Math.round(bounds.top));
  context.rotate(-angle);
  context.drawImage(bitmap, 0, 0);

  const rgba = context.getImageData(0, 0, width, height).data;
  for (let index = 0, offset = 0; index < pixels.length; index += 1, offset += 4) {
    pixels[index] = (rgba[offset]! * 77 + rgba[offset + 1]! * 150 + rgba[offset + 2]! * 29) >> 8;
  }
  return image;
}

/** Encodes `image` with a white border of `margin` pixels as PGM, which needs no compression. */
export function encodePgm({ width, height, pixels }: GrayImage, margin: number): Blob {
  const paddedWidth = width + 2 * margin;
  const paddedHeight = height + 2 * margin;
  const padded = new Uint8Array(paddedWidth * paddedHeight).fill(255);
  for (let y = 0; y < height; y += 1) {
    padded.set(pixels.subarray(y * width, (y + 1) * width), (y + margin) * paddedWidth + margin);
  }
  return new Blob([`P5\n${paddedWidth} ${paddedHeight}\n255\n`, padded]);
}
