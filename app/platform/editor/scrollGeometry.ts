import type { VerticalSpan } from './types';

/** Space that is kept between the caret and the edges of the viewport. */
export const CARET_MARGIN = 24;

/**
 * Returns the scroll distance that brings `span` into `viewport`. A span that is far outside lands
 * in the upper third, so that its context shows.
 */
export function calculateRevealDistance(span: VerticalSpan, viewport: VerticalSpan): number {
  if (span.top >= viewport.top && span.bottom + CARET_MARGIN <= viewport.bottom) return 0;
  const viewportHeight = viewport.bottom - viewport.top;
  const distance =
    span.top < viewport.top
      ? span.top - CARET_MARGIN - viewport.top
      : span.bottom + CARET_MARGIN - viewport.bottom;
  return Math.abs(distance) > viewportHeight
    ? span.top - viewport.top - viewportHeight / 3
    : distance;
}

/** A sliver at an edge of `viewport` does not count. */
export function isSpanVisible(span: VerticalSpan, viewport: VerticalSpan): boolean {
  return span.bottom > viewport.top + CARET_MARGIN && span.top < viewport.bottom - CARET_MARGIN;
}
