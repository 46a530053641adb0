import type { ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../design/theme';
import { t } from '../../../i18n';
import { View } from '../../../platform/View';

const PLANS = ['free', 'proLocal', 'proEverywhere'] as const;
const FEATURES = [
  { name: 'tabs', values: ['oneTab', 'unlimited', 'unlimited'] },
  { name: 'tools', values: ['included', 'included', 'included'] },
  { name: 'sync', values: ['excluded', 'excluded', 'included'] },
] as const;
const FEATURE_COLUMN_FLEX = 12;
/** `minWidthEm` fits the longest word of the column. */
const PLAN_COLUMNS = [
  { flex: 4, minWidthEm: 2.4 },
  { flex: 8, minWidthEm: 4.9 },
  { flex: 10, minWidthEm: 5.2 },
];
/** Four columns fit a 320 px screen up to this system font scale. */
const MAX_FONT_SCALE = 1.1;

type FeatureValue = (typeof FEATURES)[number]['values'][number];

function FeatureMark({ value }: { value: FeatureValue }): ReactNode {
  const label = t(`paywall.table.${value}`);
  if (value === 'oneTab' || value === 'unlimited') {
    return (
      <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE} className="text-center">
        {label}
      </Text>
    );
  }
  const isIncluded = value === 'included';
  return (
    <View accessible role="img" aria-label={label}>
      <Icon
        name={isIncluded ? 'checkmark' : 'remove'}
        size={18}
        color={isIncluded ? 'primary' : 'textMuted'}
      />
    </View>
  );
}

export function PlanTable(): ReactNode {
  const { fontSize = 0 } = useTheme().typography.label;
  const columnStyles = PLAN_COLUMNS.map(({ flex, minWidthEm }) => ({
    flex,
    minWidth: minWidthEm * fontSize,
  }));
  const rowClassName = 'flex-row items-center border-b border-border py-2';
  return (
    <View role="table" aria-label={t('paywall.table.label')} className="mt-1">
      <View role="row" className={rowClassName}>
        <View role="cell" style={{ flex: FEATURE_COLUMN_FLEX }} />
        {PLANS.map((plan, index) => (
          <View key={plan} role="columnheader" style={columnStyles[index]} className="items-center">
            <Text
              variant="caption"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className="text-center font-semibold"
            >
              {t(`plans.name.${plan}`)}
            </Text>
          </View>
        ))}
      </View>
      {FEATURES.map(({ name, values }) => (
        <View key={name} role="row" className={rowClassName}>
          <View role="rowheader" style={{ flex: FEATURE_COLUMN_FLEX }}>
            <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t(`paywall.table.${name}`)}
            </Text>
          </View>
          {values.map((value, index) => (
            <View key={index} role="cell" style={columnStyles[index]} className="items-center">
              <FeatureMark value={value} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
