const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F2F3F5',
  /** Dialogs and other layers above the page. */
  elevated: '#FFFFFF',
  text: '#1F2024',
  textMuted: '#62656D',
  border: '#DFE1E5',
  primary: '#0066DB',
  onPrimary: '#FFFFFF',
  selection: '#E8F1FD',
  danger: '#C9252D',
  warning: '#FFF4D6',
  onWarning: '#6B4A00',
  /** The toast, which inverts the page. */
  inverse: '#1F2024',
  onInverse: '#FFFFFF',
  inversePrimary: '#7DBBFF',
  /** Translucent, so that they suit any background. */
  hover: 'rgba(31, 32, 36, 0.055)',
  pressed: 'rgba(31, 32, 36, 0.11)',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  background: '#1A1A1A',
  surface: '#2A2A2C',
  elevated: '#2A2A2C',
  text: '#F5F5F6',
  textMuted: '#A4A6AD',
  border: '#38383A',
  primary: '#5AA9FF',
  onPrimary: '#0B1B2E',
  selection: '#1C2C40',
  danger: '#FF7B72',
  warning: '#3A2F12',
  onWarning: '#F3D27A',
  inverse: '#F5F5F6',
  onInverse: '#1F2024',
  inversePrimary: '#0058BD',
  hover: 'rgba(255, 255, 255, 0.07)',
  pressed: 'rgba(255, 255, 255, 0.13)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** For marks, never for text. `Tab.color` is an index into this list. */
export const TAB_COLORS = [
  { name: 'blue', value: '#2F7DE1' },
  { name: 'orange', value: '#E0701B' },
  { name: 'green', value: '#2E9E5B' },
  { name: 'purple', value: '#8E5BD9' },
  { name: 'pink', value: '#D9487F' },
  { name: 'teal', value: '#12959E' },
  { name: 'gold', value: '#B8860B' },
  { name: 'grey', value: '#7A808A' },
] as const;

export function getTabColor(colorIndex: number): string {
  return (TAB_COLORS[colorIndex] ?? TAB_COLORS[0]).value;
}

export const TYPE_SCALE = {
  title: { fontSize: 22, lineHeight: 30 },
  header: { fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 24 },
  label: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof TYPE_SCALE;

export const RADII = { control: 10, dialog: 14 };
export const SHADOWS = {
  raised: '0 3px 10px rgba(0, 0, 0, 0.22)',
  dialog: '0 12px 40px rgba(0, 0, 0, 0.25)',
};
export const MOTION_DURATION_MS = 200;
export const FADE_DURATION_MS = 150;
export const WIDE_LAYOUT_MIN_WIDTH = 900;
export const PANEL_LAYOUT_MIN_SIZE = 600;
/** The side rail and the note list of a wide layout. */
export const RAIL_WIDTH = 76;
export const LIST_WIDTH = 360;
