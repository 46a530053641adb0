import type { Section } from '../../../contract/records';
import { applyTextEdit, diffText, measureTextEdit, type TextEdit } from './textEdit';
import { buildBodyCursor, type Cursor, type Field, type Operation } from './types';

const STRUCTURE_KEYS = ['position', 'deletedAt', 'conflictOfSectionId'] as const;

type Structure = Partial<Pick<Section, (typeof STRUCTURE_KEYS)[number]>>;

/** The difference that an edit made. A deleted section's text stays in its record, not here. */
export interface UndoStep {
  textEdits: (Field & TextEdit)[];
  structureEdits: { recordId: string; before: Structure; after: Structure }[];
  cursorBefore?: Cursor;
  cursorAfter?: Cursor;
}

/** `sections` includes the soft-deleted ones. */
export interface StoredNote {
  id: string;
  title: string;
  sections: readonly Section[];
}

export function listRecordIds({ textEdits, structureEdits }: UndoStep): string[] {
  return [...textEdits, ...structureEdits].map(({ recordId }) => recordId);
}

/** Describes `operation`, which has not been applied to `stored` yet. */
export function buildUndoStep(
  stored: StoredNote,
  operation: Operation,
  cursor: Cursor | undefined,
): UndoStep {
  const step: UndoStep = { textEdits: [], structureEdits: [] };
  function addTextEdit(field: Field, before: string, after = before): void {
    const edit = diffText(before, after);
    if (measureTextEdit(edit) > 0) step.textEdits.push({ ...field, ...edit });
  }

  addTextEdit({ recordId: stored.id, name: 'title' }, stored.title, operation.title);
  for (const next of operation.sections) {
    const recordId = next.id;
    // Undoing an insertion is a soft delete.
    const previous = stored.sections.find(({ id }) => id === recordId) ?? { ...next, deletedAt: 0 };
    addTextEdit({ recordId, name: 'heading' }, previous.heading, next.heading);
    addTextEdit({ recordId, name: 'body' }, previous.body, next.body);
    const keys = STRUCTURE_KEYS.filter((key) => previous[key] !== next[key]);
    const pickKeys = (section: Section): Structure =>
      Object.fromEntries(keys.map((key) => [key, section[key]]));
    if (keys.length > 0) {
      step.structureEdits.push({ recordId, before: pickKeys(previous), after: pickKeys(next) });
    }
  }

  // Undo scrolls to its cursor, so that has to be at the change.
  const [firstSection] = operation.sections;
  const recordIds = [firstSection?.id, ...listRecordIds(step)];
  const isCursorAtChange = cursor !== undefined && recordIds.includes(cursor.recordId);
  const cursorBefore =
    isCursorAtChange || !firstSection ? cursor : buildBodyCursor(firstSection.id, 0);
  return { ...step, cursorBefore, cursorAfter: operation.cursor ?? cursorBefore };
}

export function invertUndoStep(step: UndoStep): UndoStep {
  return {
    textEdits: step.textEdits.map((edit) => ({
      ...edit,
      removed: edit.inserted,
      inserted: edit.removed,
    })),
    structureEdits: step.structureEdits.map((edit) => ({
      ...edit,
      before: edit.after,
      after: edit.before,
    })),
    cursorBefore: step.cursorAfter,
    cursorAfter: step.cursorBefore,
  };
}

/** Returns the operation that performs `step` on `stored`. */
export function buildStepOperation(stored: StoredNote, step: UndoStep, now: number): Operation {
  function editText({ recordId, name }: Field, text: string): string {
    return step.textEdits
      .filter((edit) => edit.recordId === recordId && edit.name === name)
      .reduce(applyTextEdit, text);
  }

  const recordIds = new Set(listRecordIds(step));
  return {
    title: editText({ recordId: stored.id, name: 'title' }, stored.title),
    sections: stored.sections
      .filter(({ id }) => recordIds.has(id))
      .map((section) => {
        const structure = step.structureEdits.find((edit) => edit.recordId === section.id)?.after;
        return {
          ...section,
          ...structure,
          ...(typeof structure?.deletedAt === 'number' && { deletedAt: now }),
          heading: editText({ recordId: section.id, name: 'heading' }, section.heading),
          body: editText({ recordId: section.id, name: 'body' }, section.body),
        };
      }),
    cursor: step.cursorAfter,
  };
}
