import type { ReactNode } from 'react';
import { View } from '../platform/View';
import { Text } from './Text';

const TONES = {
  info: { className: 'bg-selection', color: 'primary' },
  strong: { className: 'bg-primary py-0.5', color: 'onPrimary' },
  warning: { className: 'bg-warning', color: 'onWarning' },
} as const;

export function Badge({
  label,
  tone = 'info',
}: {
  label: string;
  tone?: keyof typeof TONES;
}): ReactNode {
  return (
    <View className={`rounded-md px-1.5 ${TONES[tone].className}`}>
      <Text variant="caption" color={TONES[tone].color} numberOfLines={1} className="font-medium">
        {label}
      </Text>
    </View>
  );
}
