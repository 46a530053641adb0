import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../design/theme';
import { View } from '../platform/View';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  /** Uses `label` as the accessible name only. */
  isLabelHidden?: boolean;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  leading,
  trailing,
  className = '',
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const { colors, typography } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusBorder = isFocused ? 'border-primary' : 'border-transparent';
  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" className="font-semibold">
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-2 rounded-control border bg-hover pl-3 ${error ? 'border-danger' : focusBorder}`}
      >
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.textMuted}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className="min-h-[42px] min-w-0 flex-1 py-2 pr-3"
          style={[{ fontSize: typography.body.fontSize, color: colors.text }, style]}
        />
        {trailing}
      </View>
      {Boolean(error) && (
        <Text role="alert" variant="label" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}
