import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { View } from '../platform/View';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The buttons below the message. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center p-8"
    >
      <View className="mb-5 h-[88px] w-[88px] items-center justify-center rounded-3xl bg-selection">
        <Icon name={icon} size={44} color="primary" />
      </View>
      <Text role="heading" variant="title" className="text-center font-bold">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textMuted" className="mt-2 max-w-[300px] text-center">
          {message}
        </Text>
      )}
      <View className="mt-6 items-center gap-2">{children}</View>
    </ScrollView>
  );
}
