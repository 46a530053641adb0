import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { canSync } from '../../../../contract/entitlement';
import { Badge } from '../../../components/Badge';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../design/theme';
import { describePlan } from '../../../features/billing/describePlan';
import { useEntitlement } from '../../../features/billing/entitlementStore';
import { ManageSubscriptionRow } from '../../../features/billing/ManageSubscriptionRow';
import { openPaywall } from '../../../features/billing/paywall';
import { useProducts } from '../../../features/billing/useProducts';
import { t } from '../../../i18n';
import { View } from '../../../platform/View';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useCurrentTime } from '../../../runtime/useCurrentTime';

export function PlanGroup(): ReactNode {
  const runtime = useRuntime();
  const { colors } = useTheme();
  const entitlement = useEntitlement();
  const now = useCurrentTime((time) => time);
  const { name, detail, badge } = describePlan(entitlement, now);
  const hasSync = canSync(entitlement);
  const productsQuery = useProducts(hasSync);
  const manageUrl = productsQuery.data?.manageUrl;
  return (
    <ListGroup title={t('account.plan')}>
      <View className="gap-0.5 px-4 py-3.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="header" className="font-semibold">
            {name}
          </Text>
          {badge && <Badge {...badge} />}
        </View>
        <Text variant="label" color="textMuted">
          {detail}
        </Text>
      </View>
      <ListRow
        icon="pricetags-outline"
        label={t('account.seePlans')}
        trailingIcon="chevron-forward"
        onPress={() => openPaywall(runtime)}
      />
      {hasSync && manageUrl && <ManageSubscriptionRow url={manageUrl} />}
      {/* Reserves the row, so that the rows below do not move when the URL arrives. */}
      {hasSync && productsQuery.isLoading && (
        <ListRow
          icon="card-outline"
          label={t('account.manageSubscription')}
          trailing={
            <ActivityIndicator
              aria-label={t('common.loading')}
              size={18}
              color={colors.textMuted}
            />
          }
        />
      )}
    </ListGroup>
  );
}
