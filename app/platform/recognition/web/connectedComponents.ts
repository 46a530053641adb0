import { getArea } from '../geometry';
import type { Box } from '../types';
import type { GrayImage } from './grayImage';

const FOREGROUND_THRESHOLD = 140;

export interface Component extends Box {
  pixelIndices: Int32Array;
}

export const getFillRatio = (component: Component): number =>
  component.pixelIndices.length / getArea(component);

/** Returns the 8-connected regions of dark pixels. */
export function findComponents({ width, height, pixels }: GrayImage): Component[] {
  const components: Component[] = [];
  const unvisited = pixels.slice();
  const queue = new Int32Array(pixels.length);
  let queueEnd = 0;
  for (let seed = 0; seed < unvisited.length; seed += 1) {
    if (unvisited[seed]! >= FOREGROUND_THRESHOLD) continue;
    const queueStart = queueEnd;
    const box = { left: width, top: height, right: 0, bottom: 0 };
    queue[queueEnd++] = seed;
    unvisited[seed] = 255;
    for (let cursor = queueStart; cursor < queueEnd; cursor += 1) {
      const x = queue[cursor]! % width;
      const y = (queue[cursor]! - x) / width;
      box.left = Math.min(box.left, x);
      box.top = Math.min(box.top, y);
      box.right = Math.max(box.right, x + 1);
      box.bottom = Math.max(box.bottom, y + 1);
      for (let row = Math.max(0, y - 1); row <= Math.min(height - 1, y + 1); row += 1) {
        for (let column = Math.max(0, x - 1); column <= Math.min(width - 1, x + 1); column += 1) {
          const neighbor = row * width + column;
          if (unvisited[neighbor]! >= FOREGROUND_THRESHOLD) continue;
          unvisited[neighbor] = 255;
          queue[queueEnd++] = neighbor;
        }
      }
    }
    components.push({ ...box, pixelIndices: queue.subarray(queueStart, queueEnd) });
  }
  return components;
}

/** Paints `component` and its anti-aliased fringe white. */
export function eraseComponent({ width, pixels }: GrayImage, component: Component): void {
  for (const index of component.pixelIndices) {
    for (let center = index - width; center <= index + width; center += width) {
      pixels[center - 1] = pixels[center] = pixels[center + 1] = 255;
    }
  }
}
