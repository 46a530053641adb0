import { useRef } from 'react';
import type { View } from 'react-native';
import type { TouchableProps } from '../../components/Touchable';

const STEP_BY_KEY: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** Returns each radio's props. The group is one tab stop, and arrow keys move its selection. */
export function useRadioGroup<Value>(
  values: readonly Value[],
  checkedValue: Value | undefined,
  onChange: (value: Value) => void,
): (value: Value) => TouchableProps {
  const radiosRef = useRef<(View | null)[]>([]);
  return function getRadioProps(value) {
    const index = values.indexOf(value);
    return {
      ref: (radio) => void (radiosRef.current[index] = radio),
      role: 'radio',
      'aria-checked': value === checkedValue,
      tabIndex: value === checkedValue ? 0 : -1,
      onPress: () => onChange(value),
      onKeyDown(event) {
        const step = STEP_BY_KEY[event.key];
        if (!step) return;
        event.preventDefault();
        const nextIndex = (index + step + values.length) % values.length;
        const nextValue = values[nextIndex];
        if (nextValue !== undefined) onChange(nextValue);
        radiosRef.current[nextIndex]?.focus();
      },
    };
  };
}
