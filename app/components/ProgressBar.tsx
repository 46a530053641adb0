import type { ReactNode } from 'react';
import { View } from '../platform/View';

/** `fraction` is between 0 and 1. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1 self-stretch overflow-hidden rounded-full bg-pressed"
    >
      <View className="h-1 rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}
