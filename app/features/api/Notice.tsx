import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { View } from '../../platform/View';

const TONES = {
  warning: {
    icon: 'alert-circle-outline',
    className: 'bg-warning',
    text: 'onWarning',
    accent: 'onWarning',
  },
  info: {
    icon: 'information-circle-outline',
    className: 'bg-selection',
    text: 'text',
    accent: 'primary',
  },
} as const;

export interface NoticeProps {
  title: string;
  detail?: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress: () => unknown };
}

/** The state or outcome of a request. */
export function Notice({ title, detail, tone = 'warning', action }: NoticeProps): ReactNode {
  const { icon, className, text, accent } = TONES[tone];
  // A no-op in browsers, where the alert role announces the content.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View className={`flex-row items-center rounded-control pl-3 pr-1 ${className}`}>
      <View role="alert" className="flex-1 flex-row gap-2 py-3 pr-2">
        <Icon name={icon} size={20} color={accent} />
        <View className="flex-1">
          <Text variant="label" color={text} className="font-semibold">
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="label" color={text}>
              {detail}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          className="min-h-11 justify-center rounded-control px-3"
        >
          <Text variant="label" color={accent} className="font-semibold">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
