import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../design/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary px-5', color: 'onPrimary', feedback: 'opacity' },
  secondary: { className: 'bg-hover px-5 hover:bg-pressed', color: 'text', feedback: 'opacity' },
  danger: { className: 'bg-danger px-5', color: 'onPrimary', feedback: 'opacity' },
  plain: { className: 'px-3', color: 'primary', feedback: 'highlight' },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = variant === 'plain',
  isBusy = false,
  className = '',
  onPress,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { color, feedback, className: variantClassName } = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      aria-busy={isBusy}
      feedback={feedback}
      onPress={isBusy ? undefined : onPress}
      className={`flex-row items-center justify-center gap-2 rounded-control py-2 ${isCompact ? 'min-h-11' : 'min-h-12'} ${variantClassName} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={isCompact ? 'label' : 'body'}
        color={color}
        className="shrink text-center font-semibold"
      >
        {label}
      </Text>
    </Touchable>
  );
}
