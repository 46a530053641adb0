import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      feedback="opacity"
      onPress={() => onChange(!isChecked)}
      className="min-h-11 flex-row items-center gap-3 rounded-control"
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        color={isChecked ? 'primary' : 'text'}
      />
      <Text className="shrink">{label}</Text>
    </Touchable>
  );
}
