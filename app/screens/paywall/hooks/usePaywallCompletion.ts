import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { canSync } from '../../../../contract/entitlement';
import { showToast } from '../../../components/toast/toastStore';
import { useEntitlement } from '../../../features/billing/entitlementStore';
import { getBlockedActions, type PaywallRoute } from '../../../features/billing/paywall';
import { t } from '../../../i18n';
import { useRuntime } from '../../../runtime/RuntimeContext';
import type { Purchase } from './usePurchase';

/**
 * Closes the Paywall after a purchase and runs the blocked action. An action that the tab limit
 * blocked also runs when the plan arrives another way, such as by signing in.
 */
export function usePaywallCompletion(route: PaywallRoute, { action, status }: Purchase): void {
  const navigation = useNavigation();
  const blockedActions = getBlockedActions(useRuntime());
  const entitlement = useEntitlement();
  const isPurchased = status === 'success';
  const isUnblocked =
    route === 'PlanRequired'
      ? isPurchased && canSync(entitlement)
      : entitlement.plan !== 'free' && (isPurchased || blockedActions.get(route) !== undefined);
  const isComplete = useIsFocused() && isUnblocked && status !== 'pending';

  const completePaywall = useEffectEvent(() => {
    const blockedAction = blockedActions.get(route);
    navigation.goBack();
    if (isPurchased && action) showToast({ message: t(`paywall.success.${action}`) });
    blockedAction?.();
  });
  useEffect(() => {
    if (isComplete) completePaywall();
  }, [isComplete]);
  useEffect(
    () => navigation.addListener('beforeRemove', () => blockedActions.delete(route)),
    [navigation, blockedActions, route],
  );
}
