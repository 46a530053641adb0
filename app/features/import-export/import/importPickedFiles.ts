import { openRandomAccessFile } from '../../../platform/archive/archiveFiles';
import type { PickedFile } from '../../../platform/files/types';
import type { AppRuntime } from '../../../runtime/runtime';
import { getActiveTabId } from '../../view-state/viewState';
import type { Job } from '../job';
import { listArchivedFiles } from '../zip/zipReader';
import { listArchiveGroups } from './archiveGroups';
import { createDuplicateMatcher, type DuplicateMatcher } from './duplicates';
import { prepareNoteRecords } from './noteRecords';
import { createNoteWriter } from './noteWriter';
import { planTabs } from './planTabs';
import type { SourceFile, SourceGroup } from './source';
import { createTextGroup } from './textFiles';

interface ImportContext {
  runtime: AppRuntime;
  job: Job;
  /**
   * Called when the tab limit blocks `tabCount` new tabs. Their notes go into the current tab,
   * unless the job is cancelled by the time that the promise resolves.
   */
  onTabLimit(tabCount: number): Promise<void>;
}

const ZIP_EXTENSION = /\.zip$/i;

async function importGroups(
  { runtime, job, onTabLimit }: ImportContext,
  groups: SourceGroup[],
): Promise<void> {
  const { database } = runtime;
  const currentTabId = getActiveTabId(runtime);
  const { matchedTabs, addedTabs, replacedTabs, isAllowed } = planTabs(
    runtime,
    groups,
    currentTabId,
  );
  if (isAllowed) {
    void database.commitChanges({ tabs: [...addedTabs.values()], purged: { tabs: replacedTabs } });
    job.report.tabCount += addedTabs.size;
  } else {
    await onTabLimit(addedTabs.size);
    await job.passCheckpoint();
    addedTabs.clear();
  }
  job.progress.setState(({ totalCount }) => ({
    totalCount: groups.reduce((count, { noteCount }) => count + noteCount, totalCount),
  }));

  const matchersByTabId = new Map<string, DuplicateMatcher>();
  for (const group of groups) {
    const ownTab = group.tab && (matchedTabs.get(group.tab) ?? addedTabs.get(group.tab));
    const tabId = ownTab?.id ?? currentTabId;
    const matchDuplicate =
      matchersByTabId.get(tabId) ?? (await createDuplicateMatcher(database, tabId, job));
    matchersByTabId.set(tabId, matchDuplicate);
    const writer = createNoteWriter(database, tabId, job);
    for await (const note of group.readNotes()) {
      await job.advanceProgress();
      if (await matchDuplicate(note)) {
        job.report.duplicateCount += 1;
        continue;
      }
      const records = await prepareNoteRecords(runtime, job, tabId, note);
      if (records) await writer.addNote(records, Boolean(ownTab && note.isTemplate));
    }
    await writer.finish();
  }
}

async function importArchive(context: ImportContext, pickedFile: PickedFile): Promise<void> {
  const { job } = context;
  const file = await job.readOrSkip(pickedFile.fileName, () => openRandomAccessFile(pickedFile));
  if (!file) return;
  try {
    const groups = await job.readOrSkip(pickedFile.fileName, async () =>
      listArchiveGroups(await listArchivedFiles(file, job), job),
    );
    if (groups) await importGroups(context, groups);
  } finally {
    file.close();
  }
}

function wrapLooseFile(pickedFile: PickedFile): SourceFile {
  return {
    path: pickedFile.fileName,
    sizeBytes: pickedFile.sizeBytes,
    async readBytes() {
      const file = await openRandomAccessFile(pickedFile);
      return file.readRange(0, file.sizeBytes).finally(file.close);
    },
  };
}

/** Imports each archive, then the loose files into the current tab. It overwrites nothing. */
export async function importPickedFiles(
  context: ImportContext,
  files: PickedFile[],
): Promise<void> {
  context.runtime.database.flushInput();
  const looseFiles: SourceFile[] = [];
  for (const file of files) {
    if (ZIP_EXTENSION.test(file.fileName)) await importArchive(context, file);
    else looseFiles.push(wrapLooseFile(file));
  }
  if (looseFiles.length > 0)
    await importGroups(context, [createTextGroup(null, looseFiles, context.job)]);
}
