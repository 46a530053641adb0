import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { isStorageFullError } from '../../data/storage';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/RuntimeContext';

/** Reports a failing write, or values that were quarantined. */
export function StorageBanner(): ReactNode {
  const { database } = useRuntime();
  const writeError = useStore(database.status, (status) => status.writeError);
  const quarantinedCount = useStore(database.status, (status) => status.quarantinedCount);
  if (writeError) {
    return (
      <Banner
        icon="warning-outline"
        message={t(isStorageFullError(writeError) ? 'storage.full' : 'storage.writeFailed')}
        action={{ label: t('common.retry'), onPress: database.waitForWrites }}
      />
    );
  }
  return (
    quarantinedCount > 0 && (
      <Banner
        icon="warning-outline"
        message={t('storage.quarantined', { count: quarantinedCount })}
        onDismiss={() => database.status.setState({ quarantinedCount: 0 })}
      />
    )
  );
}
