import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import { useMemo, type ReactNode } from 'react';
import { closeMenus } from '../components/dialog/dialogStore';
import { useIsPanelLayout } from '../design/layout';
import { useTheme } from '../design/theme';
import { useRuntime } from '../runtime/RuntimeContext';
import { createStack } from './createStack';
import { createLinkingOptions } from './linking';
import { navigationRef } from './navigationRef';
import { ROUTES } from './routes';
import type { RouteParams } from './routeTypes';

const Stack = createStack<RouteParams>();

const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  // Without a bounded card a list has no viewport and mounts every row.
  cardStyle: { flex: 1 },
};

const PRESENTATION_OPTIONS = {
  // A phone gives the screen below an unanimated one display: none, which discards scroll offsets.
  main: { animation: 'fade', gestureEnabled: false },
  page: {},
  modal: { animation: 'slide_from_bottom', gestureEnabled: false },
  panel: { animation: 'none', presentation: 'transparentModal', gestureEnabled: false },
} satisfies Record<string, StackNavigationOptions>;

export function AppNavigator(): ReactNode {
  const { apiBaseUrl } = useRuntime().services;
  const { colors, colorScheme } = useTheme();
  const hasPanels = useIsPanelLayout();
  const linking = useMemo(() => createLinkingOptions(apiBaseUrl), [apiBaseUrl]);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...colors, card: colors.background, notification: colors.danger },
    }),
    [colors, colorScheme],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      onStateChange={closeMenus}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {ROUTES.map(([name, { component, presentation }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={
              PRESENTATION_OPTIONS[hasPanels && presentation === 'modal' ? 'panel' : presentation]
            }
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
