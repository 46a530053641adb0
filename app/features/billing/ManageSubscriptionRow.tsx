import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/toast/toastStore';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/RuntimeContext';
import { openStorePage } from './entitlementChecks';

export function ManageSubscriptionRow({ url }: { url: string }): ReactNode {
  const runtime = useRuntime();
  return (
    <ListRow
      icon="card-outline"
      label={t('account.manageSubscription')}
      trailingIcon="open-outline"
      onPress={() =>
        openStorePage(runtime, url).catch(() => showToast({ message: t('account.storeFailed') }))
      }
    />
  );
}
