import type { Section } from '../../../../contract/records';
import type { ManifestSection } from '../manifest';

const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]?|[\uDC00-\uDFFF]/g;

function hasLoneSurrogate(text: string): boolean {
  return text.match(SURROGATES)?.some((match) => match.length === 1) ?? false;
}

/** Returns a note's Markdown file, and the manifest's description of each section in it. */
export function formatMarkdown(
  titleLine: string,
  sections: readonly Section[],
): { markdown: string; sections: ManifestSection[] } {
  let markdown = titleLine === '' ? '' : `# ${titleLine}\n\n`;
  const descriptions = sections.map(
    ({ heading, body, conflictOfSectionId, updatedAt }, index): ManifestSection => {
      markdown += (index === 0 ? '' : '\n') + (heading.trim() === '' ? '' : `## ${heading}\n\n`);
      const startOffset = markdown.length;
      markdown += `${body}\n`;
      return {
        heading,
        body: hasLoneSurrogate(body) ? body : [startOffset, startOffset + body.length],
        conflictOfIndex:
          conflictOfSectionId === null
            ? undefined
            : sections.findIndex(({ id }) => id === conflictOfSectionId),
        updatedAt,
      };
    },
  );
  return { markdown, sections: descriptions };
}
