import { useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { ModalScreen } from '../../../navigation/ModalScreen';
import { navigateBack } from '../../../navigation/navigationRef';
import { useIsKeyboardVisible } from '../../../platform/useIsKeyboardVisible';
import { View } from '../../../platform/View';

const MIN_ILLUSTRATED_HEIGHT = 640;

export function FormScreen({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const isKeyboardVisible = useIsKeyboardVisible();

  // Each step ends with its fields and buttons, which the keyboard would cover on a small phone.
  function revealFields(): void {
    if (isKeyboardVisible) scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ModalScreen label={title} fitsContent>
      <ScreenHeader title={title} onClose={navigateBack} />
      <ScrollView
        ref={scrollRef}
        onLayout={revealFields}
        onContentSizeChange={revealFields}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={`w-full max-w-[440px] self-center px-4 pt-6 ${isKeyboardVisible ? 'pb-2' : 'pb-8'}`}
      >
        {children}
      </ScrollView>
    </ModalScreen>
  );
}

interface FormStepProps {
  icon: IconName;
  heading: string;
  message: string;
  /** An email address that completes `message`. */
  address?: string;
  isDestructive?: boolean;
  children: ReactNode;
}

/** One step of a `FormScreen`. Password managers rely on its form role. */
export function FormStep({
  icon,
  heading,
  message,
  address,
  isDestructive = false,
  children,
}: FormStepProps): ReactNode {
  const hasRoomForIcon = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;
  return (
    <View role="form" className="gap-4">
      <View className="items-center pb-1">
        {hasRoomForIcon && (
          <View
            className={`mb-3 h-14 w-14 items-center justify-center rounded-2xl ${isDestructive ? 'bg-surface' : 'bg-selection'}`}
          >
            <Icon name={icon} size={28} color={isDestructive ? 'danger' : 'primary'} />
          </View>
        )}
        <Text role="heading" aria-level={2} variant="title" className="text-center font-bold">
          {heading}
        </Text>
        <Text color="textMuted" className="mt-1 max-w-full text-center">
          {message}
        </Text>
        {address !== undefined && (
          <Text className="max-w-full text-center font-semibold">{address}</Text>
        )}
      </View>
      {children}
    </View>
  );
}
