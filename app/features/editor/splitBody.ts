import { MAX_BODY_LENGTH } from '../../../contract/limits';
import { countCharacters, truncateText } from '../../../contract/text';
import { SECTION_SEPARATOR } from '../prompt/promptText';

export interface BodySplit {
  parts: string[];
  /** `parts.join(separator)` is the original body. */
  separator: string;
}

export function exceedsLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return false;
  return text.length > 2 * maxLength || countCharacters(text) > maxLength;
}

/**
 * Splits `body` into parts of at most `maxLength` characters whose prompt text equals that of
 * `body`. Returns null when its blank lines do not permit that.
 */
export function splitAtBlankLines(body: string, maxLength = MAX_BODY_LENGTH): BodySplit | null {
  const parts: string[] = [];
  let rest = body;
  while (exceedsLength(rest, maxLength)) {
    let index = rest.lastIndexOf(SECTION_SEPARATOR, truncateText(rest, maxLength).length);
    // Copy trims the end of a section, so a part must not end in whitespace.
    while (index > 0 && rest.charAt(index - 1).trim() === '') {
      index = rest.lastIndexOf(SECTION_SEPARATOR, index - 1);
    }
    if (index <= 0) return null;
    parts.push(rest.slice(0, index));
    rest = rest.slice(index + SECTION_SEPARATOR.length);
  }
  return { parts: [...parts, rest], separator: SECTION_SEPARATOR };
}

/** Splits after line ends. A line over `maxLength` is split after a space, else between graphemes. */
export function splitAtLineEnds(body: string, maxLength = MAX_BODY_LENGTH): BodySplit {
  const parts: string[] = [];
  let rest = body;
  while (exceedsLength(rest, maxLength)) {
    const prefix = truncateText(rest, maxLength);
    const length = prefix.lastIndexOf('\n') + 1 || prefix.lastIndexOf(' ') + 1 || prefix.length;
    parts.push(rest.slice(0, length));
    rest = rest.slice(length);
  }
  return { parts: [...parts, rest], separator: '' };
}
