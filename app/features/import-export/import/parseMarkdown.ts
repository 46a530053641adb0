import { MAX_HEADING_LENGTH } from '../../../../contract/limits';
import { exceedsLength } from '../../editor/splitBody';
import type { SectionText } from '../../prompt/promptText';

/** A fence can be indented, or start a list item. */
const FENCE = /^[ \t]*(?:(?:[-*+]|\d+[.)]) +)?(`{3,}|~{3,})([^]*)$/;
/** Text from a web page can have a no-break space after the marker. */
const ATX_MARKER = /^ {0,3}#{1,6}[ \t\u00A0]/;
const ATX_CLOSING_SEQUENCE = /[ \t]#+$/;
const SETEXT_UNDERLINE = /^ {0,3}(={3,}|-{3,})[ \t]*$/;
/** Not the start of indented code, a list, a quote, a table, a tag, a rule or an ATX heading. */
const PARAGRAPH_START = /^ {0,3}(?![-*+] |\d+[.)] |[-=*_]{3})[^\s>|<#]/;

/** Returns the fence that is open after `line`, or null. */
function trackFence(openFence: string | null, line: string): string | null {
  const [, fence, info = ''] = FENCE.exec(line) ?? [];
  if (!fence) return openFence;
  if (openFence) return line.trim() === fence && fence.startsWith(openFence) ? null : openFence;
  const isInlineCode = fence.startsWith('`') && info.includes('`');
  return isInlineCode ? null : fence;
}

/** Returns the heading that starts at `lines[index]`, with the number of lines that it takes. */
function matchHeading(
  lines: string[],
  index: number,
): { heading: string; lineCount: number } | null {
  const line = lines[index] ?? '';
  if (ATX_MARKER.test(line)) {
    const heading = line.replace(ATX_MARKER, ' ').trimEnd().replace(ATX_CLOSING_SEQUENCE, '');
    return { heading: heading.trim(), lineCount: 1 };
  }
  const isUnderlinedLine =
    SETEXT_UNDERLINE.test(lines[index + 1] ?? '') &&
    PARAGRAPH_START.test(line) &&
    !lines[index - 1]?.trim();
  return isUnderlinedLine ? { heading: line.trim(), lineCount: 2 } : null;
}

/**
 * Splits `text` at each heading outside a code fence. The first section holds the text above the
 * first heading. A heading that is blank or too long for a section stays in the body.
 */
export function parseMarkdown(text: string): SectionText[] {
  const lines = text.split('\n');
  const sections: SectionText[] = [];
  let heading = '';
  let bodyIndex = 0;
  let openFence: string | null = null;
  lines.forEach((line, index) => {
    const wasInFence = openFence !== null;
    openFence = trackFence(openFence, line);
    const match = wasInFence || openFence ? null : matchHeading(lines, index);
    if (!match?.heading || exceedsLength(match.heading, MAX_HEADING_LENGTH)) return;
    sections.push({ heading, body: lines.slice(bodyIndex, index).join('\n') });
    heading = match.heading;
    bodyIndex = index + match.lineCount;
  });
  return [...sections, { heading, body: lines.slice(bodyIndex).join('\n') }];
}
