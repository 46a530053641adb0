import type { ReactNode } from 'react';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useRadioGroup } from '../../../features/keyboard/useRadioGroup';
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

/** A labelled radio group, drawn as a row of buttons that wraps when the labels are too wide. */
export function OptionButtons<Value>({
  label,
  options,
  value,
  onChange,
}: OptionButtonsProps<Value>): ReactNode {
  const getRadioProps = useRadioGroup(
    options.map((option) => option.value),
    value,
    onChange,
  );
  const checkedOption = options.find((option) => option.value === value);

  return (
    <View className="gap-2 px-4 py-3">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text>{label}</Text>
        {checkedOption?.glyph && <Text color="textMuted">{checkedOption.label}</Text>}
      </View>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => {
          const { glyph } = option;
          const isChecked = option === checkedOption;
          return (
            <Touchable
              key={option.label}
              {...getRadioProps(option.value)}
              aria-label={option.label}
              feedback="opacity"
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
