import type { Section } from '../../../contract/records';
import { countCharacters } from '../../../contract/text';

export type SectionText = Pick<Section, 'heading' | 'body'>;

export const SECTION_SEPARATOR = '\n\n';

/** Returns the section's part of the prompt, which is '' when it holds only whitespace. */
export function buildSectionText({ heading, body }: SectionText): string {
  return (heading.trim() === '' ? body : `${heading}\n${body}`).trimEnd();
}

/** Returns the text for Copy and Share. `sections` are the live sections in position order. */
export function buildPromptText(sections: readonly SectionText[]): string {
  return sections.map(buildSectionText).filter(Boolean).join(SECTION_SEPARATOR);
}

const characterCounts = new WeakMap<SectionText, number>();

/** Counts `buildSectionText(section)`. `section` is immutable, so the result is cached. */
export function countSectionCharacters(section: SectionText): number {
  let count = characterCounts.get(section);
  if (count === undefined) {
    characterCounts.set(section, (count = countCharacters(buildSectionText(section))));
  }
  return count;
}

/** Counts `buildPromptText(sections)`, reading only the sections that were not counted before. */
export function countPromptCharacters(sections: readonly SectionText[]): number {
  const counts = sections.map(countSectionCharacters).filter(Boolean);
  const separatorCount = Math.max(0, counts.length - 1);
  return counts.reduce((total, count) => total + count, separatorCount * SECTION_SEPARATOR.length);
}
