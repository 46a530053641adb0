import type { ReactNode } from 'react';
import type { Attachment } from '../../../../contract/records';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';
import { View } from '../../../platform/View';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { getSyncHandle, useSyncStatus } from '../syncStores';

const MIN_VISIBLE_FRACTION = 0.1;

/** Shows the progress of an upload or download along the bottom edge of its parent. */
export function TransferOverlay({ attachment }: { attachment: Attachment }): ReactNode {
  const { id, fileName: name, localUri } = attachment;
  const transfer = useSyncStatus((state) => state.transfers[id]);
  if (!transfer || !('progress' in transfer)) return null;
  return (
    <View className="pointer-events-none absolute inset-x-1.5 bottom-0.5 rounded-full bg-background p-px">
      <ProgressBar
        fraction={Math.max(transfer.progress, MIN_VISIBLE_FRACTION)}
        label={t(localUri === null ? 'sync.transfer.downloading' : 'sync.transfer.uploading', {
          name,
        })}
      />
    </View>
  );
}

/** Sits beside the thumbnail of a failed transfer, so the attachment can still be opened. */
export function TransferRetryButton({ attachment }: { attachment: Attachment }): ReactNode {
  const runtime = useRuntime();
  const hasFailed = useSyncStatus((state) => 'failure' in (state.transfers[attachment.id] ?? {}));
  return (
    hasFailed && (
      <Touchable
        aria-label={t('sync.transfer.retry', { name: attachment.fileName })}
        feedback="opacity"
        className="ml-1 min-h-11 min-w-11 items-center justify-center rounded-control bg-warning px-2"
        onPress={() => getSyncHandle(runtime).engine?.retryFailed()}
      >
        <Icon name="refresh-outline" size={18} color="onWarning" />
        <Text variant="caption" color="onWarning" className="font-semibold">
          {t('common.retry')}
        </Text>
      </Touchable>
    )
  );
}
