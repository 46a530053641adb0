import {
  startTransition,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { View } from '../platform/View';

interface WindowedListProps<T> {
  items: readonly T[];
  rowHeight: number;
  /** Returns a keyed element that is absolutely positioned at `top`. */
  renderRow: (item: T, top: number) => ReactNode;
  /** Offsets are measured in rows. */
  initialRowOffset?: number;
  onRowOffsetChange?: (rowOffset: number) => void;
  onMountedItemsChange?: (items: T[]) => void;
  bottomPadding?: number;
  /** The list returns to its initial offset when this changes. */
  resetKey?: unknown;
}

/** Every screen has at least this much chrome around a list. */
const MIN_CHROME_HEIGHT = 104;
const OVERSCAN_ROW_COUNT = 8;
const OVERSCAN_STEP = 2;

/** A list of equal-height rows that mounts one screen of them at first, at any initial offset. */
export function WindowedList<T>({
  items,
  rowHeight,
  renderRow,
  initialRowOffset = 0,
  onRowOffsetChange,
  onMountedItemsChange,
  bottomPadding = 0,
  resetKey,
}: WindowedListProps<T>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [initialOffset] = useState({ x: 0, y: initialRowOffset * rowHeight });
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(Math.floor(initialRowOffset));
  const [overscan, setOverscan] = useState(0);
  const visibleRowCount =
    Math.ceil((useWindowDimensions().height - MIN_CHROME_HEIGHT) / rowHeight) + 1;
  const endIndex = Math.min(items.length, firstVisibleIndex + visibleRowCount + overscan);
  const startIndex = Math.max(0, endIndex - visibleRowCount - 2 * overscan);

  const hasScrolledRef = useRef(false);
  const resetOffset = useEffectEvent(() => {
    // Scrolling forces a layout, which a list that has never left the top can skip.
    if (initialOffset.y > 0 || hasScrolledRef.current)
      scrollRef.current?.scrollTo({ ...initialOffset, animated: false });
  });
  useLayoutEffect(() => resetOffset(), [resetKey]);
  const reportRange = useEffectEvent(() =>
    onMountedItemsChange?.(items.slice(startIndex, endIndex)),
  );
  useEffect(() => reportRange(), [startIndex, endIndex, items]);

  /** Grows in steps, so that the start of a scroll mounts few rows per frame. */
  const growOverscan = (): void =>
    setOverscan(Math.min(OVERSCAN_ROW_COUNT, overscan + OVERSCAN_STEP));

  return (
    <ScrollView
      ref={scrollRef}
      testID="windowed-list"
      contentOffset={initialOffset}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={1}
      onScrollBeginDrag={growOverscan}
      onScroll={({ nativeEvent }) => {
        const rowOffset = Math.max(0, nativeEvent.contentOffset.y / rowHeight);
        hasScrolledRef.current = true;
        startTransition(() => {
          setFirstVisibleIndex(Math.floor(rowOffset));
          growOverscan();
        });
        onRowOffsetChange?.(rowOffset);
      }}
    >
      <View style={{ height: items.length * rowHeight + bottomPadding }}>
        {items
          .slice(startIndex, endIndex)
          .map((item, offset) => renderRow(item, (startIndex + offset) * rowHeight))}
      </View>
    </ScrollView>
  );
}
