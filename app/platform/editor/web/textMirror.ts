import type { VerticalSpan } from '../types';

const HAS_FIELD_SIZING = CSS.supports('field-sizing', 'content');
/** Gives an empty last line its height. */
const ZERO_WIDTH_SPACE = '\u200B';

/** Inserts an invisible element that wraps text exactly as `textarea` does. */
function insertMirror(textarea: HTMLTextAreaElement): Element {
  const mirror = document.createElement('div');
  mirror.className = 'text-area-mirror';
  textarea.after(mirror);
  return mirror;
}

export function fitHeightToText(textarea: HTMLTextAreaElement): void {
  if (HAS_FIELD_SIZING) return;
  const mirror = textarea.nextElementSibling ?? insertMirror(textarea);
  mirror.textContent = textarea.value + ZERO_WIDTH_SPACE;
}

/** Forces a layout of the whole text; a textarea has no API for caret coordinates. */
export function measureCaret(textarea: HTMLTextAreaElement): VerticalSpan {
  const mirror = insertMirror(textarea);
  const textNode = mirror.appendChild(new Text(textarea.value + ZERO_WIDTH_SPACE));
  const range = new Range();
  range.setStart(textNode, textarea.selectionEnd);
  range.setEnd(textNode, textarea.selectionEnd + 1);
  const { top, bottom } = range.getBoundingClientRect();
  const offset = textarea.getBoundingClientRect().top - mirror.getBoundingClientRect().top;
  mirror.remove();
  return { top: top + offset, bottom: bottom + offset };
}
