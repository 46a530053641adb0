import type { Note, Section } from '../../../contract/records';
import type { TextRange } from '../../platform/editor/types';

export type FieldName = 'title' | 'heading' | 'body';

export interface Field {
  /** The note's id for the title, otherwise the section's. */
  recordId: string;
  name: FieldName;
}

export interface Cursor extends Field, TextRange {}

/** The input of an operation. `sections` are the live ones in order; there is at least one. */
export interface OperationContext {
  note: Note;
  sections: readonly Section[];
  now: number;
  createId: () => string;
}

/** One undoable change of a note. */
export interface Operation {
  title?: string;
  /** Whole records to insert or replace. */
  sections: Section[];
  /** The cursor after the change; without one the cursor stays. */
  cursor?: Cursor;
}

export function buildCursor({ recordId, name }: Field, start: number, end = start): Cursor {
  return { recordId, name, start, end };
}

export function buildBodyCursor(sectionId: string, start: number, end = start): Cursor {
  return { recordId: sectionId, name: 'body', start, end };
}

export function buildEndCursor({ id, body }: Section): Cursor {
  return buildBodyCursor(id, body.length);
}

export function isSameField(left: Field | undefined, right: Field): boolean {
  return left?.recordId === right.recordId && left.name === right.name;
}
