import type { ComponentType } from 'react';
import { DELETE_ACCOUNT_PATH, SIGN_IN_PATH } from '../../../contract/api-constants';
import type { LazyComponent } from '../../components/createLazyComponent';
import type * as AccountScreens from '../../screens/accountScreens';
import { createLazyScreen } from '../createLazyScreen';
import type { RouteDefinitions } from '../routeTypes';

export type AccountRouteParams = {
  Account: undefined;
  Paywall: undefined;
  PlanRequired: undefined;
  SignIn: undefined;
  SetPassword: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
};

function createAccountScreen<Props extends object>(
  selectScreen: (screens: typeof AccountScreens) => ComponentType<Props>,
): LazyComponent<Props> {
  return createLazyScreen(async () => selectScreen(await import('../../screens/accountScreens')));
}

const PaywallScreen = createAccountScreen((screens) => screens.PaywallScreen);

export const accountRoutes: RouteDefinitions<AccountRouteParams> = {
  Account: {
    component: createAccountScreen((screens) => screens.AccountScreen),
    presentation: 'main',
    path: 'account',
  },
  Paywall: { component: PaywallScreen, presentation: 'modal', path: 'plans' },
  PlanRequired: { component: PaywallScreen, presentation: 'modal', path: 'sign-in/plans' },
  SignIn: {
    component: createAccountScreen((screens) => screens.SignInScreen),
    presentation: 'modal',
    path: SIGN_IN_PATH,
  },
  SetPassword: {
    component: createAccountScreen((screens) => screens.SetPasswordScreen),
    presentation: 'modal',
    path: 'set-password',
  },
  DeleteAccount: {
    component: createAccountScreen((screens) => screens.DeleteAccountScreen),
    presentation: 'modal',
    path: DELETE_ACCOUNT_PATH,
  },
  Privacy: {
    component: createAccountScreen((screens) => screens.PrivacyScreen),
    presentation: 'modal',
    path: 'privacy',
  },
};
