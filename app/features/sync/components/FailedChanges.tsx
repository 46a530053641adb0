import { useEffect, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { selectTab } from '../../../data/selectors';
import type { DatabaseState } from '../../../data/state';
import { t } from '../../../i18n';
import { View } from '../../../platform/View';
import { useDatabaseState, useRuntime } from '../../../runtime/RuntimeContext';
import { reportReadError } from '../../storage-status/reportReadError';
import { listFailures, type SyncFailure } from '../syncStatus';
import { getSyncHandle, useSyncStatus } from '../syncStores';

const MAX_LISTED_COUNT = 5;

function selectName(state: DatabaseState, { entityId, noteId }: SyncFailure): string {
  if (noteId === null) return selectTab(state, entityId)?.name ?? '';
  const firstLine = state.summaries.get(noteId)?.previewLines[0];
  return state.notes.get(noteId)?.title.trim() || firstLine || t('common.untitledNote');
}

function FailureItem({ failure }: { failure: SyncFailure }): ReactNode {
  const { database } = useRuntime();
  const { noteId, reason } = failure;
  const name = useDatabaseState((state) => selectName(state, failure));
  useEffect(() => {
    if (noteId !== null) database.loadNotes([noteId]).catch(reportReadError);
  }, [database, noteId]);
  return (
    <View className="items-start">
      <Text variant="label" numberOfLines={1} className="max-w-full font-semibold">
        {name}
      </Text>
      <Text variant="label" color="textMuted">
        {t(`sync.failed.${reason}`)}
      </Text>
    </View>
  );
}

/** Offers Retry, and names the notes and tabs whose changes failed. */
export function FailedChanges(): ReactNode {
  const runtime = useRuntime();
  const failures = listFailures(useSyncStatus((state) => state));
  const failureByKey = new Map(
    failures.map((failure) => [`${failure.noteId ?? failure.entityId}:${failure.reason}`, failure]),
  );
  return (
    <View>
      <ListRow
        icon="alert-circle-outline"
        iconColor="danger"
        label={t('sync.failed.title', { count: failures.length })}
        detail={t('sync.failed.detail')}
        trailing={
          <Button
            variant="plain"
            label={t('common.retry')}
            className="-mx-3"
            onPress={() => getSyncHandle(runtime).engine?.retryFailed()}
          />
        }
      />
      <View className="gap-2 pb-3 pl-[50px] pr-4">
        {[...failureByKey].slice(0, MAX_LISTED_COUNT).map(([key, failure]) => (
          <FailureItem key={key} failure={failure} />
        ))}
      </View>
    </View>
  );
}
