import { vars } from 'nativewind';
import { createContext, useContext, useEffect, useMemo, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme, type ViewStyle } from 'react-native';
import { COLORS, TYPE_SCALE, type Colors, type ColorScheme } from './tokens';

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  /** `TYPE_SCALE` at the text size that the user chose. */
  typography: typeof TYPE_SCALE;
  /** Defines the colour classes for a subtree; the root view and each portal apply it. */
  variables: ViewStyle;
}

function createTheme(colorScheme: ColorScheme, textScale: number): Theme {
  const colors = COLORS[colorScheme];
  const typography = Object.entries(TYPE_SCALE).map(([variant, { fontSize, lineHeight }]) => [
    variant,
    { fontSize: Math.round(fontSize * textScale), lineHeight: Math.round(lineHeight * textScale) },
  ]);
  const variables = Object.entries(colors).map(([name, value]) => [`--color-${name}`, value]);
  return {
    colorScheme,
    colors,
    typography: Object.fromEntries(typography) as typeof TYPE_SCALE,
    variables: vars(Object.fromEntries(variables)),
  };
}

const ThemeContext = createContext(createTheme('light', 1));

interface ThemeProviderProps {
  preference?: ColorScheme | 'system';
  textScale?: number;
  children: ReactNode;
}

export function ThemeProvider({
  preference = 'system',
  textScale = 1,
  children,
}: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  const theme = useMemo(() => createTheme(colorScheme, textScale), [colorScheme, textScale]);
  useEffect(() => {
    // Themes the keyboard, the share sheet and the text menus.
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
