import { lightFormat } from 'date-fns/lightFormat';
import { showChoiceDialog } from '../../components/dialog/showChoiceDialog';
import { showToast } from '../../components/toast/toastStore';
import { selectTab } from '../../data/selectors';
import { t } from '../../i18n';
import { createOutputFile } from '../../platform/archive/archiveFiles';
import type { OutputFile } from '../../platform/archive/types';
import { FILE_SHARE_METHOD, shareFile } from '../../platform/files/shareFile';
import type { FileHandle, PickedFile } from '../../platform/files/types';
import type { AppRuntime } from '../../runtime/runtime';
import { openPaywall } from '../billing/paywall';
import { getActiveTabId } from '../view-state/viewState';
import { runWithProgress } from './components/runWithProgress';
import { showReport } from './components/showReport';
import { sanitizeStem } from './export/nameAllocator';
import { writeArchive } from './export/writeArchive';
import { importPickedFiles } from './import/importPickedFiles';
import { createJob, type JobReport } from './job';

/** Desktop downloads at once. A share sheet can be dismissed unseen, so a phone offers a button. */
async function deliverArchive(
  archive: FileHandle,
  fileName: string,
  report: JobReport,
): Promise<void> {
  const shareArchive = (): Promise<void> =>
    shareFile({ uri: archive.uri, fileName, mimeType: 'application/zip' }).catch(() =>
      showToast({ message: t('importExport.shareFailed') }),
    );
  const isDownload = FILE_SHARE_METHOD === 'download';
  if (isDownload) await shareArchive();
  await showReport({
    title: t(isDownload ? 'importExport.exportFinished' : 'importExport.exportReady'),
    message: fileName,
    tabCountKey: 'importExport.tabCount',
    report,
    action: isDownload ? undefined : { label: t('importExport.saveOrSend'), onPress: shareArchive },
  });
  archive.release();
}

export async function runExport(runtime: AppRuntime, tabIds: readonly string[]): Promise<void> {
  const { database } = runtime;
  const tabs = database.getState().tabs.filter(({ id }) => tabIds.includes(id));
  const stem = sanitizeStem((tabs.length === 1 && tabs[0]?.name) || t('common.appName'));
  const fileName = `${stem} ${lightFormat(database.getCurrentTime(), 'yyyy-MM-dd')}.zip`;
  const job = createJob(runtime.signal);
  let output: OutputFile | undefined;
  const outcome = await runWithProgress(t('importExport.exporting'), job, () => {
    output = createOutputFile(fileName);
    return writeArchive(runtime, job, tabs, output.appendBytes);
  });
  if (outcome === 'finished')
    return output && deliverArchive(output.finish(), fileName, job.report);
  output?.discard();
  if (outcome === 'cancelled') return;
  await showChoiceDialog({
    title: t('importExport.exportFailed'),
    message: t(`importExport.exportFailures.${outcome}`),
  });
}

function askAboutTabLimit(
  runtime: AppRuntime,
  count: number,
): Promise<'currentTab' | 'paywall' | undefined> {
  const name = selectTab(runtime.database.getState(), getActiveTabId(runtime))?.name ?? '';
  return showChoiceDialog({
    title: t('importExport.tabLimitTitle'),
    message: t('importExport.tabLimitMessage', { count, name }),
    choices: [
      { value: 'currentTab', label: t('importExport.useCurrentTab') },
      { value: 'paywall', label: t('importExport.seePlans'), variant: 'secondary' },
    ],
  });
}

export async function runImport(runtime: AppRuntime, files: PickedFile[]): Promise<void> {
  const job = createJob(runtime.signal);
  const { report } = job;
  let isPaywallRequested = false;
  async function onTabLimit(tabCount: number): Promise<void> {
    const choice = await askAboutTabLimit(runtime, tabCount);
    isPaywallRequested = choice === 'paywall';
    if (choice !== 'currentTab') job.cancel();
  }
  const outcome = await runWithProgress(t('importExport.importing'), job, () =>
    importPickedFiles({ runtime, job, onTabLimit }, files),
  );
  if (isPaywallRequested) return openPaywall(runtime, () => void runImport(runtime, files));
  files.forEach((file) => file.release());

  const hasImported = report.noteCount + report.tabCount > 0;
  const content = { tabCountKey: 'importExport.newTabCount', report } as const;
  if (outcome === 'finished') {
    const isEmpty = !hasImported && report.duplicateCount + report.problems.length === 0;
    await showReport({
      ...content,
      title: t(hasImported ? 'importExport.importFinished' : 'importExport.nothingImported'),
      message: isEmpty ? t('importExport.noNotesFound') : undefined,
    });
  } else if (outcome !== 'cancelled' || hasImported) {
    await showReport({
      ...content,
      title: t('importExport.importStopped'),
      message: t(`importExport.importStops.${outcome === 'overLimit' ? 'failed' : outcome}`),
    });
  }
}
