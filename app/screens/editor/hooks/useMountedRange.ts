import { useEffect, useState } from 'react';
import { Dimensions } from 'react-native';
import {
  estimateBlockHeights,
  extendRange,
  planInitialRange,
  type BlockRange,
} from '../../../features/editor/mountPlan';
import type { NoteEditor } from '../../../features/editor/NoteEditor';
import { waitForIdleAfterFrame } from '../../../runtime/waitForIdle';

function estimateHeights(editor: NoteEditor): number[] {
  return estimateBlockHeights(editor.store.getState().sections, Dimensions.get('window'));
}

/**
 * Returns the blocks to mount: at first those in view, then more whenever the app is idle, so that
 * a long note opens as fast as a short one. `requiredIndexes` mount at once; -1 is ignored.
 */
export function useMountedRange(
  editor: NoteEditor,
  initialScrollOffset: number,
  requiredIndexes: number[],
): BlockRange {
  const [range, setRange] = useState(() =>
    planInitialRange(estimateHeights(editor), initialScrollOffset),
  );
  const indexes = requiredIndexes.filter((index) => index >= 0);
  const start = Math.min(range.start, ...indexes);
  const end = Math.max(range.end, ...indexes.map((index) => index + 1));
  if (start < range.start || end > range.end) {
    // The blocks below a required one let it scroll to the top.
    setRange({ ...range, start, end: end > range.end ? Infinity : end });
  }

  useEffect(() => {
    if (range.isComplete) return undefined;
    let isCurrent = true;
    void waitForIdleAfterFrame().then(() => {
      if (isCurrent) setRange(extendRange(estimateHeights(editor), range));
    });
    return () => {
      isCurrent = false;
    };
  }, [editor, range]);
  return range;
}
