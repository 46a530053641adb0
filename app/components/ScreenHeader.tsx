import type { ReactNode } from 'react';
import { t } from '../i18n';
import { View } from '../platform/View';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: ReactNode;
  onBack?: () => void;
  onClose?: () => void;
  hasBorder?: boolean;
  /** The actions at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  onClose,
  hasBorder = true,
  children,
}: ScreenHeaderProps): ReactNode {
  return (
    <View
      className={`min-h-14 flex-row items-center border-b px-1 ${hasBorder ? 'border-border' : 'border-transparent'}`}
    >
      {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
      <View className={`min-w-0 flex-1 ${(onBack ?? onClose) ? 'pl-2' : 'pl-3'}`}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="header" numberOfLines={1} className="font-semibold">
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}
