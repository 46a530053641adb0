/** A textarea's value has LF wherever its text has CRLF or CR. */
export function normalizeLineEndings(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/** Converts an offset in `text` to one in the value of a textarea that shows it. */
export function convertToValueOffset(text: string, textOffset: number): number {
  return normalizeLineEndings(text.slice(0, textOffset)).length;
}

export function convertToTextOffset(text: string, valueOffset: number): number {
  let textOffset = valueOffset;
  for (const { index } of text.matchAll(/\r\n/g)) {
    if (index >= textOffset) break;
    textOffset += 1;
  }
  return textOffset;
}
