import type { RouteDefinition, RouteName } from '../routeTypes';
import { accountRoutes } from './accountRoutes';
import { scanRoutes } from './scanRoutes';
import { settingsRoutes } from './settingsRoutes';
import { workspaceRoutes } from './workspaceRoutes';

export const ROUTES = Object.entries({
  ...workspaceRoutes,
  ...scanRoutes,
  ...accountRoutes,
  ...settingsRoutes,
}) as [RouteName, RouteDefinition<RouteName>][];
