import { describeError } from '../../features/api/describeError';
import type { NoticeProps } from '../../features/api/Notice';
import { PurchaseCancelledError } from '../../features/billing/billing';
import { t } from '../../i18n';
import type { Purchase } from './hooks/usePurchase';

/** Returns the notice for a purchase that is running, or that left the plan unchanged. */
export function describePurchase({ action, status, error, cancel }: Purchase): NoticeProps | null {
  const kind = action === 'restore' ? 'restore' : 'purchase';
  if (status === 'pending' && action !== 'startTrial') {
    return {
      tone: 'info',
      title: t('paywall.pending.title'),
      detail: t(`paywall.pending.${kind}`),
      action: { label: t('common.cancel'), onPress: cancel },
    };
  }
  if (status === 'empty' || error instanceof PurchaseCancelledError) {
    return {
      tone: 'info',
      title: t(`paywall.unchanged.${kind}.title`),
      detail: t(`paywall.unchanged.${kind}.detail`),
    };
  }
  return error && describeError(error, kind === 'restore' ? 'unknown' : 'purchaseFailed');
}
