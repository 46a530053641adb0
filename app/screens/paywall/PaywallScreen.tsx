import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useIsWideLayout } from '../../design/layout';
import { describeError } from '../../features/api/describeError';
import { Notice } from '../../features/api/Notice';
import { useSignedInUser } from '../../features/auth/sessionStore';
import { useEntitlement } from '../../features/billing/entitlementStore';
import type { PaywallRoute } from '../../features/billing/paywall';
import { useProducts } from '../../features/billing/useProducts';
import { t } from '../../i18n';
import { ModalScreen } from '../../navigation/ModalScreen';
import { navigateBack } from '../../navigation/navigationRef';
import { View } from '../../platform/View';
import { useRuntime } from '../../runtime/RuntimeContext';
import { PlanOffers } from './components/PlanOffers';
import { PlanTable } from './components/PlanTable';
import { describePurchase } from './describePurchase';
import { usePaywallCompletion } from './hooks/usePaywallCompletion';
import { usePurchase } from './hooks/usePurchase';

export function PaywallScreen({ route }: { route: { name: PaywallRoute } }): ReactNode {
  const hasServer = useRuntime().services.apiBaseUrl !== null;
  const isSignedIn = useSignedInUser() !== null;
  const entitlement = useEntitlement();
  const productsQuery = useProducts();
  const purchase = usePurchase();
  usePaywallCompletion(route.name, purchase);

  const isSyncRequired = route.name === 'PlanRequired';
  // The server refuses a running trial when the account has had another one, or when the cached
  // trial was restored from a backup without its `customerSecret`.
  const [refusal] = useState<'trialRefused' | 'planRequired'>(
    entitlement.state === 'trial' ? 'trialRefused' : 'planRequired',
  );
  const [offer] = useState<'tabs' | 'comparison'>(
    entitlement.plan === 'free' ? 'tabs' : 'comparison',
  );
  const introduction = isSyncRequired ? refusal : offer;
  const notice =
    describePurchase(purchase) ??
    (productsQuery.error && {
      ...describeError(productsQuery.error),
      action: hasServer ? { label: t('common.retry'), onPress: productsQuery.refetch } : undefined,
    });
  const columnClassName = `w-full max-w-[520px] self-center ${useIsWideLayout() ? 'px-6' : 'px-4'}`;

  return (
    <ModalScreen label={t('paywall.label')} fitsContent>
      <ScreenHeader hasBorder={false} onClose={navigateBack} />
      <ScrollView contentContainerClassName={`gap-4 pb-3 ${columnClassName}`}>
        <View className="gap-1">
          <Text role="heading" variant="title" className="font-bold">
            {t(`paywall.introduction.${introduction}.heading`)}
          </Text>
          <Text color="textMuted">{t(`paywall.introduction.${introduction}.message`)}</Text>
          <PlanTable />
        </View>
        <PlanOffers
          entitlement={entitlement}
          productsQuery={productsQuery}
          purchase={purchase}
          isSyncRequired={isSyncRequired}
          canSignIn={hasServer && !isSignedIn && !isSyncRequired}
        />
      </ScrollView>
      {notice && (
        <View className={`border-t border-border py-3 ${columnClassName}`}>
          <Notice {...notice} />
        </View>
      )}
    </ModalScreen>
  );
}
