import type { ReactNode } from 'react';
import type { Timestamp } from '../../../../contract/records';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { t } from '../../../i18n';
import { formatRelativeTime } from '../../../i18n/formatTime';
import { View } from '../../../platform/View';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useCurrentTime } from '../../../runtime/useCurrentTime';
import { getSyncHandle, useSyncStatus } from '../syncStores';

/** The status is `off` here only while the engine's code is loading. */
const APPEARANCE_BY_STATUS = {
  off: { icon: 'sync-outline', color: 'primary', detail: 'sync.waiting' },
  syncing: { icon: 'sync-outline', color: 'primary', detail: 'sync.waiting' },
  idle: { icon: 'cloud-done-outline', color: 'primary', detail: 'sync.waiting' },
  offline: { icon: 'cloud-offline-outline', color: 'textMuted', detail: 'sync.offline' },
  error: { icon: 'alert-circle-outline', color: 'danger', detail: 'sync.error' },
} as const;

function formatLastSynced(lastSyncedAt: Timestamp | null, now: Timestamp): string {
  if (lastSyncedAt === null) return t('sync.neverSynced');
  const time = formatRelativeTime(lastSyncedAt, now);
  if (time === t('time.justNow')) return t('sync.syncedJustNow');
  return time === t('time.yesterday') ? t('sync.syncedYesterday') : t('sync.syncedAt', { time });
}

export function SyncStatusRow(): ReactNode {
  const runtime = useRuntime();
  const { status, pendingCount, lastSyncedAt, progress } = useSyncStatus((state) => state);
  const lastSynced = useCurrentTime((now) => formatLastSynced(lastSyncedAt, now));
  const { icon, color, detail } = APPEARANCE_BY_STATUS[status];
  const isBusy = progress !== null || status === 'off';
  const queueText = t(detail, { count: pendingCount });
  const hasProblem = !isBusy && (status === 'offline' || status === 'error');
  const [headline, caption] = hasProblem ? [queueText, lastSynced] : [lastSynced, queueText];
  return (
    <View>
      <ListRow
        icon={icon}
        iconColor={color}
        label={isBusy ? t('sync.syncing') : headline}
        detail={isBusy && pendingCount === 0 ? undefined : caption}
        trailing={
          progress === null && (
            <Button
              variant="plain"
              label={t('sync.syncNow')}
              className="-mx-3"
              onPress={() => getSyncHandle(runtime).engine?.syncNow()}
            />
          )
        }
      />
      {progress !== null && (
        <View className="px-4 pb-3">
          <ProgressBar fraction={progress} label={t('sync.syncing')} />
        </View>
      )}
    </View>
  );
}
