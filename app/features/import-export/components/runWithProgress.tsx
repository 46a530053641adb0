import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { openDialog } from '../../../components/dialog/dialogStore';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { isStorageFullError } from '../../../data/storage';
import { t } from '../../../i18n';
import { View } from '../../../platform/View';
import { FileProblemError, JobCancelledError, type Job } from '../job';

export type JobOutcome = 'finished' | 'cancelled' | 'overLimit' | 'storageFull' | 'failed';

interface JobProgressProps {
  title: string;
  job: Job;
  outcome: Promise<JobOutcome>;
  onSettled: () => void;
}

function JobProgress({ title, job, outcome, onSettled }: JobProgressProps): ReactNode {
  const { processedCount, totalCount } = useStore(job.progress);
  useEffect(() => void outcome.then(() => onSettled()), [outcome, onSettled]);
  return (
    <View className="gap-3 py-3">
      <ProgressBar label={title} fraction={totalCount === 0 ? 0 : processedCount / totalCount} />
      <Text
        variant="label"
        color="textMuted"
        className="text-center"
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {totalCount === 0
          ? t('importExport.preparing')
          : t('importExport.progress', {
              processedCount,
              count: Math.max(processedCount, totalCount),
            })}
      </Text>
    </View>
  );
}

function classifyError(error: unknown): JobOutcome {
  if (error instanceof JobCancelledError) return 'cancelled';
  if (error instanceof FileProblemError) return 'overLimit';
  if (error instanceof Error && isStorageFullError(error)) return 'storageFull';
  console.error('Import or export failed', error);
  return 'failed';
}

/** Shows the progress of `job` in a dialog until `work` settles. */
export async function runWithProgress(
  title: string,
  job: Job,
  work: () => Promise<void>,
): Promise<JobOutcome> {
  const outcome = Promise.resolve()
    .then(work)
    .then((): JobOutcome => 'finished', classifyError);
  await openDialog({
    title,
    renderContent: (close) => (
      <JobProgress title={title} job={job} outcome={outcome} onSettled={close} />
    ),
    renderFooter: (close) => (
      <Button label={t('common.cancel')} variant="secondary" onPress={() => close()} />
    ),
  });
  // Closing the dialog early, in any way, cancels the job.
  job.cancel();
  return outcome;
}
