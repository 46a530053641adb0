import './web/editor.css';
import { useEffect, useImperativeHandle, useLayoutEffect, useRef, type ReactNode } from 'react';
import { calculateRevealDistance, CARET_MARGIN, isSpanVisible } from './scrollGeometry';
import type { BlockScrollViewProps, ScrollAnchor, VerticalSpan } from './types';
import { measureCaret } from './web/textMirror';

function revealSpan(viewport: HTMLElement, span: VerticalSpan): void {
  viewport.scrollBy(0, calculateRevealDistance(span, viewport.getBoundingClientRect()));
}

/** Scrolls to the caret when a keyboard or a banner shrinks `viewport` over it. */
function keepCaretVisible(viewport: HTMLElement): () => void {
  let previousHeight = 0;
  const observer = new ResizeObserver(([entry]) => {
    const height = entry?.contentRect.height ?? 0;
    const field = viewport.querySelector<HTMLTextAreaElement>('textarea:focus');
    if (field && height > 0 && height < previousHeight) {
      const span = measureCaret(field);
      const caretOffset = span.top - viewport.getBoundingClientRect().top;
      if (caretOffset >= 0 && caretOffset < previousHeight) revealSpan(viewport, span);
    }
    previousHeight = height;
  });
  observer.observe(viewport);
  return () => observer.disconnect();
}

export function BlockScrollView({
  ref,
  blocks,
  footer,
  maxContentWidth,
  isPrepending,
  onScroll,
}: BlockScrollViewProps): ReactNode {
  const viewportRef = useRef<HTMLDivElement>(null);
  const listRef = useRef<HTMLDivElement>(null);
  const anchorRef = useRef<ScrollAnchor>(undefined);
  const firstKeyRef = useRef(blocks[0]?.key);

  function listElements(): HTMLElement[] {
    return [...listRef.current!.children] as HTMLElement[];
  }

  function scrollToAnchor(anchor: ScrollAnchor): void {
    const element = listElements()[blocks.findIndex(({ key }) => key === anchor.key)];
    if (!element) return;
    anchorRef.current = anchor;
    const top = Math.round(element.offsetTop + element.offsetHeight * anchor.fraction);
    viewportRef.current!.scrollTo({ top });
  }

  function handleScroll(): void {
    const { scrollTop } = viewportRef.current!;
    const elements = listElements();
    const index = elements.findLastIndex(({ offsetTop }) => offsetTop <= scrollTop);
    const [element, key] = [elements[index], blocks[index]?.key];
    if (!element?.offsetHeight || !key) return;
    anchorRef.current = { key, fraction: (scrollTop - element.offsetTop) / element.offsetHeight };
    onScroll(anchorRef.current);
  }

  function listVisibleKeys(): string[] {
    const viewport = viewportRef.current!.getBoundingClientRect();
    return listElements().flatMap((element, index) =>
      isSpanVisible(element.getBoundingClientRect(), viewport) ? (blocks[index]?.key ?? []) : [],
    );
  }

  useImperativeHandle(ref, () => ({
    scrollToAnchor,
    listVisibleKeys,
    revealSpan: (span) => revealSpan(viewportRef.current!, span),
  }));
  // The browser's scroll anchoring is off at offset 0, and older Safari has none.
  useLayoutEffect(() => {
    const hasNewFirstBlock = firstKeyRef.current !== blocks[0]?.key;
    firstKeyRef.current = blocks[0]?.key;
    if (isPrepending && hasNewFirstBlock && anchorRef.current) scrollToAnchor(anchorRef.current);
  });
  useEffect(() => keepCaretVisible(viewportRef.current!), []);

  return (
    <div style={{ position: 'relative', flex: 1 }}>
      <div
        ref={viewportRef}
        data-testid="editor-scroll-view"
        className="block-scroll-view"
        style={{ scrollPaddingBlock: CARET_MARGIN }}
        onScroll={handleScroll}
      >
        <div className="block-scroll-content" style={{ maxWidth: maxContentWidth }}>
          <div ref={listRef} className="block-scroll-list">
            {blocks}
          </div>
          {footer}
        </div>
      </div>
    </div>
  );
}
