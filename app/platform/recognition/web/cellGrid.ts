import { createGrayImage, type GrayImage } from './grayImage';

/** Background, polarity and contrast are estimated per cell of 4 x 4 pixels. */
export const CELL_SHIFT = 2;
const CELL_SIZE = 1 << CELL_SHIFT;

/** Returns one pixel of each cell. */
export function sampleCells({ width, height, pixels }: GrayImage): GrayImage {
  const cells = createGrayImage(Math.ceil(width / CELL_SIZE), Math.ceil(height / CELL_SIZE));
  for (let row = 0; row < cells.height; row += 1) {
    const offset = Math.min(height - 1, row * CELL_SIZE + 1) * width;
    for (let column = 0; column < cells.width; column += 1) {
      cells.pixels[row * cells.width + column] =
        pixels[offset + Math.min(width - 1, column * CELL_SIZE + 1)]!;
    }
  }
  return cells;
}

/** Replaces each value by `combine` folded over the square of `radius` around it. */
export function filterSquare(
  values: ArrayLike<number>,
  width: number,
  radius: number,
  combine: 'max' | 'min' | 'sum',
): Int32Array {
  function filterAxis(input: Int32Array, stride: number): Int32Array {
    const output = input.slice();
    const rowLength = stride === 1 ? width : input.length;
    for (let start = 0; start < input.length; start += rowLength) {
      for (let shift = -radius * stride; shift <= radius * stride; shift += stride) {
        const end = shift === 0 ? start : start + rowLength - Math.max(0, shift);
        for (let index = start + Math.max(0, -shift); index < end; index += 1) {
          const value = input[index + shift]!;
          if (combine === 'sum') output[index]! += value;
          else if (value > output[index]! === (combine === 'max')) output[index] = value;
        }
      }
    }
    return output;
  }
  return filterAxis(filterAxis(new Int32Array(values), 1), width);
}
