import type { ReactNode } from 'react';
import { View } from '../platform/View';
import { Icon } from './Icon';

export function Logo({ size = 28 }: { size?: number }): ReactNode {
  return (
    <View
      className="items-center justify-center bg-primary"
      style={{ width: size, height: size, borderRadius: size / 4 }}
    >
      <Icon name="return-down-back" size={Math.round(size * 0.7)} color="onPrimary" />
    </View>
  );
}
