import type { ReactNode } from 'react';
import type { Product } from '../../../../contract/api';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { Products } from '../../../features/billing/billing';
import { t } from '../../../i18n';
import { View } from '../../../platform/View';

interface PlanCardProps {
  product: Product;
  description: string;
  /** Undefined until the products have loaded. */
  products: Products | undefined;
  isLoading: boolean;
  /** Says that the user has this plan. */
  ownership?: string;
  /** The buttons. */
  children: ReactNode;
}

export function PlanCard({
  product,
  description,
  products,
  isLoading,
  ownership,
  children,
}: PlanCardProps): ReactNode {
  const price = products?.prices[product];
  const border =
    product === 'proEverywhere' ? 'border-2 border-primary p-[15px]' : 'border border-border p-4';
  return (
    <View className={`gap-2 rounded-dialog ${border}`}>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text role="heading" aria-level={2} className="font-semibold">
            {t(`plans.name.${product}`)}
          </Text>
          {price && (
            <Text className="font-semibold">
              {t(`paywall.price.${product}`, {
                price: price.amount.toLocaleString(undefined, {
                  style: 'currency',
                  currency: price.currency,
                }),
              })}
            </Text>
          )}
          {isLoading && (
            <View
              accessible
              role="progressbar"
              aria-label={t('paywall.loadingPrice')}
              className="h-4 w-24 rounded-full bg-pressed"
            />
          )}
        </View>
        <Text variant="label" color="textMuted">
          {description}
        </Text>
      </View>
      {ownership !== undefined && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="checkmark-circle" size={18} color="primary" />
          <Text variant="label" color="primary" className="flex-1 font-semibold">
            {ownership}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
}
