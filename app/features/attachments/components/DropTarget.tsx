import type { ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { View } from '../../../platform/View';

export function DropTarget({ label, className }: { label: string; className: string }): ReactNode {
  return (
    <View
      className={`pointer-events-none flex-row items-center justify-center gap-2 rounded-control border-2 border-dashed border-primary bg-selection ${className}`}
    >
      <Icon name="download-outline" size={20} color="primary" />
      <Text color="primary" className="font-semibold">
        {label}
      </Text>
    </View>
  );
}
