import type { ReactNode } from 'react';
import { t } from '../i18n';
import { View } from '../platform/View';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: 'warning' | 'info';
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

/** A full-width status line below a header. */
export function Banner({
  icon,
  message,
  tone = 'warning',
  action,
  onDismiss,
}: BannerProps): ReactNode {
  const isWarning = tone === 'warning';
  const color = isWarning ? 'onWarning' : 'text';
  return (
    <View
      aria-live="polite"
      className={`flex-row items-center gap-2 pl-4 pr-1 ${isWarning ? 'bg-warning' : 'bg-selection'}`}
    >
      <Icon name={icon} size={18} color={isWarning ? color : 'primary'} />
      <Text variant="label" color={color} className="flex-1 py-2 pr-3">
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={action.onPress}
          className="min-h-11 justify-center rounded-control px-3"
        >
          <Text variant="label" color={isWarning ? color : 'primary'} className="font-semibold">
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          size={20}
          color={color}
          label={t('common.dismiss')}
          onPress={onDismiss}
          className="-ml-2"
        />
      )}
    </View>
  );
}
