import type { ReactNode } from 'react';
import type { ColorName } from '../design/tokens';
import { View } from '../platform/View';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  detail?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Takes the icon's position. */
  leading?: ReactNode;
  trailingIcon?: IconName;
  trailing?: ReactNode;
  isDestructive?: boolean;
}

/** A row of a menu or group. Without `onPress` it is not a control. */
export function ListRow({
  label,
  detail,
  icon,
  iconColor,
  leading,
  trailingIcon,
  trailing,
  isDestructive = false,
  className = '',
  ...props
}: ListRowProps): ReactNode {
  const color = isDestructive ? 'danger' : 'text';
  const rowClassName = `min-h-12 flex-row items-center gap-3 px-4 py-2.5 ${className}`;
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} color={iconColor ?? color} /> : leading}
      <View className="flex-1 items-start">
        <Text color={color} numberOfLines={3} className="max-w-full">
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="label" color="textMuted" className="max-w-full">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
      {trailingIcon && <Icon name={trailingIcon} size={18} color="textMuted" />}
    </>
  );
  return props.onPress ? (
    <Touchable {...props} className={rowClassName}>
      {content}
    </Touchable>
  ) : (
    <View className={rowClassName}>{content}</View>
  );
}
