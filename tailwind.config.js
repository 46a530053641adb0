// Tailwind loads this file through jiti, which compiles the TypeScript import.
const { COLORS, RADII, TYPE_SCALE } = require('./app/design/tokens.ts');

// Their resets and --tw-* defaults match every element, which slows each style recalculation.
const UNUSED_GLOBAL_PLUGINS = [
  'preflight',
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

module.exports = {
  content: [`${__dirname}/app/**/*.tsx`, `${__dirname}/dev/**/*.tsx`],
  // Text.web.tsx builds these names at run time.
  safelist: Object.keys({ ...COLORS.light, ...TYPE_SCALE }).map((name) => `text-${name}`),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: Object.fromEntries(UNUSED_GLOBAL_PLUGINS.map((name) => [name, false])),
  future: { hoverOnlyWhenSupported: true },
  theme: {
    colors: {
      transparent: 'transparent',
      white: '#FFFFFF',
      black: '#000000',
      ...Object.fromEntries(
        Object.keys(COLORS.light).map((name) => [name, `var(--color-${name})`]),
      ),
    },
    fontSize: Object.fromEntries(
      Object.keys(TYPE_SCALE).map((name) => [
        name,
        [`var(--font-size-${name})`, `var(--line-height-${name})`],
      ]),
    ),
    extend: { borderRadius: { control: `${RADII.control}px`, dialog: `${RADII.dialog}px` } },
  },
};
