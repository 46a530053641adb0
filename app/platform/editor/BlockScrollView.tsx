import { useCallback, useImperativeHandle, useRef, type ReactNode } from 'react';
import { ScrollView, TextInput, View, type LayoutRectangle } from 'react-native';
import { useFocusedInputHandler } from 'react-native-keyboard-controller';
import { scheduleOnRN } from 'react-native-worklets';
import { calculateRevealDistance, CARET_MARGIN, isSpanVisible } from './scrollGeometry';
import type { BlockScrollViewProps, ScrollAnchor, VerticalSpan } from './types';

/** A scroll view that addresses positions by block and keeps the focused field's caret visible. */
export function BlockScrollView({
  ref,
  blocks,
  footer,
  maxContentWidth,
  isPrepending,
  onScroll,
}: BlockScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportRef = useRef<View>(null);
  const layoutsRef = useRef(new Map<string | null, LayoutRectangle>());
  const scrollOffsetRef = useRef(0);
  const viewportHeightRef = useRef(0);
  /** Set until the scroll has taken effect; measurements are stale meanwhile. */
  const pendingAnchorRef = useRef<ScrollAnchor>(undefined);
  /** Relative to the focused field; undefined once the user scrolls away or selects a range. */
  const caretBottomRef = useRef<number>(undefined);

  function scrollToAnchor(anchor: ScrollAnchor): void {
    const layout = layoutsRef.current.get(anchor.key);
    pendingAnchorRef.current = anchor;
    if (!layout) return;
    const y = layout.y + layout.height * anchor.fraction;
    scrollViewRef.current?.scrollTo({ y, animated: false });
    requestAnimationFrame(() => {
      if (pendingAnchorRef.current === anchor) pendingAnchorRef.current = undefined;
    });
  }

  const revealSpan = useCallback((span: VerticalSpan): void => {
    if (pendingAnchorRef.current) return;
    viewportRef.current?.measureInWindow((_x, top, _width, height) => {
      const distance = calculateRevealDistance(span, { top, bottom: top + height });
      if (distance === 0) return;
      scrollViewRef.current?.scrollTo({ y: scrollOffsetRef.current + distance, animated: false });
    });
  }, []);

  const revealCaret = useCallback(
    (caretBottom: number | undefined): void => {
      caretBottomRef.current = caretBottom;
      const [field, viewport] = [TextInput.State.currentlyFocusedInput(), viewportRef.current];
      if (caretBottom === undefined || !field || !viewport?.contains(field)) return;
      field.measureInWindow((_x, y) =>
        revealSpan({ top: y + caretBottom - CARET_MARGIN, bottom: y + caretBottom }),
      );
    },
    [revealSpan],
  );

  useFocusedInputHandler(
    {
      onSelectionChange: ({ selection: { start, end } }) => {
        'worklet';
        scheduleOnRN(revealCaret, start.position === end.position ? end.y : undefined);
      },
    },
    [revealCaret],
  );

  function listVisibleKeys(): string[] {
    const top = scrollOffsetRef.current;
    const viewport = { top, bottom: top + viewportHeightRef.current };
    return blocks.flatMap(({ key }) => {
      const { y = 0, height = 0 } = layoutsRef.current.get(key) ?? {};
      return key && isSpanVisible({ top: y, bottom: y + height }, viewport) ? key : [];
    });
  }

  useImperativeHandle(ref, () => ({ scrollToAnchor, listVisibleKeys, revealSpan }));

  function handleScroll(offset: number): void {
    scrollOffsetRef.current = offset;
    for (const { key } of blocks) {
      const layout = layoutsRef.current.get(key);
      if (key && layout && offset < layout.y + layout.height) {
        return onScroll({ key, fraction: Math.max(0, offset - layout.y) / layout.height });
      }
    }
  }

  const columnStyle = { width: '100%', maxWidth: maxContentWidth, alignSelf: 'center' } as const;
  return (
    <View ref={viewportRef} collapsable={false} style={{ flex: 1 }}>
      <ScrollView
        ref={scrollViewRef}
        testID="editor-scroll-view"
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{ flexGrow: 1 }}
        maintainVisibleContentPosition={isPrepending ? { minIndexForVisible: 0 } : undefined}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.y)}
        onScrollBeginDrag={() => revealCaret(undefined)}
        onLayout={({ nativeEvent }) => {
          viewportHeightRef.current = nativeEvent.layout.height;
          revealCaret(caretBottomRef.current);
        }}
        onContentSizeChange={() => revealCaret(caretBottomRef.current)}
      >
        {blocks.map((block) => (
          <View
            key={block.key}
            collapsable={false}
            style={columnStyle}
            onLayout={({ nativeEvent }) => {
              layoutsRef.current.set(block.key, nativeEvent.layout);
              if (pendingAnchorRef.current) scrollToAnchor(pendingAnchorRef.current);
            }}
          >
            {block}
          </View>
        ))}
        {footer}
      </ScrollView>
    </View>
  );
}
