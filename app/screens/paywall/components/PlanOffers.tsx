import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { canSync, type Entitlement } from '../../../../contract/entitlement';
import { Button, type ButtonVariant } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { hasErrorCode } from '../../../features/api/apiClient';
import type { Products, PurchaseAction } from '../../../features/billing/billing';
import { describePlan } from '../../../features/billing/describePlan';
import { t } from '../../../i18n';
import { navigateTo } from '../../../navigation/navigationRef';
import { DEVICE_KIND } from '../../../platform/deviceKind';
import { View } from '../../../platform/View';
import { useCurrentTime } from '../../../runtime/useCurrentTime';
import type { Purchase } from '../hooks/usePurchase';
import { PlanCard } from './PlanCard';

const NO_PRODUCTS: Products = {
  prices: { proLocal: null, proEverywhere: null },
  isTrialAvailable: false,
  canPurchase: false,
  canRestore: false,
  manageUrl: null,
};

interface PlanOffersProps {
  entitlement: Entitlement;
  productsQuery: UseQueryResult<Products>;
  purchase: Purchase;
  /** Omits Pro Local, which would not let the user sign in. */
  isSyncRequired: boolean;
  canSignIn: boolean;
}

/** Until the products are known every button is offered, and a press reports any failure. */
export function PlanOffers({
  entitlement,
  productsQuery,
  purchase,
  isSyncRequired,
  canSignIn,
}: PlanOffersProps): ReactNode {
  const products = hasErrorCode(productsQuery.error, 'no_server')
    ? NO_PRODUCTS
    : productsQuery.data;
  const { isTrialAvailable = true, canPurchase = true, canRestore = true } = products ?? {};
  const { ownsProLocal, trialEndsAt } = entitlement.purchases;
  const hasSync = canSync(entitlement);
  const isSubscribed = hasSync && entitlement.state !== 'trial';
  const canStartTrial = isTrialAvailable && trialEndsAt === null && !hasSync;
  const planDetail = useCurrentTime((now) => describePlan(entitlement, now).detail);
  const terms = [
    t('paywall.proEverywhere'),
    (canStartTrial || entitlement.state === 'trial') && t('paywall.trialTerms'),
    trialEndsAt !== null && !hasSync && t('paywall.trialUsed'),
    canPurchase && !isSubscribed && t('paywall.renewalTerms'),
  ];

  function renderButton(action: PurchaseAction, variant: ButtonVariant): ReactNode {
    const isPending = purchase.status === 'pending';
    return (
      <Button
        label={t(`paywall.action.${action}`)}
        variant={variant}
        isBusy={isPending && purchase.action === action}
        disabled={isPending && purchase.action !== action}
        onPress={() => purchase.start(action)}
      />
    );
  }

  return (
    <View className="gap-3">
      <PlanCard
        product="proEverywhere"
        description={terms.filter(Boolean).join(' ')}
        products={products}
        isLoading={productsQuery.isPending}
        ownership={hasSync ? planDetail : undefined}
      >
        {canStartTrial && renderButton('startTrial', 'primary')}
        {canPurchase &&
          !isSubscribed &&
          renderButton('subscribeEverywhere', canStartTrial ? 'secondary' : 'primary')}
      </PlanCard>
      {!isSyncRequired && (
        <PlanCard
          product="proLocal"
          description={t(`paywall.${hasSync ? 'proLocalFallback' : 'proLocal'}.${DEVICE_KIND}`)}
          products={products}
          isLoading={productsQuery.isPending}
          ownership={ownsProLocal ? t('paywall.owned') : undefined}
        >
          {canPurchase && !ownsProLocal && renderButton('buyProLocal', 'secondary')}
        </PlanCard>
      )}
      {!canPurchase && productsQuery.isSuccess && (
        <Text variant="label" color="textMuted" className="text-center">
          {t('paywall.purchasesClosed')}
        </Text>
      )}
      <View className="-mt-1 flex-row flex-wrap justify-center">
        {canRestore && renderButton('restore', 'plain')}
        {canSignIn && (
          <Button variant="plain" label={t('signIn.title')} onPress={() => navigateTo('SignIn')} />
        )}
      </View>
    </View>
  );
}
