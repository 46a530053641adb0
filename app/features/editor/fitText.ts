import { MAX_BODY_LENGTH, MAX_HEADING_LENGTH, MAX_TITLE_LENGTH } from '../../../contract/limits';
import { truncateText } from '../../../contract/text';
import { distributeBody } from './operations';
import type { BodySplit } from './splitBody';
import { buildCursor, type Field, type Operation, type OperationContext } from './types';

export const MAX_FIELD_LENGTHS = {
  title: MAX_TITLE_LENGTH,
  heading: MAX_HEADING_LENGTH,
  body: MAX_BODY_LENGTH,
};

export interface FieldInput {
  field: Field;
  text: string;
  caret: number;
  /** The result of the previous overflow. Further overflow joins it without a line break. */
  previousOverflowBody?: string;
}

export interface FittedText {
  operation: Operation;
  /** True when part of a title or heading moved to the body. */
  hasOverflow: boolean;
  bodyPartCount: number;
}

/**
 * Returns the operation that stores all of `text` within the limits, or null when `splitBody`
 * cannot split the resulting body.
 */
export function fitText(
  context: OperationContext,
  { field, text, caret, previousOverflowBody }: FieldInput,
  splitBody: (body: string) => BodySplit | null,
): FittedText | null {
  const section = context.sections.find(
    ({ id }) => field.name === 'title' || id === field.recordId,
  );
  if (!section) throw new Error(`fitText found no live section for recordId ${field.recordId}`);

  let [line, bodyStart, bodyEnd] = ['', text, ''];
  if (field.name !== 'body') {
    line = truncateText(text.split(/\r?\n/, 1)[0] ?? '', MAX_FIELD_LENGTHS[field.name]);
    bodyStart = text.slice(line.length).replace(/^\r?\n/, '');
    const isJoined =
      ['', previousOverflowBody].includes(section.body) ||
      bodyStart === '' ||
      bodyStart.endsWith('\n');
    bodyEnd = (isJoined ? '' : '\n') + section.body;
  }

  const split = splitBody(bodyStart + bodyEnd);
  if (!split) return null;
  const target = field.name === 'heading' ? { ...section, heading: line } : section;
  const operation = distributeBody(context, target, split, caret - text.length + bodyStart.length);
  if (field.name === 'title') operation.title = line;
  if (field.name !== 'body' && caret <= line.length) operation.cursor = buildCursor(field, caret);
  return {
    operation,
    hasOverflow: field.name !== 'body' && bodyStart !== '',
    bodyPartCount: split.parts.length,
  };
}
