import type { ReactNode } from 'react';
import { View } from '../../platform/View';
import { Icon } from '../Icon';
import { ReorderHandle } from './ReorderableList';

/** The drag handle of a row. Keyboards and screen readers reorder through the row's actions. */
export function ReorderGrip({ id }: { id: string }): ReactNode {
  return (
    <ReorderHandle id={id}>
      <View testID="reorder-grip" className="h-14 w-11 items-center justify-center">
        <Icon name="reorder-three-outline" color="textMuted" />
      </View>
    </ReorderHandle>
  );
}
