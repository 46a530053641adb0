import type { ReactNode } from 'react';
import { PressArea } from '../../platform/PressArea';

export function Scrim({ onPress }: { onPress?: () => void }): ReactNode {
  return (
    <PressArea
      aria-hidden
      accessible={false}
      tabIndex={-1}
      keepsFieldFocus
      onPress={onPress}
      className="absolute inset-0 h-full w-full cursor-default bg-scrim"
    />
  );
}
