import type { LinkingOptions } from '@react-navigation/native';
import { ROUTES } from './routes';
import type { RouteParams } from './routeTypes';

export function createLinkingOptions(apiBaseUrl: string | null): LinkingOptions<RouteParams> {
  return {
    prefixes: apiBaseUrl ? ['softreturn://', apiBaseUrl] : ['softreturn://'],
    config: {
      initialRouteName: 'Workspace',
      screens: Object.fromEntries(
        ROUTES.flatMap(([name, { path }]) => (path === undefined ? [] : [[name, path]])),
      ),
    },
  };
}
