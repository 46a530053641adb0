import { compareByPosition } from '../../contract/positions';
import type { Attachment, Section } from '../../contract/records';
import { truncateText } from '../../contract/text';
import { isLive } from './selectors';
import type { NoteContent, NoteSummary } from './state';

const PREVIEW_LINE_COUNT = 2;
const PREVIEW_LINE_LENGTH = 120;

function extractPreviewLines(texts: string[]): string[] {
  const lines: string[] = [];
  for (const text of texts) {
    for (const [line] of text.matchAll(/\S.*/g)) {
      // Rejoining copies the line; a substring would keep the whole body in memory.
      lines.push([...truncateText(line, PREVIEW_LINE_LENGTH).trimEnd()].join(''));
      if (lines.length === PREVIEW_LINE_COUNT) return lines;
    }
  }
  return lines;
}

export function buildNoteContent(sections: Section[], attachments: Attachment[]): NoteContent {
  return {
    sections: sections.sort(compareByPosition),
    attachments: attachments.sort(
      (left, right) => left.createdAt - right.createdAt || (left.id < right.id ? -1 : 1),
    ),
  };
}

export function buildNoteSummary({ sections, attachments }: NoteContent): NoteSummary {
  const liveSections = sections.filter(isLive);
  const bodyLines = extractPreviewLines(liveSections.map((section) => section.body));
  const children = [...sections, ...attachments];
  return {
    sectionIds: sections.map((section) => section.id),
    attachmentIds: attachments.map((attachment) => attachment.id),
    previewLines:
      bodyLines.length > 0
        ? bodyLines
        : extractPreviewLines(liveSections.map((section) => section.heading)),
    contentUpdatedAt: children.reduce((latest, child) => Math.max(latest, child.updatedAt), 0),
    attachmentCount: attachments.filter(isLive).length,
    hasConflict: liveSections.some((section) => section.conflictOfSectionId !== null),
    hasDeletedChild: !children.every(isLive),
  };
}
