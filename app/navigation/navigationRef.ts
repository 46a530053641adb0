import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import type { RouteName, RouteParams } from './routeTypes';

export const navigationRef = createNavigationContainerRef<RouteParams>();

/** Shows the route, returning to it when it is already in the stack. */
export function navigateTo<Name extends RouteName>(
  name: Name,
  ...[params]: undefined extends RouteParams[Name] ? [RouteParams[Name]?] : [RouteParams[Name]]
): void {
  if (navigationRef.isReady())
    navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true }));
}

export function navigateBack(): void {
  if (navigationRef.isReady() && navigationRef.canGoBack()) navigationRef.goBack();
}

export function getCurrentRouteName(): RouteName | undefined {
  return navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined;
}
