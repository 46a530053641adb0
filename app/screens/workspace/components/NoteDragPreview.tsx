import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Text } from '../../../components/Text';
import { SHADOWS } from '../../../design/tokens';
import { View } from '../../../platform/View';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { getNoteDragStore } from '../noteDragStore';

const POINTER_OFFSET = 14;

/** Follows the mouse while rows are dragged. Its parent must fill the window. */
export function NoteDragPreview(): ReactNode {
  const drag = useStore(getNoteDragStore(useRuntime()), (state) => state.drag);
  return (
    drag && (
      <View className="absolute inset-0 cursor-grabbing overflow-hidden">
        <View
          className="absolute max-w-60 rounded-control bg-primary px-3 py-2"
          style={{
            left: drag.point.x + POINTER_OFFSET,
            top: drag.point.y + POINTER_OFFSET,
            boxShadow: SHADOWS.raised,
          }}
        >
          <Text variant="label" color="onPrimary" numberOfLines={1} className="font-semibold">
            {drag.label}
          </Text>
        </View>
      </View>
    )
  );
}
