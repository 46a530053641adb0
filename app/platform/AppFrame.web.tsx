import '../design/browser.css';
import { useEffect, useInsertionEffect, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '../design/theme';
import { View } from './View';
import { recoverLostFocus } from './web/lostFocus';

/** The window dimensions are those of the visual viewport, which excludes an on-screen keyboard. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const { height } = useWindowDimensions();
  const { colorScheme, colors, typography } = useTheme();
  // This restyles the whole page, so it precedes the layout effects that measure it.
  useInsertionEffect(() => {
    const { style } = document.documentElement;
    style.colorScheme = colorScheme;
    for (const [variant, { fontSize, lineHeight }] of Object.entries(typography)) {
      style.setProperty(`--font-size-${variant}`, `${fontSize}px`);
      style.setProperty(`--line-height-${variant}`, `${lineHeight}px`);
    }
    for (const meta of document.querySelectorAll('meta[name="theme-color"]')) {
      meta.setAttribute('content', colors.background);
    }
  }, [colorScheme, colors, typography]);
  useEffect(() => recoverLostFocus(), []);
  return <View style={{ flex: 1, maxHeight: height }}>{children}</View>;
}
