import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import type { AccountRouteParams } from './routes/accountRoutes';
import type { ScanRouteParams } from './routes/scanRoutes';
import type { SettingsRouteParams } from './routes/settingsRoutes';
import type { WorkspaceRouteParams } from './routes/workspaceRoutes';

export type RouteParams = WorkspaceRouteParams &
  ScanRouteParams &
  AccountRouteParams &
  SettingsRouteParams;
export type RouteName = keyof RouteParams;
export type ScreenProps<Name extends RouteName> = StackScreenProps<RouteParams, Name>;

export interface RouteDefinition<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>> & { preload?: () => Promise<void> };
  /** `main` renders `MainLayout`, `modal` renders `ModalScreen`, and `page` renders `Screen`. */
  presentation: 'main' | 'modal' | 'page';
  /** The URL path. A route without one cannot be opened by a link or a reload. */
  path?: string;
}

export type RouteDefinitions<Params> = {
  [Name in keyof Params & RouteName]?: RouteDefinition<Name>;
};
