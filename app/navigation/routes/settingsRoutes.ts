import { createLazyScreen } from '../createLazyScreen';
import type { RouteDefinitions } from '../routeTypes';

export type SettingsRouteParams = {
  Settings: undefined;
  Shortcuts: undefined;
};

export const settingsRoutes: RouteDefinitions<SettingsRouteParams> = {
  Settings: {
    component: createLazyScreen(
      async () => (await import('../../screens/settings/SettingsScreen')).SettingsScreen,
    ),
    presentation: 'main',
    path: 'settings',
  },
  Shortcuts: {
    component: createLazyScreen(
      async () => (await import('../../screens/shortcuts/ShortcutsScreen')).ShortcutsScreen,
    ),
    presentation: 'modal',
    path: 'shortcuts',
  },
};
