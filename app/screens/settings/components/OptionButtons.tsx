import { useRef, type KeyboardEvent, type ReactNode } from 'react';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { View } from '../../../platform/View';

interface Option<Value> {
  value: Value;
  label: string;
  /** Shown on the button instead of `label`, which then appears beside the group's name. */
  glyph?: { text: string; fontSize: number };
}

interface OptionButtonsProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const GLYPH_LINE_HEIGHT = 28;
const STEP_BY_KEY: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** A labelled radio group, drawn as a row of buttons that wraps when the labels are too wide. */
export function OptionButtons<Value>({
  label,
  options,
  value,
  onChange,
}: OptionButtonsProps<Value>): ReactNode {
  const buttonsRef = useRef<(View | null)[]>([]);
  const checkedOption = options.find((option) => option.value === value);

  function moveSelection(event: KeyboardEvent, index: number): void {
    const step = STEP_BY_KEY[event.key];
    if (!step) return;
    event.preventDefault();
    const nextIndex = (index + step + options.length) % options.length;
    const nextOption = options[nextIndex];
    if (nextOption) onChange(nextOption.value);
    buttonsRef.current[nextIndex]?.focus();
  }

  return (
    <View className="gap-2 px-4 py-3">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text>{label}</Text>
        {checkedOption?.glyph && <Text color="textMuted">{checkedOption.label}</Text>}
      </View>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option, index) => {
          const { glyph } = option;
          const isChecked = option === checkedOption;
          return (
            <Touchable
              key={option.label}
              ref={(button) => void (buttonsRef.current[index] = button)}
              role="radio"
              aria-label={option.label}
              aria-checked={isChecked}
              tabIndex={isChecked ? 0 : -1}
              feedback="opacity"
              onPress={() => onChange(option.value)}
              onKeyDown={(event) => moveSelection(event, index)}
              className={`min-h-11 grow items-center justify-center rounded-control border px-2 py-1 ${glyph ? 'basis-0' : ''} ${isChecked ? 'border-primary bg-primary' : 'border-border bg-background hover:border-textMuted'}`}
            >
              <Text
                variant="label"
                color={isChecked ? 'onPrimary' : 'text'}
                className="font-medium"
                style={glyph && { fontSize: glyph.fontSize, lineHeight: GLYPH_LINE_HEIGHT }}
                allowFontScaling={!glyph}
              >
                {glyph?.text ?? option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
