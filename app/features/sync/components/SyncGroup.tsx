import type { ReactNode } from 'react';
import { canSync } from '../../../../contract/entitlement';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { t } from '../../../i18n';
import { useDatabaseState, useRuntime } from '../../../runtime/RuntimeContext';
import { useSignedInUser } from '../../auth/sessionStore';
import { useEntitlement } from '../../billing/entitlementStore';
import { confirmForeignTabs } from '../confirmForeignTabs';
import { listForeignTabs } from '../foreignTabs';
import { listFailures } from '../syncStatus';
import { useSyncStatus } from '../syncStores';
import { FailedChanges } from './FailedChanges';
import { SyncStatusRow } from './SyncStatusRow';

/** The "Sync" group of the Account screen. */
export function SyncGroup(): ReactNode {
  const runtime = useRuntime();
  const user = useSignedInUser();
  const hasSyncPlan = canSync(useEntitlement());
  const hasFailures = useSyncStatus((state) => listFailures(state).length > 0);
  const foreignTabCount = useDatabaseState(({ tabs }) =>
    user ? listForeignTabs(tabs, user.id).length : 0,
  );

  return (
    <ListGroup title={t('sync.title')}>
      {user && hasSyncPlan ? (
        <SyncStatusRow />
      ) : (
        <ListRow
          icon="cloud-offline-outline"
          iconColor="textMuted"
          label={t('sync.off')}
          detail={t(hasSyncPlan ? 'sync.signedOutDetail' : 'sync.offDetail')}
        />
      )}
      {hasFailures && <FailedChanges />}
      {foreignTabCount > 0 && (
        <ListRow
          icon="albums-outline"
          label={t('sync.foreignTabs.row', { count: foreignTabCount })}
          detail={t('sync.foreignTabs.rowDetail')}
          trailingIcon="chevron-forward"
          onPress={() => confirmForeignTabs(runtime)}
        />
      )}
    </ListGroup>
  );
}
