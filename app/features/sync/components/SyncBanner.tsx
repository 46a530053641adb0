import { useEffect, useState, type ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { ProgressBar } from '../../../components/ProgressBar';
import { t } from '../../../i18n';
import { View } from '../../../platform/View';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { listFailures, type SyncStatus } from '../syncStatus';
import { getSyncHandle, useSyncStatus } from '../syncStores';

/** A shorter sync shows no banner, which would only move the list down and back. */
const PROGRESS_DELAY_MS = 700;

function selectOfflineCount({ status, pendingCount, lastSyncedAt }: SyncStatus): number | null {
  return status === 'offline' && (pendingCount > 0 || lastSyncedAt === null) ? pendingCount : null;
}

function selectProblem(state: SyncStatus): string | null {
  if (state.status === 'error') return t('sync.error', { count: state.pendingCount });
  // Offline, an interrupted transfer is expected, and is retried automatically.
  const failures = listFailures(state).filter(
    ({ reason }) => reason !== 'interrupted' || state.status !== 'offline',
  );
  if (failures.length === 0) return null;
  return failures.every(({ reason }) => reason === 'quota_exceeded')
    ? t('sync.transfer.storageFull')
    : t('sync.failed.title', { count: failures.length });
}

function ProgressBanner({ progress }: { progress: number }): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), PROGRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isVisible && (
      <View>
        <Banner icon="sync-outline" tone="info" message={t('sync.syncing')} />
        <View className="bg-selection px-4 pb-2">
          <ProgressBar fraction={progress} label={t('sync.syncing')} />
        </View>
      </View>
    )
  );
}

/** Renders nothing, and does not re-render, while sync is off or keeping up. */
export function SyncBanner(): ReactNode {
  const runtime = useRuntime();
  const offlineCount = useSyncStatus(selectOfflineCount);
  const problem = useSyncStatus(selectProblem);
  const progress = useSyncStatus((state) => state.progress);
  if (offlineCount !== null) {
    return (
      <Banner icon="cloud-offline-outline" message={t('sync.offline', { count: offlineCount })} />
    );
  }
  if (problem !== null) {
    const onPress = (): void => getSyncHandle(runtime).engine?.retryFailed();
    return (
      <Banner
        icon="alert-circle-outline"
        message={problem}
        action={{ label: t('common.retry'), onPress }}
      />
    );
  }
  return progress !== null && <ProgressBanner progress={progress} />;
}
