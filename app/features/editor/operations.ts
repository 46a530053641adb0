import { allocatePositions } from '../../../contract/positions';
import type { Section } from '../../../contract/records';
import { CONFLICT_COPY_HEADING } from '../../../contract/sync-protocol';
import { buildSection } from '../../data/recordFactories';
import { SECTION_SEPARATOR } from '../prompt/promptText';
import type { BodySplit } from './splitBody';
import {
  buildBodyCursor,
  buildEndCursor,
  type Cursor,
  type Operation,
  type OperationContext,
} from './types';

/**
 * Gives `section` the first part as its body, and each further part a new section below it.
 * `caret` is an offset in the joined parts.
 */
export function distributeBody(
  { note, sections, now, createId }: OperationContext,
  section: Section,
  { parts: [body = '', ...newBodies], separator }: BodySplit,
  caret: number,
): Operation {
  const { positions, renumbered } = allocatePositions(
    sections,
    sections.findIndex(({ id }) => id === section.id) + 1,
    newBodies.length,
  );
  const targets = [
    { ...section, body },
    ...positions.map((position, index) =>
      buildSection({ id: createId(), noteId: note.id, position, body: newBodies[index] }, now),
    ),
  ];
  let cursor: Cursor | undefined;
  let offset = caret;
  for (const target of targets) {
    cursor = buildBodyCursor(target.id, Math.max(0, offset));
    if (offset <= target.body.length) break;
    offset -= target.body.length + separator.length;
  }
  return { sections: [...targets, ...renumbered], cursor };
}

function splitInTwo(
  context: OperationContext,
  section: Section,
  parts: [string, string],
): Operation {
  const caret = parts[0].length + SECTION_SEPARATOR.length;
  return distributeBody(context, section, { parts, separator: SECTION_SEPARATOR }, caret);
}

export function addSectionBelow(context: OperationContext, section: Section): Operation {
  return splitInTwo(context, section, [section.body, '']);
}

/** The section break replaces up to two line breaks at `offset`, which Copy puts back. */
export function splitSection(
  context: OperationContext,
  section: Section,
  offset: number,
): Operation {
  const { body } = section;
  let [start, end] = [offset, offset];
  while (end - start < SECTION_SEPARATOR.length && body[start - 1] === '\n') start -= 1;
  while (end - start < SECTION_SEPARATOR.length && body[end] === '\n') end += 1;
  return splitInTwo(context, section, [body.slice(0, start), body.slice(end)]);
}

export function moveSection(
  { sections }: OperationContext,
  section: Section,
  targetIndex: number,
): Operation {
  if ((sections[targetIndex] ?? section) === section) return { sections: [] };
  const siblings = sections.filter((sibling) => sibling !== section);
  const { positions, renumbered } = allocatePositions(siblings, targetIndex);
  return { sections: [...positions.map((position) => ({ ...section, position })), ...renumbered] };
}

/** An empty section replaces the note's only one. */
export function deleteSection(context: OperationContext, section: Section): Operation {
  const { note, sections, now, createId } = context;
  const deleted = { ...section, deletedAt: now };
  const index = sections.indexOf(section);
  const [previous, next] = [sections[index - 1], sections[index + 1]];
  if (previous) return { sections: [deleted], cursor: buildEndCursor(previous) };
  if (next) return { sections: [deleted], cursor: buildBodyCursor(next.id, 0) };
  const empty = buildSection({ id: createId(), noteId: note.id, position: section.position }, now);
  return { sections: [deleted, empty], cursor: buildEndCursor(empty) };
}

/** Reverts `deleteSection` and keeps every edit that was made since. */
export function restoreSection({ sections, now }: OperationContext, section: Section): Operation {
  if (section.deletedAt === null) return { sections: [] };
  const replacements = sections.filter(
    ({ position, heading, body }) => position === section.position && heading + body === '',
  );
  return {
    sections: [
      { ...section, deletedAt: null },
      ...replacements.map((replacement) => ({ ...replacement, deletedAt: now })),
    ],
    cursor: buildBodyCursor(section.id, 0),
  };
}

/** Makes `copy` an ordinary section. The server's heading is removed; one that was typed stays. */
export function keepConflictCopy(_context: OperationContext, copy: Section): Operation {
  const heading = copy.heading === CONFLICT_COPY_HEADING ? '' : copy.heading;
  return { sections: [{ ...copy, heading, conflictOfSectionId: null }] };
}

/** Moves the text of `copy` into the section that it conflicts with, if that still exists. */
export function acceptConflictCopy(context: OperationContext, copy: Section): Operation {
  const original = context.sections.find(({ id }) => id === copy.conflictOfSectionId);
  if (!original) return keepConflictCopy(context, copy);
  const hasTypedHeading = ![CONFLICT_COPY_HEADING, ''].includes(copy.heading);
  return {
    sections: [
      { ...original, heading: hasTypedHeading ? copy.heading : original.heading, body: copy.body },
      { ...copy, deletedAt: context.now },
    ],
    cursor: buildBodyCursor(original.id, copy.body.length),
  };
}
