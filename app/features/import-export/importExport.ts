import { showToast } from '../../components/toast/toastStore';
import { t } from '../../i18n';
import type { PickedFile } from '../../platform/files/types';
import type { AppRuntime } from '../../runtime/runtime';

function reportLoadError(error: unknown): void {
  console.error('Loading the import and export module failed', error);
  showToast({ message: t('importExport.loadFailed'), detail: t('common.screenFailedDetail') });
}

/** Writes the tabs to a ZIP and hands it to the user, with progress and a report. */
export function exportTabs(runtime: AppRuntime, tabIds: readonly string[]): Promise<void> {
  return import('./flows').then(({ runExport }) => runExport(runtime, tabIds), reportLoadError);
}

/** Imports and then releases `files`, with progress and a report. Loose files go into the active tab. */
export async function importFiles(runtime: AppRuntime, files: PickedFile[]): Promise<void> {
  if (files.length === 0) return;
  await import('./flows').then(({ runImport }) => runImport(runtime, files), reportLoadError);
}
