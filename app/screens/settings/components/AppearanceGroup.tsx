import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ListGroup } from '../../../components/ListGroup';
import { Text } from '../../../components/Text';
import { TYPE_SCALE } from '../../../design/tokens';
import {
  getSettingsStore,
  TEXT_SCALES,
  type Settings,
} from '../../../features/settings/settingsStore';
import { useBodyFontFamily } from '../../../features/settings/useBodyFontFamily';
import { t } from '../../../i18n';
import { View } from '../../../platform/View';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { OptionButtons } from './OptionButtons';

const THEMES: Settings['theme'][] = ['system', 'light', 'dark'];
const TEXT_SIZES = Object.keys(TEXT_SCALES) as Settings['textSize'][];

function TextSample(): ReactNode {
  return (
    <View className="mx-4 mb-4 gap-1 rounded-control border border-border bg-background p-3">
      <Text variant="label" color="primary" className="font-semibold">
        {t('settings.sampleHeading')}
      </Text>
      <Text style={{ fontFamily: useBodyFontFamily() }}>{t('settings.sampleBody')}</Text>
    </View>
  );
}

export function AppearanceGroup(): ReactNode {
  const store = getSettingsStore(useRuntime());
  const settings = useStore(store);
  return (
    <ListGroup title={t('settings.appearance')}>
      <OptionButtons
        label={t('settings.theme')}
        options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={settings.theme}
        onChange={(theme) => store.setState({ theme })}
      />
      <OptionButtons
        label={t('settings.textSize')}
        options={TEXT_SIZES.map((value) => ({
          value,
          label: t(`settings.textSizes.${value}`),
          glyph: {
            text: t('settings.textSizeGlyph'),
            fontSize: TYPE_SCALE.body.fontSize * TEXT_SCALES[value],
          },
        }))}
        value={settings.textSize}
        onChange={(textSize) => store.setState({ textSize })}
      />
      <View>
        <OptionButtons
          label={t('settings.font')}
          options={[
            { value: false, label: t('settings.fonts.standard') },
            { value: true, label: t('settings.fonts.monospace') },
          ]}
          value={settings.isMonospace}
          onChange={(isMonospace) => store.setState({ isMonospace })}
        />
        <TextSample />
      </View>
    </ListGroup>
  );
}
