import { Platform } from 'react-native';
import { useSetting } from './settingsStore';

const MONOSPACE_FONT_FAMILY = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: 'ui-monospace, "SF Mono", Menlo, "Cascadia Mono", Consolas, monospace',
});

/** Returns the font family of section bodies; undefined selects the system font. */
export function useBodyFontFamily(): string | undefined {
  return useSetting('isMonospace') ? MONOSPACE_FONT_FAMILY : undefined;
}
